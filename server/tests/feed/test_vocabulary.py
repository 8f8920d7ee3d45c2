from sqlalchemy import select

from dev.factories import create_project, create_public_project, save_record
from purlbook.database import db
from purlbook.feed.vocabulary import recount_search_terms
from purlbook.models import SearchTerm


def get_use_counts():
    return dict(db.session.execute(select(SearchTerm.label, SearchTerm.use_count)).all())


def test_private_project_adds_no_terms(owner):
    create_project(owner, title="Surprise")

    assert get_use_counts() == {}


def test_recount_counts_public_projects(owner):
    create_public_project(owner, title="Cable Hat")
    create_public_project(owner, title="Hat")
    create_project(owner, title="Hat")

    recount_search_terms()

    assert get_use_counts() == {"Cable": 1, "Hat": 2}


def test_recount_deletes_term_that_is_no_longer_public(owner):
    save_record(create_public_project(owner, title="Surprise"), visibility="private")

    recount_search_terms()

    assert get_use_counts() == {}
