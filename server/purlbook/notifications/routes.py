from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from purlbook.api.authentication import Auth, get_current_user
from purlbook.api.operations import define_operation
from purlbook.notifications import service
from purlbook.notifications.schemas import NotificationPage

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@define_operation(auth=Auth.REQUIRED)
def list_notifications() -> NotificationPage:
    """List the caller's notifications that no device has acknowledged."""
    return service.list_notifications(get_current_user())


@blueprint.delete("/notifications/<uuid:notification_id>")
@define_operation(auth=Auth.REQUIRED, status_code=HTTPStatus.NO_CONTENT)
def acknowledge_notification(notification_id: UUID) -> None:
    service.delete_notification(get_current_user(), notification_id)
