from datetime import date
from uuid import uuid4

from purlbook.database import db
from purlbook.dependencies import PushPayload
from purlbook.notifications.gateway import DatabasePushGateway


def send_notification(user, week_start="2027-01-04"):
    DatabasePushGateway().send(user.id, PushPayload(date.fromisoformat(week_start)))
    db.session.commit()


def list_pending_weeks(client):
    return [item["weekStart"] for item in client.get("/notifications").json["items"]]


def get_notification_url(client):
    return f"/notifications/{client.get('/notifications').json['items'][0]['id']}"


def test_sent_notification_is_pending(owner, owner_client):
    send_notification(owner)

    assert list_pending_weeks(owner_client) == ["2027-01-04"]


def test_repeated_send_stores_one_notification(owner, owner_client):
    send_notification(owner)

    send_notification(owner)

    assert list_pending_weeks(owner_client) == ["2027-01-04"]


def test_newer_notification_replaces_the_earlier_one(owner, owner_client):
    send_notification(owner, "2027-01-04")

    send_notification(owner, "2027-01-11")

    assert list_pending_weeks(owner_client) == ["2027-01-11"]


def test_notifications_of_two_users_are_independent(owner, owner_client, other_user):
    send_notification(owner, "2027-01-04")

    send_notification(other_user, "2027-01-11")

    assert list_pending_weeks(owner_client) == ["2027-01-04"]


def test_acknowledged_notification_is_no_longer_pending(owner, owner_client):
    send_notification(owner)

    response = owner_client.delete(get_notification_url(owner_client))

    assert (response.status_code, list_pending_weeks(owner_client)) == (204, [])


def test_another_user_cannot_acknowledge_a_notification(owner, owner_client, other_client):
    send_notification(owner)

    response = other_client.delete(get_notification_url(owner_client))

    assert (response.status_code, list_pending_weeks(owner_client)) == (404, ["2027-01-04"])


def test_notifications_require_sign_in(visitor_client):
    list_response = visitor_client.get("/notifications")
    delete_response = visitor_client.delete(f"/notifications/{uuid4()}")

    assert (list_response.status_code, delete_response.status_code) == (401, 401)
