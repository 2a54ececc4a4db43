"""Adds viewing and offer cards to a buyer's thread. The caller holds the home's lock."""

from uuid import UUID

from fanlight.core.clock import format_uk_time
from fanlight.core.database import lock_row
from fanlight.core.money import format_price
from fanlight.models.homes import Home
from fanlight.models.offers import Offer
from fanlight.models.threads import Message, MessageKind, ParticipantRole, Thread
from fanlight.models.viewings import Slot
from fanlight.services.messages import append_message
from fanlight.services.threads import create_thread, find_thread


def add_viewing_card(slot: Slot, actor_id: UUID, title: str) -> None:
    card = Message(sender_id=actor_id, kind=MessageKind.VIEWING, body=title, card_target_id=slot.id)
    card.card_detail = format_uk_time(slot.starts_at)
    _append_card(slot.home, slot.get_buyer().id, card)


def add_offer_card(offer: Offer, actor_id: UUID, title: str) -> None:
    card = Message(sender_id=actor_id, kind=MessageKind.OFFER, body=title, card_target_id=offer.id)
    card.card_detail = format_price(offer.amount)
    _append_card(offer.home, offer.buyer_id, card)


def _append_card(home: Home, buyer_id: UUID, card: Message) -> None:
    role = ParticipantRole.BUYER
    thread = find_thread(home, buyer_id, role) or create_thread(home, buyer_id, role)
    append_message(lock_row(Thread, thread.id), card)
