"""Each notification type's title, link, preference category and channels."""

from enum import StrEnum, auto
from typing import NamedTuple

from fanlight.models.notifications import Notification
from fanlight.models.notifications import NotificationType as Type


class NotificationCategory(StrEnum):
    FOLLOWED_HOMES = auto()
    SAVED_SEARCHES = auto()
    VIEWINGS = auto()
    OFFERS = auto()
    MESSAGES = auto()
    SELLING = auto()


class Rule(NamedTuple):
    # None for account notices, which cannot be muted.
    category: NotificationCategory | None
    title: str
    path: str
    is_emailed: bool = False


_FOLLOWED = NotificationCategory.FOLLOWED_HOMES
_SEARCHES = NotificationCategory.SAVED_SEARCHES
_VIEWINGS = NotificationCategory.VIEWINGS
_OFFERS = NotificationCategory.OFFERS
_MESSAGES = NotificationCategory.MESSAGES
_SELLING = NotificationCategory.SELLING
_HOME = "homes/{home_id}"
_VIEWING = "viewings/{target_id}"
_OFFER = "offers/{target_id}"
_SALE = "sales/{target_id}"

RULES = {
    Type.HOME_FOR_SALE: Rule(_FOLLOWED, "Now for sale", _HOME, is_emailed=True),
    Type.HOME_STATUS_CHANGED: Rule(_FOLLOWED, "Status changed", _HOME),
    Type.OWNER_UPDATE: Rule(_FOLLOWED, "News from the owner", _HOME),
    Type.PRICE_REDUCED: Rule(_FOLLOWED, "Price reduced", _HOME),
    Type.SLOTS_ADDED: Rule(_FOLLOWED, "New viewing times", _HOME),
    Type.SEARCH_MATCH: Rule(_SEARCHES, "New match", _HOME),
    Type.INTEREST_REGISTERED: Rule(_SELLING, "New interested buyer", f"{_HOME}/interests"),
    Type.VIEWING_BOOKED: Rule(_VIEWINGS, "Viewing booked", _VIEWING, is_emailed=True),
    Type.VIEWING_CHANGED: Rule(_VIEWINGS, "Viewing moved", _VIEWING, is_emailed=True),
    Type.VIEWING_CANCELLED: Rule(_VIEWINGS, "Viewing cancelled", _VIEWING, is_emailed=True),
    Type.VIEWING_REMINDER: Rule(_VIEWINGS, "Viewing reminder", _VIEWING),
    Type.VIEWING_REQUESTED: Rule(_VIEWINGS, "Time suggested", f"{_HOME}/slots", is_emailed=True),
    Type.VIEWING_REQUEST_CLOSED: Rule(_VIEWINGS, "Your suggested time", _HOME),
    Type.FEEDBACK_REQUESTED: Rule(_VIEWINGS, "How was your viewing?", f"{_VIEWING}/feedback"),
    Type.FEEDBACK_RECEIVED: Rule(_SELLING, "New feedback", f"{_HOME}/feedback"),
    Type.OFFER_RECEIVED: Rule(_OFFERS, "New offer", _OFFER, is_emailed=True),
    Type.OFFER_ACCEPTED: Rule(_OFFERS, "Offer accepted", _OFFER, is_emailed=True),
    Type.OFFER_CLOSED: Rule(_OFFERS, "Offer closed", _OFFER, is_emailed=True),
    Type.SALE_UPDATED: Rule(_OFFERS, "Sale progress", _SALE),
    Type.SALE_CLOSED: Rule(_OFFERS, "Your sale", _SALE, is_emailed=True),
    Type.AGENT_INVITED: Rule(_SELLING, "Invitation to sell a home", "my-homes", is_emailed=True),
    Type.AGENT_CHANGED: Rule(_SELLING, "Agent update", "my-homes"),
    Type.LISTING_CHANGED: Rule(_SELLING, "Listing update", f"{_HOME}/manage"),
    Type.MESSAGE_RECEIVED: Rule(_MESSAGES, "New message", "threads/{target_id}"),
    Type.MARK_CHANGED: Rule(None, "Pull-out mark", "users/{target_id}", is_emailed=True),
    Type.SUBSCRIPTION_LAPSED: Rule(None, "Fanlight Plus has ended", "upgrade", is_emailed=True),
    Type.LISTING_TAKEN_DOWN: Rule(None, "Listing taken down", f"{_HOME}/manage", is_emailed=True),
    Type.DATA_EXPORT: Rule(None, "Your Fanlight data", "settings", is_emailed=True),
}

EMAILED_CATEGORIES = {rule.category for rule in RULES.values() if rule.is_emailed}


def build_link(notification: Notification) -> str:
    path = RULES[notification.type].path
    return "fanlight://" + path.format(
        home_id=notification.home_id, target_id=notification.target_id
    )


def is_push_enabled(notification: Notification) -> bool:
    return RULES[notification.type].category not in notification.user.muted_push_categories


def is_email_enabled(notification: Notification) -> bool:
    return RULES[notification.type].category not in notification.user.muted_email_categories
