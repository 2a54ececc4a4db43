from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import Row, func, select

from fanlight.core.database import db
from fanlight.core.integrations import SubscriptionPlan, SubscriptionStatus
from fanlight.models.accounts import PartyRole, User
from fanlight.models.favourites import Favourite
from fanlight.models.homes import Home
from fanlight.models.interests import Interest
from fanlight.models.notifications import Notification, NotificationType
from fanlight.models.offers import Offer, OfferStatus
from fanlight.models.saved_searches import SavedSearch
from fanlight.models.subscriptions import Subscription
from fanlight.models.threads import Participant
from fanlight.policies.home_access import build_seller_condition
from fanlight.policies.subscriptions import get_access_end, has_plus_access
from fanlight.queries.agents import build_pending_invite_condition

# Badges show "99+", so counting further would only slow the route.
MAX_BADGE_COUNT = 100


@dataclass(frozen=True)
class SubscriptionView:
    status: SubscriptionStatus = SubscriptionStatus.NONE
    plan: SubscriptionPlan | None = None
    current_period_end: datetime | None = None
    access_ends_at: datetime | None = None
    has_access: bool = False
    is_granted: bool = False


@dataclass(frozen=True)
class AccountView:
    record: User
    has_password: bool
    subscription: SubscriptionView


def build_subscription_view(subscription: Subscription | None) -> SubscriptionView:
    if subscription is None:
        return SubscriptionView()
    return SubscriptionView(
        status=subscription.status,
        plan=subscription.plan,
        current_period_end=subscription.current_period_end,
        access_ends_at=get_access_end(subscription),
        has_access=has_plus_access(subscription),
        is_granted=subscription.transaction_id is None,
    )


def build_account_view(user: User) -> AccountView:
    subscription = build_subscription_view(user.subscription)
    return AccountView(user, user.password_hash is not None, subscription)


def load_account_counts(user: User) -> Row[*tuple[Any, ...]]:
    count = select(func.count())
    pending_offers = count.where(Offer.status == OfferStatus.PENDING)
    unread_notifications = (
        select(Notification.id)
        .filter_by(user_id=user.id, read_at=None)
        .where(Notification.type != NotificationType.MESSAGE_RECEIVED)
        .limit(MAX_BADGE_COUNT)
    )
    counts = {
        "unread_thread_count": count.where(
            Participant.user_id == user.id, Participant.unread_count > 0
        ),
        "unread_notification_count": count.select_from(unread_notifications.subquery()),
        "buying_turn_count": pending_offers.where(
            Offer.buyer_id == user.id, Offer.from_role == PartyRole.SELLER
        ),
        "selling_turn_count": pending_offers.where(
            Offer.home_id == Home.id,
            build_seller_condition(user.id),
            Offer.from_role == PartyRole.BUYER,
        ),
        "home_count": count.where(build_seller_condition(user.id)),
        "pending_invite_count": count.where(build_pending_invite_condition(user)),
        "favourite_count": count.where(Favourite.user_id == user.id),
        "interest_count": count.where(Interest.buyer_id == user.id),
        "saved_search_count": count.where(SavedSearch.user_id == user.id),
    }
    columns = (statement.label(name) for name, statement in counts.items())
    return db.session.execute(select(*columns)).one()
