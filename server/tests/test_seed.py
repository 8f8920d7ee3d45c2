from itertools import pairwise

import pytest
from sqlalchemy import func, select

from dev.factories import build_jpeg
from dev.seed import sample_photos, seed_database
from dev.seed.community import ProjectRow
from dev.seed.data_files import read_csv
from dev.seed.logins import KNITTER_LOGIN
from purlbook.database import db
from purlbook.models import Like, Project, Report, User
from purlbook.models.report import CharacterKey
from purlbook.photos.images import process_image


@pytest.fixture(autouse=True)
def use_small_photos(monkeypatch):
    """Replace each sample photo with a small image, which is faster to process and store."""
    names = [path.stem for path in sample_photos.PHOTO_DIRECTORY.glob("*.jpg")]
    images = dict.fromkeys(names, process_image(build_jpeg()))
    monkeypatch.setattr(sample_photos, "process_sample_photos", lambda: images)


@pytest.mark.parametrize(
    "now", ["2027-01-04T00:30:00+00:00", "2027-01-10T23:00:00+00:00"], ids=["Monday", "Sunday"]
)
def test_last_five_reports_of_knitter_login_show_every_character(time_machine, now):
    time_machine.move_to(now)

    seed_database()

    query = select(Report.character_key).join(User).where(User.email == KNITTER_LOGIN.email)
    characters = db.session.scalars(query.order_by(Report.week_start.desc()).limit(5))
    assert set(characters) == set(CharacterKey)


def test_like_counts_equal_like_records():
    seed_database()

    record_count = select(func.count()).where(Like.project_id == Project.id).scalar_subquery()
    assert db.session.scalar(select(func.bool_and(Project.like_count == record_count)))


def test_neighboring_community_projects_show_different_designs():
    rows = read_csv("community_projects.csv", ProjectRow)

    designs = [row.design for row in sorted(rows, key=lambda row: row.hours_ago)]

    assert [first for first, second in pairwise(designs) if first == second] == []
