from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories import create_block, create_public_project, create_user, save_record
from purlbook.database import db
from purlbook.explore.jobs import tighten_like_bounds
from purlbook.explore.project_ranking import THRESHOLD_SAMPLE_SIZE
from purlbook.models import RecentLikeBound

EXPIRED_AGE = timedelta(days=30, seconds=1)


@pytest.fixture
def list_titles(get_trends):
    return lambda: [project["title"] for project in get_trends()["projects"]]


def test_projects_rank_by_recent_likes_only(owner, create_likes, list_titles):
    old_favorite = create_public_project(owner, title="Old favourite")
    create_likes(old_favorite, 5, age=EXPIRED_AGE)
    create_likes(old_favorite, 1)
    create_likes(create_public_project(owner, title="New favourite"), 2)

    assert list_titles() == ["New favourite", "Old favourite"]


def test_project_carries_recent_and_total_like_counts(owner, create_likes, get_trends):
    project = create_public_project(owner)
    create_likes(project, 2, age=EXPIRED_AGE)
    create_likes(project, 1)

    (card,) = get_trends()["projects"]

    assert (card["recentLikeCount"], card["likeCount"]) == (1, 3)


@pytest.mark.parametrize(
    ("age", "expected_titles"), [(timedelta(days=30), ["Hat"]), (EXPIRED_AGE, [])]
)
def test_like_counts_for_exactly_30_days(owner, create_likes, list_titles, age, expected_titles):
    create_likes(create_public_project(owner, title="Hat"), age=age)

    assert list_titles() == expected_titles


@pytest.mark.parametrize("path", ["/projects/{id}/like", "/me"])
def test_like_leaves_count_with_its_record_or_account(owner, other_client, list_titles, path):
    project = create_public_project(owner)
    other_client.post(f"/projects/{project.id}/like")

    other_client.delete(path.format(id=project.id))

    assert list_titles() == []


def test_repeated_like_counts_once(owner, other_client, get_trends):
    url = f"/projects/{create_public_project(owner).id}/like"
    other_client.post(url)

    other_client.post(url)

    assert get_trends()["projects"][0]["recentLikeCount"] == 1


def test_recent_like_ranks_inactive_project(owner, now, create_likes, list_titles):
    project = create_public_project(owner, title="Hat")
    save_record(project, last_step_at=now - timedelta(days=400))

    create_likes(project)

    assert list_titles() == ["Hat"]


def test_tie_ranks_20_latest_steps_first(owner, now, create_likes, list_titles):
    titles = [f"Hat {index}" for index in range(THRESHOLD_SAMPLE_SIZE + 10)]
    for index, title in enumerate(titles):
        project = create_public_project(owner, title=title)
        save_record(project, last_step_at=now - timedelta(hours=index))
        create_likes(project)

    assert list_titles() == titles[:20]


def test_loose_bounds_do_not_displace_top_project(owner, create_likes, list_titles):
    for _ in range(THRESHOLD_SAMPLE_SIZE):
        project = create_public_project(owner)
        create_likes(project, 2, age=EXPIRED_AGE)
        create_likes(project, 1)

    create_likes(create_public_project(owner, title="Lowest bound"), 2)

    assert list_titles()[0] == "Lowest bound"


def test_blocked_project_is_replaced_by_next_rank(owner, other_user, other_client, create_likes):
    blocked_user = create_user()
    create_likes(create_public_project(blocked_user, title="Blocked"), 2)
    for _ in range(20):
        create_likes(create_public_project(owner, title="Hat"))
    create_block(other_user, blocked_user)

    projects = other_client.get("/explore").json["projects"]

    assert [project["title"] for project in projects] == ["Hat"] * 20


def test_tightening_lowers_bound_to_recent_like_count(owner, create_likes):
    project = create_public_project(owner)
    create_likes(project, 3, age=EXPIRED_AGE)
    create_likes(project, 2)

    tighten_like_bounds()

    assert db.session.scalars(select(RecentLikeBound.max_like_count)).all() == [2]


def test_tightening_deletes_bound_without_recent_likes(owner, create_likes):
    create_likes(create_public_project(owner), age=EXPIRED_AGE)

    tighten_like_bounds()

    assert db.session.scalars(select(RecentLikeBound)).all() == []


def test_like_after_tightening_counts_at_once(owner, create_likes, list_titles):
    project = create_public_project(owner, title="Hat")
    create_likes(project, age=EXPIRED_AGE)
    tighten_like_bounds()

    create_likes(project)

    assert list_titles() == ["Hat"]
