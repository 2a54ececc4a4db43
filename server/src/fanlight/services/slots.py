"""A seller's open viewing times."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import delete, select

from fanlight.core.database import count_rows, db, has_rows
from fanlight.core.errors import ApiError, ErrorCode, require_allowed
from fanlight.models.accounts import User
from fanlight.models.homes import Home, HomeStatus
from fanlight.models.viewings import Slot, SlotStatus
from fanlight.policies.home_access import require_seller
from fanlight.policies.homes import check_add_slots
from fanlight.policies.slot_series import (
    SeriesRule,
    SkippedSlot,
    SlotTime,
    check_slot_time,
    plan_series,
)
from fanlight.policies.viewings import check_open
from fanlight.queries.home_locks import lock_parent_home, lock_seller_home
from fanlight.queries.slots import (
    build_bookable_slot_condition,
    build_day_condition,
    build_upcoming_slot_condition,
)
from fanlight.services.home_alerts import announce_new_slots

MAX_UPCOMING_SLOT_COUNT = 2000


@dataclass(frozen=True)
class SeriesResult:
    created_slots: Sequence[Slot]
    skipped_slots: Sequence[SkippedSlot]


def create_slot(user: User, home_id: UUID, slot_time: SlotTime) -> Slot:
    home = _lock_schedulable_home(user, home_id)
    refusal = check_slot_time(slot_time)
    require_allowed(refusal, date=slot_time.date, start_time=slot_time.start_time)
    slot = build_open_slot(home, slot_time)
    add_open_slots(user, home, [slot])
    return slot


def create_series(user: User, home_id: UUID, rule: SeriesRule, dry_run: bool) -> SeriesResult:
    home = _lock_schedulable_home(user, home_id)
    existing_slots = db.session.scalars(select(Slot).where(build_upcoming_slot_condition(home)))
    slot_times, skipped_slots = plan_series(rule, existing_slots.all())
    slots = [build_open_slot(home, slot_time) for slot_time in slot_times]
    if not dry_run:
        add_open_slots(user, home, slots)
    return SeriesResult(slots, skipped_slots)


def delete_slot(user: User, slot_id: UUID) -> None:
    home, slot = lock_parent_home(Slot, slot_id)
    require_seller(user, home)
    require_allowed(check_open(slot), slot_id=slot.id, status=slot.status)
    db.session.delete(slot)


def delete_day_slots(user: User, home_id: UUID, day: date) -> None:
    lock_seller_home(user, home_id)
    statement = delete(Slot).filter_by(home_id=home_id, status=SlotStatus.OPEN)
    db.session.execute(statement.where(build_day_condition(day)))


def build_open_slot(home: Home, interval: SlotTime | Slot) -> Slot:
    return Slot(
        home_id=home.id,
        starts_at=interval.starts_at,
        ends_at=interval.ends_at,
        status=SlotStatus.OPEN,
    )


def add_open_slots(actor: User, home: Home, slots: Sequence[Slot]) -> None:
    slot_count = count_rows(build_upcoming_slot_condition(home)) + len(slots)
    if actor.id in home.seller_ids and slot_count > MAX_UPCOMING_SLOT_COUNT:
        message = f"slot_count={slot_count} exceeds the limit of {MAX_UPCOMING_SLOT_COUNT}"
        raise ApiError(ErrorCode.SLOT_LIMIT, message)
    is_bookable = build_bookable_slot_condition(home)
    had_bookable_slots = has_rows(is_bookable)
    db.session.add_all(slots)
    db.session.flush()
    if home.status is HomeStatus.ON_MARKET and not had_bookable_slots and has_rows(is_bookable):
        announce_new_slots(home, actor)


def _lock_schedulable_home(user: User, home_id: UUID) -> Home:
    home = lock_seller_home(user, home_id)
    require_allowed(check_add_slots(home), home_id=home.id, status=home.status)
    return home
