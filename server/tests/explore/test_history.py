from datetime import timedelta

from sqlalchemy import func, select

from purlbook.database import db
from purlbook.explore.jobs import write_trend_snapshot
from purlbook.models import TrendSnapshot
from purlbook.scheduler import run_job


def test_brand_has_no_movement_without_history(create_projects, get_trends):
    create_projects()

    (brand,) = get_trends()["brands"]

    assert (brand["rankChange"], brand["isNew"], brand["history"]) == (None, False, [])


def test_snapshot_younger_than_7_days_is_not_history(create_projects, write_snapshot, get_trends):
    create_projects()

    write_snapshot(days_ago=6)

    assert get_trends()["brands"][0]["history"] == []


def test_rank_change_compares_with_7_days_ago(create_projects, write_snapshot, get_trends):
    for brand in ["Alder", "Birch", "Cedar", "Damson"]:
        create_projects(brand=brand)
    write_snapshot(days_ago=7)

    create_projects(brand="Cedar")

    rank_changes = {brand["name"]: brand["rankChange"] for brand in get_trends()["brands"]}
    assert rank_changes == {"Cedar": 2, "Alder": -1, "Birch": -1, "Damson": 0}


def test_rank_change_counts_ranks_below_top_10(create_projects, write_snapshot, get_trends):
    for letter in "ABCDEFGHIJKL":
        create_projects(brand=letter)
    write_snapshot(days_ago=7)

    create_projects(brand="L")

    assert get_trends()["brands"][0]["rankChange"] == 11


def test_brand_without_projects_7_days_ago_is_new(create_projects, write_snapshot, get_trends):
    create_projects(brand="Alder")
    write_snapshot(days_ago=7)

    create_projects(brand="Birch")

    assert [brand["isNew"] for brand in get_trends()["brands"]] == [False, True]


def test_missing_snapshot_does_not_make_brand_new(create_projects, write_snapshot, get_trends):
    write_snapshot(days_ago=14)

    create_projects()

    assert get_trends()["brands"][0]["isNew"] is False


def test_brand_named_like_family_has_own_history(create_projects, write_snapshot, get_trends):
    create_projects(brand="Alder", colorFamily="blue")
    write_snapshot(days_ago=7)

    create_projects(2, brand="Blue")

    assert get_trends()["brands"][0]["isNew"] is True


def test_history_holds_recorded_weeks_then_live_count(create_projects, write_snapshot, get_trends):
    for days_ago in [28, 21, 7]:
        write_snapshot(days_ago)
        create_projects()

    assert get_trends()["brands"][0]["history"] == [
        {"daysAgo": 28, "projectCount": 0},
        {"daysAgo": 21, "projectCount": 1},
        {"daysAgo": 7, "projectCount": 2},
        {"daysAgo": 0, "projectCount": 3},
    ]


def test_only_families_with_projects_have_rank_change(create_projects, write_snapshot, get_trends):
    create_projects(2, colorFamily="blue")
    create_projects(1, colorFamily="red")
    write_snapshot(days_ago=7)

    create_projects(2, colorFamily="red")

    assert [color["rankChange"] for color in get_trends()["colors"]] == [1, -1] + [None] * 10


def test_repeated_job_keeps_first_snapshot_of_day(create_projects, write_snapshot, get_trends):
    create_projects()
    write_snapshot(days_ago=7)
    create_projects()

    write_snapshot(days_ago=7)

    assert get_trends()["brands"][0]["history"][0] == {"daysAgo": 7, "projectCount": 1}


def test_two_workers_write_one_snapshot(app, run_concurrently):
    run_concurrently(*[lambda: run_job(app, write_trend_snapshot)] * 2)

    assert db.session.scalar(select(func.count()).select_from(TrendSnapshot)) == 12


def test_job_deletes_snapshots_older_than_28_days(now, write_snapshot):
    write_snapshot(days_ago=29)
    write_snapshot(days_ago=28)

    write_trend_snapshot()

    expected_day = now.date() - timedelta(days=28)
    assert db.session.scalar(select(func.min(TrendSnapshot.day))) == expected_day
