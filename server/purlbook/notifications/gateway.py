from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from purlbook.database import db
from purlbook.dependencies import PushPayload
from purlbook.models import Notification

INSERT_STATEMENT = insert(Notification)
# The id is replaced too, so a late acknowledgement of the earlier week cannot delete this one.
UPSERT_STATEMENT = INSERT_STATEMENT.on_conflict_do_update(
    index_elements=["user_id"], set_=dict(INSERT_STATEMENT.excluded)
)


class DatabasePushGateway:
    """Stores a notification, in the caller's transaction, until a device acknowledges it.

    It replaces the user's earlier one, so a user who returns after a month receives one.
    """

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        notification = {"user_id": user_id, "week_start": payload.week_start}
        db.session.connection().execute(UPSERT_STATEMENT, notification)
