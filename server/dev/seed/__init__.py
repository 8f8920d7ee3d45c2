"""Sample data for development, dated relative to today."""

from datetime import timedelta

from dev.factories import create_user
from dev.seed.articles import seed_articles
from dev.seed.community import seed_community_projects, seed_knitters
from dev.seed.diary import seed_diary
from dev.seed.flags import seed_flags
from dev.seed.logins import EDITOR_LOGIN, EMPTY_LOGIN, KNITTER_LOGIN
from dev.seed.reports import seed_reports
from dev.seed.trends import seed_trend_history
from purlbook.clock import get_utc_now
from purlbook.feed.vocabulary import recount_search_terms

# One week more than the oldest step in data/diary.toml.
KNITTER_ACCOUNT_AGE = timedelta(weeks=44)


def seed_database() -> None:
    login_user = create_user(
        KNITTER_LOGIN.nickname,
        email=KNITTER_LOGIN.email,
        created_at=get_utc_now() - KNITTER_ACCOUNT_AGE,
    )
    editor = create_user(EDITOR_LOGIN.nickname, email=EDITOR_LOGIN.email, role="editor")
    create_user(EMPTY_LOGIN.nickname, email=EMPTY_LOGIN.email)

    knitters = seed_knitters()
    seed_diary(login_user, knitters)
    seed_community_projects(knitters, login_user)
    seed_flags(knitters)
    seed_trend_history()
    recount_search_terms()
    seed_articles(editor)
    seed_reports()
