from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from fanlight.core.database import db
from fanlight.models.accounts import User
from fanlight.models.feedback import Feedback
from fanlight.models.homes import Home
from fanlight.models.viewings import Slot, SlotStatus
from fanlight.policies.home_access import (
    build_interest_condition,
    build_seller_condition,
    is_seller,
)
from fanlight.policies.viewings import (
    BookingContext,
    SlotAction,
    has_buyer_clash,
    list_slot_actions,
)
from fanlight.queries.booking_contexts import (
    build_upcoming_booking_condition,
    load_booking_contexts,
)
from fanlight.queries.home_cards import HomeCardView, load_home_summaries


@dataclass(frozen=True)
class SlotView:
    record: Slot
    status: SlotStatus
    home: HomeCardView
    buyer: User | None
    is_buyer_interested: bool
    buyer_note: str | None
    feedback: Feedback | None
    has_clash: bool
    allowed_actions: list[SlotAction]


def load_slot_views(user: User, slots: Sequence[Slot]) -> list[SlotView]:
    """Describe slots that `user` may read."""
    if not slots:
        return []
    home_ids = {slot.home_id for slot in slots}
    contexts = load_booking_contexts(user, home_ids)
    homes = load_home_summaries(user, home_ids)
    hosted_bookings = _list_hosted_bookings(user, slots)
    buyer_details = _load_buyer_details(slots)
    views = []
    for slot in slots:
        context = contexts[slot.home_id]
        buyer, is_interested, feedback = buyer_details.get(slot.id, (None, False, None))
        view = SlotView(
            record=slot,
            status=slot.current_status,
            home=homes[slot.home_id],
            buyer=buyer,
            is_buyer_interested=is_interested,
            buyer_note=slot.buyer_note if slot.booked_by == user.id else None,
            feedback=feedback,
            has_clash=_has_clash(context, slot, hosted_bookings),
            allowed_actions=list_slot_actions(context, slot, feedback is not None),
        )
        views.append(view)
    return views


def load_slot_view(user: User, slot: Slot) -> SlotView:
    return load_slot_views(user, [slot])[0]


def _has_clash(context: BookingContext, slot: Slot, hosted_bookings: Sequence[Slot]) -> bool:
    if has_buyer_clash(context, slot):
        return True
    return is_seller(context.user, context.home) and any(
        booking.home_id != slot.home_id and booking.has_overlap(slot.starts_at, slot.ends_at)
        for booking in hosted_bookings
    )


def _list_hosted_bookings(user: User, slots: Sequence[Slot]) -> Sequence[Slot]:
    """List the bookings at the user's own homes within the period that `slots` span."""
    return db.session.scalars(
        select(Slot)
        .join(Home)
        .where(
            build_seller_condition(user.id),
            build_upcoming_booking_condition(),
            Slot.starts_at < max(slot.ends_at for slot in slots),
            Slot.ends_at > min(slot.starts_at for slot in slots),
        )
    ).all()


def _load_buyer_details(slots: Sequence[Slot]) -> dict[UUID, tuple[User, bool, Feedback | None]]:
    rows = db.session.execute(
        select(Slot.id, User, build_interest_condition(Slot.booked_by), Feedback)
        .select_from(Slot)
        .join(Slot.home)
        .join(Slot.buyer)
        .outerjoin(Feedback, Feedback.slot_id == Slot.id)
        .where(Slot.id.in_([slot.id for slot in slots if slot.booked_by]))
    )
    return {
        slot_id: (buyer, is_interested, feedback)
        for slot_id, buyer, is_interested, feedback in rows
    }
