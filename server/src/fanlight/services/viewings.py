"""Booking, changing and cancelling a viewing."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from fanlight.core.clock import get_now
from fanlight.core.database import add_row, build_not_found_error, count_rows, db, get_row, lock_row
from fanlight.core.errors import ApiError, ErrorCode, require_allowed
from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import Home
from fanlight.models.notifications import NotificationType
from fanlight.models.viewings import Slot, SlotStatus, ViewingRequest, ViewingRequestStatus
from fanlight.policies.home_access import require_party_role, require_readable
from fanlight.policies.viewings import BookingContext, check_book, check_cancel
from fanlight.queries.booking_contexts import load_booking_context
from fanlight.queries.home_locks import lock_parent_home
from fanlight.services.slots import add_open_slots, build_open_slot
from fanlight.services.viewing_closure import mark_slot_cancelled
from fanlight.services.viewing_events import announce_viewing
from fanlight.services.viewing_reminders import get_next_reminder_time

MAX_DAILY_BOOKING_COUNT = 20


def book_slot(user: User, slot_id: UUID, replaces_slot_id: UUID | None = None) -> Slot:
    home, slot = lock_parent_home(Slot, slot_id)
    require_readable(user, home)
    if slot.booked_by == user.id and slot.status is SlotStatus.BOOKED:
        return slot
    context = lock_booking_context(user, home)
    require_allowed(check_book(context, slot), slot_id=slot.id, status=slot.status)
    previous = context.current_booking
    if previous and previous.id != replaces_slot_id:
        message = f"replacesSlotId must be {previous.id}, the buyer's booking at this home"
        raise ApiError(ErrorCode.BOOKING_EXISTS, message)
    if replaces_slot_id and not previous:
        message = f"replacesSlotId={replaces_slot_id} is not the buyer's booking at this home"
        raise ApiError(ErrorCode.SLOT_NOT_BOOKED, message)
    if previous:
        release_booking(previous)
    return reserve_slot(user, slot, previous, actor=user)


def cancel_viewing(user: User, slot_id: UUID, reason: str = "") -> Slot:
    home, slot = lock_parent_home(Slot, slot_id)
    role = require_party_role(user, home, slot, slot.booked_by)
    require_allowed(check_cancel(slot, role), slot_id=slot.id, status=slot.current_status)
    if role is PartyRole.SELLER and not reason:
        raise ApiError(ErrorCode.VALIDATION_FAILED, "reason is required of a seller", "reason")
    cancel_booking(user, slot, role, reason)
    return slot


def cancel_booking(actor: User, slot: Slot, role: PartyRole, reason: str) -> None:
    mark_slot_cancelled(slot, role, reason)
    if role is PartyRole.BUYER:
        add_open_slots(actor, slot.home, [build_open_slot(slot.home, slot)])
    announce_viewing(slot, NotificationType.VIEWING_CANCELLED, actor.id)


def set_buyer_note(user: User, slot_id: UUID, note: str) -> Slot:
    slot = get_row(Slot, slot_id)
    if slot.booked_by != user.id:
        raise build_not_found_error(Slot, slot_id)
    slot.buyer_note = note
    return slot


def lock_booking_context(buyer: User, home: Home) -> BookingContext:
    """Lock the buyer after the home, which serialises their bookings across homes."""
    lock_row(User, buyer.id)
    return load_booking_context(buyer, home)


def release_booking(slot: Slot) -> None:
    """Reopen the time of a booking that another is about to replace."""
    mark_slot_cancelled(slot, PartyRole.BUYER, "Moved to another time.")
    add_row(build_open_slot(slot.home, slot))


def reserve_slot(buyer: User, slot: Slot, previous: Slot | None, actor: User) -> Slot:
    """Book an open slot with one conditional update. `previous` is the booking it replaces."""
    _require_daily_allowance(buyer)
    booked_slot = db.session.scalar(
        update(Slot)
        .where(Slot.id == slot.id, Slot.status == SlotStatus.OPEN)
        .values(
            status=SlotStatus.BOOKED,
            booked_by=buyer.id,
            booked_at=get_now(),
            reminder_due_at=get_next_reminder_time(slot),
        )
        .returning(Slot)
    )
    if booked_slot is None:
        raise ApiError(ErrorCode.SLOT_TAKEN, f"slot_id={slot.id} is no longer open")
    withdraw_pending_request(buyer, slot.home_id)
    if previous is None:
        announce_viewing(booked_slot, NotificationType.VIEWING_BOOKED, actor.id)
        return booked_slot
    booked_slot.buyer_note = previous.buyer_note
    booked_slot.calendar_uid = previous.calendar_uid
    booked_slot.calendar_sequence = previous.calendar_sequence + 1
    announce_viewing(booked_slot, NotificationType.VIEWING_CHANGED, actor.id)
    return booked_slot


def withdraw_pending_request(buyer: User, home_id: UUID) -> None:
    db.session.execute(
        update(ViewingRequest)
        .filter_by(home_id=home_id, buyer_id=buyer.id, status=ViewingRequestStatus.PENDING)
        .values(status=ViewingRequestStatus.WITHDRAWN)
    )


def _require_daily_allowance(buyer: User) -> None:
    is_recent = Slot.booked_at > get_now() - timedelta(days=1)
    if count_rows(Slot.booked_by == buyer.id, is_recent) >= MAX_DAILY_BOOKING_COUNT:
        message = f"buyer_id={buyer.id} has made {MAX_DAILY_BOOKING_COUNT} bookings in 24 hours"
        raise ApiError(ErrorCode.BOOKING_LIMIT, message)
