import pytest

from dev.factories import create_project, create_step, save_record
from purlbook.reports.summaries import TEMPLATES


@pytest.fixture
def get_summary(owner_client):
    return lambda: owner_client.get("/reports").json["items"][0]["summary"]


def test_languages_have_the_same_templates():
    assert TEMPLATES["ko"].keys() == TEMPLATES["en"].keys()


def test_summary_of_week_without_activity(generate_report):
    assert generate_report()["summary"] == "A week of rest. Your needles will wait for you."


def test_summary_names_the_finished_project_rather_than_the_busiest(owner, generate_report):
    create_project(owner, title="Harbour Yoke", status="finished")
    create_step(create_project(owner, title="Sunday Socks"), rows_added=90)

    assert generate_report()["summary"] == "You cast off Harbour Yoke. Take a bow."


def test_summary_counts_several_finished_projects(owner, generate_report):
    create_project(owner, status="finished")
    create_project(owner, status="finished")

    assert generate_report()["summary"] == "You cast off 2 projects. Take a bow."


def test_summary_of_speedy_week_states_the_rows(owner, generate_report):
    create_step(create_project(owner), rows_added=1200)

    assert generate_report()["summary"] == "1,200 rows in one week. Your needles flew."


def test_summary_of_multitask_week_counts_the_projects(owner, generate_report):
    for _ in range(4):
        create_step(create_project(owner))

    assert generate_report()["summary"] == "You kept 4 projects moving at once."


def test_summary_of_steady_week_names_the_busiest_project(owner, generate_report):
    create_step(create_project(owner, title="Cable Hat"), rows_added=20)
    create_step(create_project(owner, title="Sunday Socks"), rows_added=5)

    assert generate_report()["summary"] == "Cable Hat grew, stitch by stitch."


def test_braces_in_a_title_stay_text(owner, generate_report):
    create_project(owner, title="{title} {0}", status="finished")

    assert generate_report()["summary"] == "You cast off {title} {0}. Take a bow."


def test_summary_follows_a_later_language_change(owner, run_job, get_summary):
    create_project(owner, title="꽈배기 모자", status="finished")
    run_job()

    save_record(owner, locale="ko")

    assert get_summary() == "‘꽈배기 모자’ 완성! 마음껏 자랑하세요."


def test_summary_follows_a_later_title_change(owner, owner_client, run_job, get_summary):
    project = create_project(owner, title="Gift for Ana", status="finished")
    run_job()

    owner_client.patch(f"/projects/{project.id}", json={"title": "Moss Cowl"})

    assert get_summary() == "You cast off Moss Cowl. Take a bow."


@pytest.mark.parametrize(
    ("status", "expected_summary"),
    [
        ("finished", "You cast off a project. Take a bow."),
        ("in_progress", "You kept going, stitch by stitch."),
    ],
)
def test_summary_omits_the_title_of_a_deleted_project(
    owner, owner_client, run_job, get_summary, status, expected_summary
):
    project = create_project(owner, title="Gift for Ana", status=status)
    create_step(project)
    run_job()

    owner_client.delete(f"/projects/{project.id}")

    assert get_summary() == expected_summary
