"""Drains the outbox. Delivery is at least once: a row is cleared only after it is sent."""

import logging
import smtplib
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute, selectinload

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.integrations import PushMessage, get_integrations
from fanlight.models.notifications import Notification
from fanlight.policies.notifications import RULES, build_link, is_email_enabled, is_push_enabled
from fanlight.services.notification_emails import send_notification_email

PUSH_BATCH_SIZE = 200
EMAIL_BATCH_SIZE = 10
MIN_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=10)
FIRST_PERMANENT_SMTP_CODE = 500

logger = logging.getLogger(__name__)


def deliver_pushes() -> Sequence[Notification]:
    """Send one batch, and return the notifications that were cleared."""
    notifications = _claim_batch(Notification.push_due_at, PUSH_BATCH_SIZE)
    for notification in notifications:
        try:
            _send_push(notification)
            notification.push_due_at = None
        except OSError as error:
            logger.warning("Push failed for notification_id=%s: %r", notification.id, error)
            notification.push_due_at = _get_retry_time(notification)
    return [notification for notification in notifications if notification.push_due_at is None]


def deliver_emails() -> int:
    """Send one batch, stopping at the first failure, and return the number cleared."""
    notifications = _claim_batch(Notification.email_due_at, EMAIL_BATCH_SIZE)
    for index, notification in enumerate(notifications):
        try:
            if is_email_enabled(notification):
                send_notification_email(notification)
        except OSError as error:
            logger.warning("E-mail failed for notification_id=%s: %s", notification.id, type(error))
            if not _is_permanent_failure(error):
                notification.email_due_at = _get_retry_time(notification)
                return index
        notification.email_due_at = None
    return len(notifications)


def build_push_message(notification: Notification) -> PushMessage:
    title = RULES[notification.type].title
    return PushMessage(str(notification.id), title, notification.body, build_link(notification))


def _claim_batch(
    due_at: InstrumentedAttribute[datetime | None], batch_size: int
) -> Sequence[Notification]:
    return db.session.scalars(
        select(Notification)
        .options(selectinload(Notification.user))
        .where(due_at <= get_now())
        .order_by(due_at)
        .limit(batch_size)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()


def _send_push(notification: Notification) -> None:
    push_sender, push_token = get_integrations().push_sender, notification.user.push_token
    if push_sender and push_token and is_push_enabled(notification):
        push_sender.send_push(push_token, build_push_message(notification))


def _is_permanent_failure(error: OSError) -> bool:
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        code >= FIRST_PERMANENT_SMTP_CODE for code, _reply in error.recipients.values()
    )


def _get_retry_time(notification: Notification) -> datetime:
    """Wait for as long as the notification has existed, which doubles the delay each time."""
    now = get_now()
    return now + min(max(now - notification.created_at, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
