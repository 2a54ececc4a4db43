"""Each job is one transaction. A job that returns True has more work, and runs again at once."""

from fanlight.core.database import db
from fanlight.queries.notifications import build_notification_view
from fanlight.schemas.notifications import NotificationEventSchema
from fanlight.services import notification_delivery
from fanlight.services.auth import delete_expired_credentials
from fanlight.services.live_events import emit_to_rooms, load_rooms_by_user
from fanlight.services.search_alerts import send_next_search_alert
from fanlight.services.subscriptions import record_lapsed_subscriptions
from fanlight.services.viewing_reminders import REMINDER_BATCH_SIZE, send_due_reminders
from fanlight.services.viewing_requests import expire_viewing_requests


def deliver_pushes() -> bool:
    notifications = notification_delivery.deliver_pushes()
    rooms_by_user = load_rooms_by_user({notification.user_id for notification in notifications})
    db.session.commit()
    schema = NotificationEventSchema()
    for notification in notifications:
        payload = schema.dump(build_notification_view(notification))
        emit_to_rooms(rooms_by_user[notification.user_id], "notification.new", payload)
    return len(notifications) == notification_delivery.PUSH_BATCH_SIZE


def deliver_emails() -> bool:
    email_count = notification_delivery.deliver_emails()
    db.session.commit()
    return email_count == notification_delivery.EMAIL_BATCH_SIZE


def send_search_alerts() -> bool:
    had_pending_alert = send_next_search_alert()
    db.session.commit()
    return had_pending_alert


def send_viewing_reminders() -> bool:
    slot_count = send_due_reminders()
    db.session.commit()
    return slot_count == REMINDER_BATCH_SIZE


def record_expiries() -> bool:
    expire_viewing_requests()
    record_lapsed_subscriptions()
    delete_expired_credentials()
    db.session.commit()
    return False
