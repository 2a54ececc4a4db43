"""Writes to the notification outbox."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import SelectBase, func, insert, literal, select, update

from fanlight.core.clock import get_now
from fanlight.core.database import db, lock_row
from fanlight.models.accounts import User
from fanlight.models.notifications import Notification, NotificationType
from fanlight.policies.notifications import RULES, NotificationCategory


def notify_users(
    recipient_ids: Iterable[UUID] | SelectBase,
    notification_type: NotificationType,
    text: str,
    *,
    actor: User | None = None,
    home_id: UUID | None = None,
    target_id: UUID | None = None,
    excluded_user: User | None = None,
) -> None:
    """Insert one notification per recipient, in one statement however many there are.

    With `actor`, the notification reads as that account's name followed by `text`.
    """
    now = get_now()
    values = {
        "type": notification_type,
        "text": text,
        "actor_id": actor.id if actor else None,
        "home_id": home_id,
        "target_id": target_id,
        "created_at": now,
        "push_due_at": now,
        "email_due_at": now if RULES[notification_type].is_emailed else None,
    }
    columns = Notification.__table__.columns
    rows = select(
        func.gen_random_uuid(),
        User.id,
        *(literal(value).cast(columns[name].type) for name, value in values.items()),
    ).where(User.id.in_(recipient_ids), User.deleted_at.is_(None))
    if excluded_user:
        rows = rows.where(User.id != excluded_user.id)
    db.session.execute(insert(Notification).from_select(["id", "user_id", *values], rows))


def announce_action(
    actor: User,
    party_ids: Iterable[UUID],
    notification_type: NotificationType,
    text: str,
    *,
    home_id: UUID | None = None,
    target_id: UUID | None = None,
) -> None:
    """Tell the parties other than `actor` what that account did."""
    recipient_ids = [party_id for party_id in party_ids if party_id != actor.id]
    notify_users(
        recipient_ids, notification_type, text, actor=actor, home_id=home_id, target_id=target_id
    )


def mark_notifications_read(user: User, **column_values: UUID) -> None:
    """Mark the user's notifications that match `column_values`, or all of them."""
    db.session.execute(
        update(Notification)
        .filter_by(user_id=user.id, read_at=None, **column_values)
        .values(read_at=get_now())
    )


def update_preference(
    user: User,
    category: NotificationCategory,
    is_push_enabled: bool | None = None,
    is_email_enabled: bool | None = None,
) -> None:
    lock_row(User, user.id)
    if is_push_enabled is not None:
        user.muted_push_categories = _set_muted(
            user.muted_push_categories, category, not is_push_enabled
        )
    if is_email_enabled is not None:
        user.muted_email_categories = _set_muted(
            user.muted_email_categories, category, not is_email_enabled
        )


def _set_muted(categories: list[str], category: NotificationCategory, is_muted: bool) -> list[str]:
    others = [name for name in categories if name != category]
    return [*others, category.value] if is_muted else others
