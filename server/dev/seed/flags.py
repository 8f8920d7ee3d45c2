"""Fills the Reported and Hidden lists of the editor area."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from dev.factories import create_user, save_record
from dev.seed.history import PastStep, add_past_project
from purlbook.clock import get_utc_now
from purlbook.database import db
from purlbook.models import Flag, Project, User
from purlbook.models.enums import FlagReason, ProjectStatus
from purlbook.moderation.hiding import hide_project

# Older than every community project, so the advertisement is not on the first page of the feed.
ADVERTISEMENT_AGE = timedelta(days=50)


def add_advertisement(seller: User, title: str, photo_name: str) -> Project:
    created_at = get_utc_now() - ADVERTISEMENT_AGE
    note = "Twenty colours in stock. Order from my shop today."
    step = PastStep(created_at.date(), created_at, note, None, [photo_name])
    fields: dict[str, object] = {"title": title, "visibility": "public"}
    return add_past_project(seller, fields, ProjectStatus.FINISHED, created_at, [step])


def add_past_flag(
    project: Project, reporter: User, reason: FlagReason, note: str | None, hours_ago: int
) -> None:
    flag = Flag(project_id=project.id, reporter_id=reporter.id, reason=reason, note=note)
    save_record(flag, created_at=get_utc_now() - timedelta(hours=hours_ago))


def seed_flags(knitters: Sequence[User]) -> None:
    seller = create_user("hatdeals", created_at=get_utc_now() - ADVERTISEMENT_AGE)

    beanies = add_advertisement(seller, "Beanies for sale", "ribbed-beanie-3")
    add_past_flag(
        beanies, knitters[0], FlagReason.SPAM, "This is a shop, not a diary.", hours_ago=2
    )
    add_past_flag(beanies, knitters[1], FlagReason.SPAM, None, hours_ago=7)
    add_past_flag(beanies, knitters[6], FlagReason.COPYRIGHT, "That is my photo.", hours_ago=30)

    jumper = db.session.scalars(select(Project).where(Project.title == "Fisherman's Jumper")).one()
    add_past_flag(
        jumper,
        knitters[2],
        FlagReason.COPYRIGHT,
        "I think a step shows a paid chart.",
        hours_ago=27,
    )

    scarves = add_advertisement(seller, "Scarves at half price", "garter-scarf-3")
    add_past_flag(scarves, knitters[3], FlagReason.SPAM, None, hours_ago=50)
    hide_project(scarves.id)
