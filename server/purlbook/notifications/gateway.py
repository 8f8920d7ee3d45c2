from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from purlbook.database import db
from purlbook.dependencies import PushPayload
from purlbook.models import Notification


class DatabasePushGateway:
    """Stores a notification, in the caller's transaction, until a device fetches it."""

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        db.session.execute(
            insert(Notification)
            .values(user_id=user_id, week_start=payload.week_start)
            .on_conflict_do_nothing()
        )
