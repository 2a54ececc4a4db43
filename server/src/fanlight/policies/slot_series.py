"""Converts UK wall-clock times to slot intervals."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from dateutil.relativedelta import relativedelta

from fanlight.core.clock import combine_uk_time, get_now, get_uk_today, is_existing_uk_time
from fanlight.core.errors import ApiError, ErrorCode, Refusal
from fanlight.models.viewings import TimeInterval

MAX_SERIES_SLOT_COUNT = 500
BOOKING_HORIZON = relativedelta(months=18)


@dataclass(frozen=True)
class SlotTime:
    date: date
    start_time: time
    duration_min: int

    @property
    def starts_at(self) -> datetime:
        return combine_uk_time(self.date, self.start_time)

    @property
    def ends_at(self) -> datetime:
        return self.starts_at + timedelta(minutes=self.duration_min)


@dataclass(frozen=True)
class SkippedSlot:
    date: date
    start_time: time
    reason: ErrorCode


@dataclass(frozen=True)
class SeriesRule:
    start_date: date
    end_date: date
    weekdays: Sequence[int]
    start_time: time
    end_time: time
    duration_min: int
    gap_minutes: int


def check_slot_time(slot_time: SlotTime) -> Refusal:
    if slot_time.date > get_uk_today() + BOOKING_HORIZON:
        return ErrorCode.TIME_TOO_FAR_AHEAD
    if slot_time.starts_at <= get_now():
        return ErrorCode.TIME_IN_PAST
    if not is_existing_uk_time(slot_time.date, slot_time.start_time):
        return ErrorCode.TIME_NONEXISTENT
    return None


def plan_series(
    rule: SeriesRule, existing_slots: Sequence[TimeInterval]
) -> tuple[list[SlotTime], list[SkippedSlot]]:
    """Split the rule's times into those to create and those to skip."""
    intervals = [(slot.starts_at, slot.ends_at) for slot in existing_slots]
    accepted, skipped = [], []
    for slot_time in _expand_rule(rule):
        if refusal := check_slot_time(slot_time) or _check_overlap(slot_time, intervals):
            skipped.append(SkippedSlot(slot_time.date, slot_time.start_time, refusal))
        else:
            accepted.append(slot_time)
            # A slot that spans the spring clock change can overlap the next one in the series.
            intervals.append((slot_time.starts_at, slot_time.ends_at))
    return accepted, skipped


def _check_overlap(slot_time: SlotTime, intervals: Sequence[tuple[datetime, datetime]]) -> Refusal:
    starts_at, ends_at = slot_time.starts_at, slot_time.ends_at
    has_overlap = any(start < ends_at and starts_at < end for start, end in intervals)
    return ErrorCode.SLOT_OVERLAP if has_overlap else None


def _expand_rule(rule: SeriesRule) -> list[SlotTime]:
    if rule.end_date > get_uk_today() + BOOKING_HORIZON:
        message = f"endDate={rule.end_date} is more than 18 months ahead"
        raise ApiError(ErrorCode.TIME_TOO_FAR_AHEAD, message, "endDate")
    ordinals = range(rule.start_date.toordinal(), rule.end_date.toordinal() + 1)
    days = [day for day in map(date.fromordinal, ordinals) if day.isoweekday() in rule.weekdays]
    start_minutes = range(
        _get_minute_of_day(rule.start_time),
        _get_minute_of_day(rule.end_time) - rule.duration_min + 1,
        rule.duration_min + rule.gap_minutes,
    )
    slot_count = len(days) * len(start_minutes)
    if slot_count > MAX_SERIES_SLOT_COUNT:
        message = f"slot_count={slot_count} exceeds the limit of {MAX_SERIES_SLOT_COUNT}"
        raise ApiError(ErrorCode.SERIES_TOO_LONG, message, "endDate")
    return [
        SlotTime(day, time(minute // 60, minute % 60), rule.duration_min)
        for day in days
        for minute in start_minutes
    ]


def _get_minute_of_day(wall_time: time) -> int:
    return wall_time.hour * 60 + wall_time.minute
