from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.models.accounts import User
from fanlight.models.homes import Home
from fanlight.models.viewings import Slot, SlotStatus
from fanlight.policies.home_access import build_block_condition, build_interest_condition
from fanlight.policies.viewings import BookingContext


def build_upcoming_booking_condition() -> ColumnElement[bool]:
    return (Slot.status == SlotStatus.BOOKED) & (Slot.ends_at > get_now())


def list_upcoming_bookings(user: User) -> list[Slot]:
    statement = select(Slot).where(Slot.booked_by == user.id, build_upcoming_booking_condition())
    return list(db.session.scalars(statement))


def load_booking_contexts(user: User, home_ids: Collection[UUID]) -> dict[UUID, BookingContext]:
    bookings = list_upcoming_bookings(user)
    statement = select(Home, build_block_condition(user.id), build_interest_condition(user.id))
    rows = db.session.execute(statement.where(Home.id.in_(home_ids)))
    return {
        home.id: BookingContext(user, home, is_blocked, is_interested, bookings)
        for home, is_blocked, is_interested in rows
    }


def load_booking_context(user: User, home: Home) -> BookingContext:
    return load_booking_contexts(user, [home.id])[home.id]
