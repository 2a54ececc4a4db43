from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, or_

from fanlight.core.clock import get_now
from fanlight.core.integrations import SubscriptionStatus
from fanlight.models.subscriptions import Subscription

# How long access continues after the period ends. Other statuses give no access.
GRACE_PERIOD_BY_STATUS = {
    SubscriptionStatus.ACTIVE: timedelta(0),
    SubscriptionStatus.PAST_DUE: timedelta(days=7),
}


def get_access_end(subscription: Subscription | None) -> datetime | None:
    if subscription is None or subscription.status not in GRACE_PERIOD_BY_STATUS:
        return None
    return subscription.current_period_end + GRACE_PERIOD_BY_STATUS[subscription.status]


def has_plus_access(subscription: Subscription | None) -> bool:
    access_end = get_access_end(subscription)
    return access_end is not None and get_now() < access_end


def build_plus_access_condition() -> ColumnElement[bool]:
    return or_(
        *(
            and_(Subscription.status == status, Subscription.current_period_end > get_now() - grace)
            for status, grace in GRACE_PERIOD_BY_STATUS.items()
        )
    )
