from uuid import UUID

from sqlalchemy import delete, select

from purlbook.database import db
from purlbook.errors import NotFoundError
from purlbook.models import Notification, User
from purlbook.notifications.schemas import NotificationPage, NotificationResponse


def list_notifications(user: User) -> NotificationPage:
    # There is one page, because a user has at most one notification.
    query = select(Notification).where(Notification.user_id == user.id)
    items = [NotificationResponse.model_validate(row) for row in db.session.scalars(query)]
    return NotificationPage(items=items, next_cursor=None)


def delete_notification(user: User, notification_id: UUID) -> None:
    deleted_id = db.session.scalar(
        delete(Notification)
        .where(Notification.id == notification_id, Notification.user_id == user.id)
        .returning(Notification.id)
    )
    if deleted_id is None:
        raise NotFoundError("notification", notification_id)
    db.session.commit()
