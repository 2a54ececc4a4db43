"""Notifies the accounts that have registered interest in a home or saved it."""

from uuid import UUID

from sqlalchemy import Select, SelectBase, exists, false, select, union

from fanlight.models.accounts import User
from fanlight.models.favourites import Favourite
from fanlight.models.homes import Home, HomeStatus
from fanlight.models.interests import Interest
from fanlight.models.notifications import NotificationType
from fanlight.models.subscriptions import Subscription
from fanlight.policies.home_access import Visibility, build_block_condition, get_visibility
from fanlight.policies.subscriptions import build_plus_access_condition
from fanlight.services.notifications import notify_users

STATUS_PHRASES = {
    HomeStatus.ON_MARKET: "is now for sale",
    HomeStatus.OFF_MARKET: "is now off market",
    HomeStatus.UNDER_OFFER: "is now under offer",
    HomeStatus.SOLD: "has been sold",
    HomeStatus.WITHDRAWN: "is no longer listed",
}


def announce_status_change(home: Home, previous_status: HomeStatus, actor: User | None) -> None:
    phrase, follower_type = STATUS_PHRASES[home.status], NotificationType.HOME_STATUS_CHANGED
    if home.status is HomeStatus.ON_MARKET:
        if previous_status is HomeStatus.UNDER_OFFER:
            phrase = "is back on the market"
        else:
            follower_type = NotificationType.HOME_FOR_SALE
    interested_ids = _select_interested_ids(home)
    notify_users(
        interested_ids,
        follower_type,
        f"A home you follow {phrase}.",
        home_id=home.id,
        excluded_user=actor,
    )
    notify_users(
        _select_buyers(home, _select_favourite_ids(home).except_(interested_ids)),
        NotificationType.HOME_STATUS_CHANGED,
        f"A home you saved {phrase}.",
        home_id=home.id,
        excluded_user=actor,
    )


def announce_price_reduction(home: Home) -> None:
    recipients = _select_readers(
        home, union(_select_interested_ids(home), _select_favourite_ids(home))
    )
    body = "The price has dropped on a home you saved or follow."
    notify_users(recipients, NotificationType.PRICE_REDUCED, body, home_id=home.id)


def announce_owner_update(home: Home) -> None:
    recipients = _select_readers(home, _select_interested_ids(home))
    body = "There's an update on a home you follow."
    notify_users(recipients, NotificationType.OWNER_UPDATE, body, home_id=home.id)


def announce_new_slots(home: Home, actor: User) -> None:
    notify_users(
        _select_readers(home, _select_favourite_ids(home)),
        NotificationType.SLOTS_ADDED,
        "A home you saved has new viewing times.",
        home_id=home.id,
        excluded_user=actor,
    )


def _select_interested_ids(home: Home) -> Select[UUID]:
    return select(Interest.buyer_id).where(Interest.home_id == home.id)


def _select_favourite_ids(home: Home) -> Select[UUID]:
    return select(Favourite.user_id).where(Favourite.home_id == home.id)


def _select_buyers(home: Home, user_ids: SelectBase) -> Select[UUID]:
    """Narrow `user_ids` to accounts that neither sell the home nor are blocked from it."""
    return (
        select(User.id)
        .join(Home, Home.id == home.id)
        .where(User.id.in_(user_ids), User.id.not_in(home.seller_ids))
        .where(~build_block_condition(User.id))
        .correlate(None)
    )


def _select_readers(home: Home, user_ids: SelectBase) -> Select[UUID]:
    """Narrow `user_ids` to buyers who may read the home."""
    buyers = _select_buyers(home, user_ids)
    visibility = get_visibility(home.status, is_seller=False, has_plus=False)
    if visibility is Visibility.LOCKED:
        has_plus = exists().where(Subscription.user_id == User.id, build_plus_access_condition())
        return buyers.where(has_plus)
    return buyers if visibility is Visibility.FULL else buyers.where(false())
