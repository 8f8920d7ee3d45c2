import pytest
from sqlalchemy import event

from dev.factories import (
    build_yarn,
    create_photo,
    create_project,
    create_public_project,
    create_step,
    create_user,
    save_record,
)
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.likes.service import like_project


def create_hats(owner, count):
    return [create_public_project(owner, title=f"Hat {index}") for index in range(count)]


@pytest.fixture
def statements():
    recorded_statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        recorded_statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    yield recorded_statements
    event.remove(db.engine, "before_cursor_execute", record_statement)


def test_project_with_latest_step_comes_first(owner, list_titles):
    older_project, _ = create_hats(owner, 2)

    create_step(older_project)

    assert list_titles() == ["Hat 0", "Hat 1"]


def test_visitor_reads_feed(owner, visitor_client):
    create_hats(owner, 1)

    assert len(visitor_client.get("/feed").json["items"]) == 1


def test_own_private_project_is_absent(owner, owner_client):
    create_project(owner)

    assert owner_client.get("/feed").json["items"] == []


def test_unlisted_project_leaves_feed_at_once(owner, unlist_project, list_titles):
    unlist_project(create_public_project(owner))

    assert list_titles() == []


def test_card_shows_like_of_viewer(owner, other_user, get_feed):
    like_project(other_user, create_public_project(owner).id)

    (card,) = get_feed()["items"]

    assert (card["isLiked"], card["likeCount"]) == (True, 1)


def test_page_holds_20_projects(owner, list_titles):
    create_hats(owner, 21)

    assert len(list_titles()) == 20


def test_full_last_page_has_no_cursor(owner, get_feed):
    create_hats(owner, 20)

    assert get_feed()["nextCursor"] is None


@pytest.mark.parametrize("query_text", ["", "hat"])
def test_new_project_does_not_shift_next_page(owner, get_feed, list_titles, query_text):
    create_hats(owner, 21)
    cursor = get_feed(q=query_text)["nextCursor"]

    create_public_project(owner, title="Newest Hat")

    assert list_titles(q=query_text, cursor=cursor) == ["Hat 0"]


def test_projects_with_equal_timestamps_each_appear_once(owner, get_feed, list_titles):
    projects = create_hats(owner, 25)
    now = get_utc_now()
    for project in projects:
        save_record(project, last_step_at=now)

    titles = list_titles() + list_titles(cursor=get_feed()["nextCursor"])

    assert sorted(titles) == sorted(project.title for project in projects)


def test_malformed_cursor_is_rejected(get_feed):
    assert get_feed(cursor="page-2")["error"]["code"] == "invalid_cursor"


@pytest.mark.parametrize("project_count", [1, 20])
def test_page_takes_two_statements(visitor_client, statements, project_count):
    for _ in range(project_count):
        owner = create_user()
        project = create_public_project(owner, yarns=[build_yarn()])
        create_step(project, note="Cast on", photo_ids=[create_photo(owner).id])
    statements.clear()

    visitor_client.get("/feed")

    assert len(statements) == 2


@pytest.mark.parametrize(
    ("project_count", "expected_count"),
    [
        (0, {"value": 0, "isCapped": False}),
        (100, {"value": 100, "isCapped": False}),
        (101, {"value": 100, "isCapped": True}),
    ],
)
def test_result_count_is_capped_above_100(owner, get_feed, project_count, expected_count):
    create_hats(owner, project_count)

    assert get_feed(q="hat")["count"] == expected_count


def test_plain_feed_has_no_count(get_feed):
    assert get_feed()["count"] is None


def test_common_search_pages_in_feed_order(owner, get_feed, list_titles):
    create_hats(owner, 41)

    cursor = get_feed(q="hat")["nextCursor"]

    assert list_titles(q="hat", cursor=cursor) == [f"Hat {index}" for index in range(20, 0, -1)]


def test_search_finds_project_older_than_recent_scan(owner, list_titles, monkeypatch):
    monkeypatch.setattr("purlbook.feed.search.RECENT_PROJECT_COUNT", 2)
    create_public_project(owner, title="Poncho")
    create_hats(owner, 3)

    assert list_titles(q="poncho") == ["Poncho"]
