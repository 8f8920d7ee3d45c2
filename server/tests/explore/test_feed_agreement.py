"""A count in Explore equals the number of cards in the feed that it opens."""

from datetime import timedelta

import pytest

from dev.factories import build_yarn, create_public_project, save_record


@pytest.fixture(autouse=True)
def community(owner, now, create_projects):
    """Create three blue projects of one brand that count, and three that do not."""
    create_public_project(owner, yarns=[build_yarn(brand="Thistle & Co.")] * 2)
    for columns in [
        {},
        {"last_step_at": now - timedelta(days=30)},
        {"last_step_at": now - timedelta(days=30, seconds=1)},
        {"visibility": "private"},
        {"hidden": True},
    ]:
        (project,) = create_projects(brand="thistle and co yarns")
        save_record(project, **columns)


@pytest.fixture
def count_cards(visitor_client):
    def count_cards_of_last_30_days(**filters):
        response = visitor_client.get("/feed", query_string={"activeWithinDays": 30, **filters})
        return len(response.json["items"])

    return count_cards_of_last_30_days


def test_brand_count_equals_feed_cards(get_trends, count_cards):
    (brand,) = get_trends()["brands"]

    assert brand["projectCount"] == count_cards(brand=brand["name"]) == 3


def test_color_count_equals_feed_cards(get_trends, count_cards):
    color = get_trends()["colors"][0]

    assert color["projectCount"] == count_cards(color=color["family"]) == 3
