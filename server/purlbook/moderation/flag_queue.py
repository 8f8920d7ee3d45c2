"""Reads the editors' queue: the open flags of public projects, grouped by project."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from purlbook.api.pagination import Keyset
from purlbook.database import db
from purlbook.models import Flag, Project, User
from purlbook.models.flag import IS_FLAG_OPEN
from purlbook.moderation.schemas import FlaggedProject, FlaggedProjectPage, FlagReasonSummary
from purlbook.projects.queries import load_project_cards
from purlbook.visibility import is_project_public

QUEUE_PAGE_SIZE = 20
MAX_NOTES_PER_REASON = 3

# Blocks are ignored, so an owner cannot evade moderation by blocking the editors.
QUEUE = (
    select(
        Flag.project_id,
        func.count().label("flag_count"),
        func.max(Flag.created_at).label("last_flagged_at"),
    )
    .join(Project)
    .where(IS_FLAG_OPEN, is_project_public())
    .group_by(Flag.project_id)
    .subquery()
)
QUEUE_KEYSET = Keyset(QUEUE.c.last_flagged_at, QUEUE.c.project_id)


def load_reason_summaries(project_ids: Sequence[UUID]) -> dict[UUID, list[FlagReasonSummary]]:
    notes = func.array_agg(aggregate_order_by(Flag.note, Flag.created_at.desc()))
    newest_notes = notes.filter(Flag.note.is_not(None))[1:MAX_NOTES_PER_REASON]
    rows = db.session.execute(
        select(Flag.project_id, Flag.reason, func.count(), newest_notes)
        .where(Flag.project_id.in_(project_ids), IS_FLAG_OPEN)
        .group_by(Flag.project_id, Flag.reason)
        .order_by(func.count().desc(), Flag.reason)
    )

    summaries_by_project_id = defaultdict(list)
    for project_id, reason, flag_count, reason_notes in rows:
        summary = FlagReasonSummary(reason=reason, flag_count=flag_count, notes=reason_notes or [])
        summaries_by_project_id[project_id].append(summary)
    return summaries_by_project_id


def list_flagged_projects(editor: User, cursor: str | None) -> FlaggedProjectPage:
    rows, next_cursor = QUEUE_KEYSET.load_page(select(QUEUE), cursor, QUEUE_PAGE_SIZE)

    row_by_project_id = {row.project_id: row for row in rows}
    project_ids = list(row_by_project_id)
    summaries_by_project_id = load_reason_summaries(project_ids)
    items = [
        FlaggedProject(
            project=card,
            flag_count=row_by_project_id[card.id].flag_count,
            last_flagged_at=row_by_project_id[card.id].last_flagged_at,
            reasons=summaries_by_project_id[card.id],
        )
        for card in load_project_cards(editor, project_ids)
    ]
    total_count = db.session.scalars(select(func.count()).select_from(QUEUE)).one()
    return FlaggedProjectPage(items=items, next_cursor=next_cursor, total_count=total_count)
