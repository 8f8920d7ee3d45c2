"""The one-line summary of a report, rendered at read time in the user's current language."""

from purlbook.models import Report
from purlbook.models.enums import Language
from purlbook.models.report import CharacterKey

# No Korean particle follows {title}, because its form would depend on the title's last sound.
TEMPLATES = {
    Language.EN: {
        "no_activity": "A week of rest. Your needles will wait for you.",
        "finished_title": "You cast off {title}. Take a bow.",
        "finished_one": "You cast off a project. Take a bow.",
        "finished_many": "You cast off {projects_finished:,} projects. Take a bow.",
        "many_rows": "{rows_knitted:,} rows in one week. Your needles flew.",
        "many_projects": "You kept {projects_worked_on:,} projects moving at once.",
        "steady_title": "{title} grew, stitch by stitch.",
        "steady": "You kept going, stitch by stitch.",
    },
    Language.KO: {
        "no_activity": "푹 쉬어 간 한 주, 바늘은 기다려 줄 거예요.",
        "finished_title": "‘{title}’ 완성! 마음껏 자랑하세요.",
        "finished_one": "작품 하나를 완성했어요. 마음껏 자랑하세요.",
        "finished_many": "작품 {projects_finished:,}개를 완성했어요. 마음껏 자랑하세요.",
        "many_rows": "한 주에 {rows_knitted:,}단! 바늘이 날아다녔어요.",
        "many_projects": "작품 {projects_worked_on:,}개를 오가며 부지런히 떴어요.",
        "steady_title": "‘{title}’, 한 코 한 코 꾸준히 떴어요.",
        "steady": "한 코 한 코 꾸준히 뜬 한 주였어요.",
    },
}


def choose_template_name(report: Report, has_title: bool) -> str:
    match report.character_key:
        case CharacterKey.SLEEPY_SHEEP:
            return "no_activity"
        case CharacterKey.FINISHER_FOX if report.projects_finished > 1:
            return "finished_many"
        case CharacterKey.FINISHER_FOX:
            return "finished_title" if has_title else "finished_one"
        case CharacterKey.SPEEDY_SQUIRREL:
            return "many_rows"
        case CharacterKey.MULTITASK_OCTOPUS:
            return "many_projects"
        case CharacterKey.STEADY_BEAR:
            return "steady_title" if has_title else "steady"


def render_summary(report: Report, featured_title: str | None, language: Language) -> str:
    """`featured_title` is None when the report has no featured project or it was deleted."""
    template = TEMPLATES[language][choose_template_name(report, featured_title is not None)]
    return template.format(
        title=featured_title,
        rows_knitted=report.rows_knitted,
        projects_finished=report.projects_finished,
        projects_worked_on=report.projects_worked_on,
    )
