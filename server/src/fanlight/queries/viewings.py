"""An account's viewings across homes."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from fanlight.core.clock import get_now
from fanlight.core.database import get_row
from fanlight.core.pagination import Page, PageRequest, fetch_page
from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import Home
from fanlight.models.viewings import RESERVED_STATUSES, Slot
from fanlight.policies.home_access import build_seller_condition, require_party_role
from fanlight.queries.booking_contexts import build_upcoming_booking_condition
from fanlight.queries.slot_views import SlotView, load_slot_view, load_slot_views


class ViewingPeriod(StrEnum):
    UPCOMING = auto()
    # Completed viewings, and those that the seller cancelled.
    PAST = auto()
    COMPLETED = auto()


def build_completed_condition() -> ColumnElement[bool]:
    return and_(Slot.status.in_(RESERVED_STATUSES), Slot.ends_at <= get_now())


def get_viewing(user: User, slot_id: UUID) -> SlotView:
    slot = get_row(Slot, slot_id)
    require_party_role(user, slot.home, slot, slot.booked_by)
    return load_slot_view(user, slot)


def list_buyer_viewings(user: User, page: PageRequest, period: ViewingPeriod) -> Page[SlotView]:
    is_completed = build_completed_condition()
    condition = {
        ViewingPeriod.UPCOMING: build_upcoming_booking_condition(),
        ViewingPeriod.PAST: or_(is_completed, Slot.cancelled_by_role == PartyRole.SELLER),
        ViewingPeriod.COMPLETED: is_completed,
    }[period]
    slot_page = fetch_page(
        select(Slot).where(Slot.booked_by == user.id, condition),
        (Slot.starts_at, Slot.id),
        page,
        descending=period is not ViewingPeriod.UPCOMING,
    )
    return Page(load_slot_views(user, slot_page.items), slot_page.next_cursor)


def list_seller_viewings(user: User, page: PageRequest) -> Page[SlotView]:
    statement = (
        select(Slot)
        .join(Home)
        .where(build_seller_condition(user.id), build_upcoming_booking_condition())
    )
    slot_page = fetch_page(statement, (Slot.starts_at, Slot.id), page, descending=False)
    return Page(load_slot_views(user, slot_page.items), slot_page.next_cursor)
