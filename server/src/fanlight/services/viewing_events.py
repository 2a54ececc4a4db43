from functools import partial
from uuid import UUID

from fanlight.core.clock import format_uk_time
from fanlight.models.notifications import NotificationType
from fanlight.models.viewings import Slot
from fanlight.policies.notifications import RULES
from fanlight.services.notifications import notify_users
from fanlight.services.thread_cards import add_viewing_card

# The buyer's text, and the sellers' text, which follows the buyer's name.
TEXTS = {
    NotificationType.VIEWING_BOOKED: (
        "Your viewing is booked for {time}.",
        "booked a viewing for {time}.",
    ),
    NotificationType.VIEWING_CHANGED: (
        "Your viewing has moved to {time}.",
        "moved their viewing to {time}.",
    ),
    NotificationType.VIEWING_CANCELLED: (
        "Your viewing on {time} has been cancelled.",
        "is no longer viewing on {time}.",
    ),
    NotificationType.VIEWING_REMINDER: (
        "You have a viewing on {time}.",
        "is coming to view on {time}.",
    ),
}


def announce_viewing(slot: Slot, notification_type: NotificationType, actor_id: UUID) -> None:
    add_viewing_card(slot, actor_id, RULES[notification_type].title)
    notify_viewing_parties(slot, notification_type)


def notify_viewing_parties(slot: Slot, notification_type: NotificationType) -> None:
    """Notify both sides, the actor included, so that each calendar gets the invitation."""
    buyer = slot.get_buyer()
    reason = f" “{slot.cancellation_reason}”" if slot.cancellation_reason else ""
    buyer_text, seller_text = (
        template.format(time=format_uk_time(slot.starts_at)) + reason
        for template in TEXTS[notification_type]
    )
    notify = partial(notify_users, home_id=slot.home_id, target_id=slot.id)
    notify([buyer.id], notification_type, buyer_text)
    notify(slot.home.seller_ids, notification_type, seller_text, actor=buyer)
