from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from fanlight.core.clock import format_uk_time, get_now
from fanlight.core.database import add_row, db, lock_row
from fanlight.core.errors import ApiError, ErrorCode, require_allowed
from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import Home
from fanlight.models.notifications import NotificationType
from fanlight.models.viewings import Slot, SlotStatus, ViewingRequest, ViewingRequestStatus
from fanlight.policies.home_access import require_party_role
from fanlight.policies.slot_series import SlotTime, check_slot_time
from fanlight.policies.viewings import (
    check_booking_window,
    check_buyer_availability,
    check_viewing_time,
)
from fanlight.queries.booking_contexts import load_booking_context
from fanlight.queries.home_locks import lock_parent_home, lock_readable_home
from fanlight.services.notifications import announce_action
from fanlight.services.viewing_closure import close_viewing_request
from fanlight.services.viewings import (
    lock_booking_context,
    release_booking,
    reserve_slot,
    withdraw_pending_request,
)

REQUEST_LIFETIME = timedelta(hours=48)


def create_viewing_request(user: User, home_id: UUID, slot_time: SlotTime) -> ViewingRequest:
    """Suggest a time, in place of the buyer's earlier suggestion for the home."""
    home = lock_readable_home(user, home_id)
    context = load_booking_context(user, home)
    require_allowed(check_booking_window(context), home_id=home.id, status=home.status)
    require_allowed(check_slot_time(slot_time), date=slot_time.date, time=slot_time.start_time)
    request = ViewingRequest(
        home_id=home.id,
        buyer_id=user.id,
        starts_at=slot_time.starts_at,
        ends_at=slot_time.ends_at,
        expires_at=min(get_now() + REQUEST_LIFETIME, slot_time.starts_at),
    )
    require_allowed(check_viewing_time(context, request), starts_at=request.starts_at)
    withdraw_pending_request(user, home.id)
    text = f"suggests a viewing on {format_uk_time(request.starts_at)}."
    announce_action(
        user, home.seller_ids, NotificationType.VIEWING_REQUESTED, text, home_id=home.id
    )
    return add_row(request)


def accept_viewing_request(user: User, request_id: UUID) -> Slot:
    """Book the suggested time, in place of the open slots that it overlaps."""
    home, request = _lock_pending_request(user, request_id, PartyRole.SELLER)
    context = lock_booking_context(request.buyer, home)
    refusal = check_booking_window(context) or check_buyer_availability(context, request)
    require_allowed(refusal, request_id=request.id)
    request.status = ViewingRequestStatus.ACCEPTED
    previous = context.current_booking
    if previous:
        release_booking(previous)
    db.session.execute(
        delete(Slot)
        .filter_by(home_id=home.id, status=SlotStatus.OPEN)
        .where(Slot.starts_at < request.ends_at, Slot.ends_at > request.starts_at)
    )
    slot = add_row(Slot(home_id=home.id, starts_at=request.starts_at, ends_at=request.ends_at))
    return reserve_slot(request.buyer, slot, previous, actor=user)


def decline_viewing_request(user: User, request_id: UUID) -> None:
    _home, request = _lock_pending_request(user, request_id, PartyRole.SELLER)
    close_viewing_request(request, ViewingRequestStatus.DECLINED)


def withdraw_viewing_request(user: User, request_id: UUID) -> None:
    _home, request = _lock_pending_request(user, request_id, PartyRole.BUYER)
    request.status = ViewingRequestStatus.WITHDRAWN


def expire_viewing_requests() -> None:
    statement = (
        select(ViewingRequest)
        .filter_by(status=ViewingRequestStatus.PENDING)
        .where(ViewingRequest.expires_at <= get_now())
        .with_for_update(skip_locked=True, key_share=True)
    )
    for request in db.session.scalars(statement).all():
        close_viewing_request(request, ViewingRequestStatus.EXPIRED)


def _lock_pending_request(
    user: User, request_id: UUID, required_role: PartyRole
) -> tuple[Home, ViewingRequest]:
    home, _request = lock_parent_home(ViewingRequest, request_id)
    # The expiry job locks requests, not homes.
    request = lock_row(ViewingRequest, request_id)
    if require_party_role(user, home, request, request.buyer_id) is not required_role:
        raise ApiError(ErrorCode.FORBIDDEN, f"This action requires role={required_role}")
    if request.status is not ViewingRequestStatus.PENDING or request.expires_at <= get_now():
        message = f"request_id={request.id} is no longer pending"
        raise ApiError(ErrorCode.VIEWING_REQUEST_CLOSED, message)
    return home, request
