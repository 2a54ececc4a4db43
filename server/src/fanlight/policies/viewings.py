from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto

from fanlight.core.clock import get_now
from fanlight.core.errors import ErrorCode, Refusal, list_allowed_actions
from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import Home
from fanlight.models.viewings import Slot, SlotStatus, TimeInterval
from fanlight.policies.home_access import is_seller
from fanlight.policies.homes import check_on_market_buyer

BUYER_CANCELLATION_NOTICE = timedelta(hours=2)
EARLY_VIEWINGS_DURATION = timedelta(hours=48)


class SlotAction(StrEnum):
    BOOK = auto()
    CANCEL = auto()
    CHANGE_TIME = auto()
    LEAVE_FEEDBACK = auto()
    REMOVE = auto()


@dataclass(frozen=True)
class BookingContext:
    """The facts that decide whether one account may book at one home."""

    user: User
    home: Home
    is_blocked: bool
    is_interested: bool
    # The account's upcoming bookings at every home.
    bookings: Sequence[Slot]

    @property
    def current_booking(self) -> Slot | None:
        return next((slot for slot in self.bookings if slot.home_id == self.home.id), None)

    @property
    def booking_opens_at(self) -> datetime | None:
        """The end of early viewings, while they exclude this account."""
        until = self.home.early_viewings_until
        return until if until and until > get_now() and not self.is_interested else None


def get_earliest_bookable_time(home: Home) -> datetime:
    return get_now() + timedelta(hours=home.min_notice_hours)


def check_booking_window(context: BookingContext) -> Refusal:
    if refusal := check_on_market_buyer(context.user, context.home, context.is_blocked):
        return refusal
    return ErrorCode.EARLY_VIEWINGS_ONLY if context.booking_opens_at else None


def check_notice(home: Home, interval: TimeInterval) -> Refusal:
    is_too_soon = interval.starts_at <= get_earliest_bookable_time(home)
    return ErrorCode.NOTICE_TOO_SHORT if is_too_soon else None


def has_buyer_clash(context: BookingContext, interval: TimeInterval) -> bool:
    return any(
        booking.home_id != context.home.id
        and booking.has_overlap(interval.starts_at, interval.ends_at)
        for booking in context.bookings
    )


def check_buyer_availability(context: BookingContext, interval: TimeInterval) -> Refusal:
    """Check that the buyer is free, and may give up any booking that they hold at the home."""
    if has_buyer_clash(context, interval):
        return ErrorCode.BOOKING_OVERLAP
    if context.current_booking is not None:
        return check_cancel(context.current_booking, PartyRole.BUYER)
    return None


def check_viewing_time(context: BookingContext, interval: TimeInterval) -> Refusal:
    return check_notice(context.home, interval) or check_buyer_availability(context, interval)


def check_open(slot: Slot) -> Refusal:
    return None if slot.status is SlotStatus.OPEN else ErrorCode.SLOT_TAKEN


def check_book(context: BookingContext, slot: Slot) -> Refusal:
    return check_booking_window(context) or check_open(slot) or check_viewing_time(context, slot)


def check_cancel(slot: Slot, role: PartyRole) -> Refusal:
    if slot.current_status is not SlotStatus.BOOKED:
        return ErrorCode.SLOT_NOT_BOOKED
    if role is PartyRole.BUYER and slot.starts_at - get_now() < BUYER_CANCELLATION_NOTICE:
        return ErrorCode.CANCELLATION_CLOSED
    return None


def check_feedback(slot: Slot, has_feedback: bool) -> Refusal:
    if slot.current_status is not SlotStatus.COMPLETED:
        return ErrorCode.VIEWING_NOT_COMPLETED
    return ErrorCode.FEEDBACK_EXISTS if has_feedback else None


def list_slot_actions(context: BookingContext, slot: Slot, has_feedback: bool) -> list[SlotAction]:
    if slot.booked_by == context.user.id:
        cancel_refusal = check_cancel(slot, PartyRole.BUYER)
        return list_allowed_actions(
            {
                SlotAction.CANCEL: cancel_refusal,
                SlotAction.CHANGE_TIME: cancel_refusal or check_booking_window(context),
                SlotAction.LEAVE_FEEDBACK: check_feedback(slot, has_feedback),
            }
        )
    if is_seller(context.user, context.home):
        return list_allowed_actions(
            {
                SlotAction.CANCEL: check_cancel(slot, PartyRole.SELLER),
                SlotAction.REMOVE: check_open(slot),
            }
        )
    return list_allowed_actions({SlotAction.BOOK: check_book(context, slot)})
