"""One home's slots, as its seller or a buyer sees them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, Date, and_, func, or_, select, true

from fanlight.core.clock import UK_TIME_ZONE, combine_uk_time, get_now
from fanlight.core.database import db
from fanlight.core.errors import Refusal
from fanlight.core.pagination import Page, PageRequest, fetch_page
from fanlight.models.accounts import User
from fanlight.models.homes import Home
from fanlight.models.viewings import RESERVED_STATUSES, Slot, SlotStatus
from fanlight.policies.home_access import is_seller
from fanlight.policies.viewings import check_booking_window, get_earliest_bookable_time
from fanlight.queries.booking_contexts import load_booking_context
from fanlight.queries.home_cards import HomeCardView, load_home_summary
from fanlight.queries.slot_views import SlotView, load_slot_views
from fanlight.queries.viewing_requests import ViewingRequestView, list_home_viewing_requests


@dataclass(frozen=True)
class ScheduleDay:
    date: date
    open_count: int
    booked_count: int


@dataclass(frozen=True)
class Schedule:
    home: HomeCardView
    days: list[ScheduleDay]
    selected_date: date | None
    slots: list[SlotView]
    viewing_requests: list[ViewingRequestView]
    min_notice_hours: int
    my_booking: Slot | None
    booking_opens_at: datetime | None
    booking_refusal: Refusal


def list_slots(user: User, home: Home, page: PageRequest) -> Page[SlotView]:
    statement = select(Slot).where(_build_visible_condition(user, home))
    slot_page = fetch_page(statement, (Slot.starts_at, Slot.id), page, descending=False)
    return Page(load_slot_views(user, slot_page.items), slot_page.next_cursor)


def load_schedule(user: User, home: Home, requested_date: date | None) -> Schedule:
    """List the days that have upcoming slots, and the slots of the day nearest `requested_date`."""
    is_shown = _build_visible_condition(user, home) & build_upcoming_slot_condition(home)
    days = _list_days(is_shown)
    selected_date = min(
        (day.date for day in days),
        key=lambda day: abs(day - (requested_date or date.min)),
        default=None,
    )
    slots: Sequence[Slot] = []
    if selected_date:
        statement = select(Slot).where(is_shown, build_day_condition(selected_date))
        slots = db.session.scalars(statement.order_by(Slot.starts_at)).all()
    context = load_booking_context(user, home)
    return Schedule(
        home=load_home_summary(user, home.id),
        days=days,
        selected_date=selected_date,
        slots=load_slot_views(user, slots),
        viewing_requests=list_home_viewing_requests(user, home),
        min_notice_hours=home.min_notice_hours,
        my_booking=context.current_booking,
        booking_opens_at=context.booking_opens_at,
        booking_refusal=check_booking_window(context),
    )


def build_upcoming_slot_condition(home: Home) -> ColumnElement[bool]:
    return and_(
        Slot.home_id == home.id, Slot.status != SlotStatus.CANCELLED, Slot.ends_at > get_now()
    )


def build_bookable_slot_condition(home: Home) -> ColumnElement[bool]:
    return and_(
        Slot.home_id == home.id,
        Slot.status == SlotStatus.OPEN,
        Slot.starts_at > get_earliest_bookable_time(home),
    )


def build_day_condition(day: date) -> ColumnElement[bool]:
    day_end = combine_uk_time(day + timedelta(days=1))
    return and_(Slot.starts_at >= combine_uk_time(day), Slot.starts_at < day_end)


def _build_visible_condition(user: User, home: Home) -> ColumnElement[bool]:
    is_own_booking = and_(Slot.booked_by == user.id, Slot.status.in_(RESERVED_STATUSES))
    is_visible_to_buyer = or_(build_bookable_slot_condition(home), is_own_booking)
    return and_(Slot.home_id == home.id, true() if is_seller(user, home) else is_visible_to_buyer)


def _list_days(condition: ColumnElement[bool]) -> list[ScheduleDay]:
    rows = db.session.execute(
        select(
            func.timezone(UK_TIME_ZONE.key, Slot.starts_at).cast(Date).label("day"),
            func.count().filter(Slot.status == SlotStatus.OPEN),
            func.count().filter(Slot.status == SlotStatus.BOOKED),
        )
        .where(condition)
        .group_by("day")
        .order_by("day")
    )
    return [ScheduleDay(*row) for row in rows]
