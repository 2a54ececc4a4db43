"""Ends bookings and viewing requests, for an account's action or a status change."""

from sqlalchemy import select, update

from fanlight.core.clock import format_uk_time, get_now
from fanlight.core.database import db
from fanlight.models.accounts import PartyRole
from fanlight.models.homes import Home
from fanlight.models.notifications import NotificationType
from fanlight.models.viewings import Slot, SlotStatus, ViewingRequest, ViewingRequestStatus
from fanlight.services.notifications import notify_users
from fanlight.services.viewing_events import announce_viewing

UNAVAILABLE_REASON = "The home is no longer for sale."


def cancel_future_slots(home: Home) -> None:
    is_future = (Slot.home_id == home.id) & (Slot.starts_at > get_now())
    bookings = select(Slot).where(is_future, Slot.status == SlotStatus.BOOKED)
    for slot in db.session.scalars(bookings).all():
        mark_slot_cancelled(slot, PartyRole.SELLER, UNAVAILABLE_REASON)
        announce_viewing(slot, NotificationType.VIEWING_CANCELLED, home.owner_id)
    db.session.execute(
        update(Slot)
        .where(is_future, Slot.status == SlotStatus.OPEN)
        .values(status=SlotStatus.CANCELLED, cancelled_by_role=PartyRole.SELLER)
    )


def mark_slot_cancelled(slot: Slot, role: PartyRole, reason: str) -> None:
    slot.status = SlotStatus.CANCELLED
    slot.cancelled_by_role = role
    slot.cancellation_reason = reason
    # The exclusion constraints must see the cancellation before the time is reused.
    db.session.flush()


def decline_viewing_requests(home: Home) -> None:
    statement = select(ViewingRequest).filter_by(
        home_id=home.id, status=ViewingRequestStatus.PENDING
    )
    for request in db.session.scalars(statement).all():
        close_viewing_request(request, ViewingRequestStatus.DECLINED)


def close_viewing_request(request: ViewingRequest, status: ViewingRequestStatus) -> None:
    request.status = status
    outcome = "has expired" if status is ViewingRequestStatus.EXPIRED else "was declined"
    notify_users(
        [request.buyer_id],
        NotificationType.VIEWING_REQUEST_CLOSED,
        f"Your suggestion of {format_uk_time(request.starts_at)} {outcome}.",
        home_id=request.home_id,
    )
