from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from fanlight.core.clock import get_now
from fanlight.core.database import db, has_rows, lock_row
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.core.integrations import SubscriptionPlan, SubscriptionStatus, get_integrations
from fanlight.models.accounts import User
from fanlight.models.notifications import NotificationType
from fanlight.models.subscriptions import Receipt, Subscription
from fanlight.policies.subscriptions import (
    GRACE_PERIOD_BY_STATUS,
    build_plus_access_condition,
    has_plus_access,
)
from fanlight.services.notifications import notify_users

LAPSE_MESSAGE = (
    "Your Fanlight Plus has ended. You'll still hear when a home you follow goes on sale."
)


def verify_subscription(user: User, receipt: str) -> Subscription | None:
    verifier = get_integrations().receipt_verifier
    verified = verifier.verify_receipt(receipt) if verifier else None
    if verified is None:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "receipt was not recognised", "receipt")
    lock_row(User, user.id)
    _claim_transaction(user, verified.transaction_id)
    subscription = Subscription(
        user_id=user.id,
        plan=verified.plan,
        status=verified.status,
        current_period_end=verified.current_period_end,
        transaction_id=verified.transaction_id,
    )
    current = user.subscription
    is_other_purchase = current is not None and current.transaction_id != verified.transaction_id
    if is_other_purchase and has_plus_access(current) and not has_plus_access(subscription):
        # Restoring an old, lapsed purchase must not end a newer one.
        return current
    return db.session.merge(subscription)


def grant_subscription(user: User, plan: SubscriptionPlan, day_count: int) -> Subscription:
    subscription = Subscription(
        user_id=user.id,
        plan=plan,
        status=SubscriptionStatus.ACTIVE,
        current_period_end=get_now() + timedelta(days=day_count),
        transaction_id=None,
    )
    return db.session.merge(subscription)


def revoke_subscription(user: User) -> None:
    if user.subscription is None or user.subscription.status is SubscriptionStatus.CANCELLED:
        raise ApiError(ErrorCode.NOT_FOUND, f"user_id={user.id} has no subscription to revoke")
    user.subscription.status = SubscriptionStatus.CANCELLED
    notify_users([user.id], NotificationType.SUBSCRIPTION_LAPSED, LAPSE_MESSAGE)


def record_lapsed_subscriptions() -> None:
    """Record and announce lapses. Access itself is computed from the clock on every read."""
    user_ids = db.session.scalars(
        update(Subscription)
        .where(
            Subscription.status.in_(GRACE_PERIOD_BY_STATUS),
            Subscription.current_period_end <= get_now(),
            ~build_plus_access_condition(),
        )
        .values(status=SubscriptionStatus.CANCELLED)
        .returning(Subscription.user_id)
    ).all()
    for user_id in user_ids:
        notify_users([user_id], NotificationType.SUBSCRIPTION_LAPSED, LAPSE_MESSAGE)


def _claim_transaction(user: User, transaction_id: str) -> None:
    statement = insert(Receipt).values(transaction_id=transaction_id, user_id=user.id)
    db.session.execute(statement.on_conflict_do_nothing())
    if not has_rows(Receipt.transaction_id == transaction_id, Receipt.user_id == user.id):
        raise ApiError(ErrorCode.RECEIPT_IN_USE, "receipt belongs to another account")
