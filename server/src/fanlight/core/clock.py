from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

UK_TIME_ZONE = ZoneInfo("Europe/London")


def get_now() -> datetime:
    return datetime.now(UTC)


def convert_to_uk_time(instant: datetime) -> datetime:
    return instant.astimezone(UK_TIME_ZONE)


def get_uk_today() -> date:
    return convert_to_uk_time(get_now()).date()


def combine_uk_time(day: date, wall_time: time = time.min) -> datetime:
    """Return the UTC instant. A time that occurs twice resolves to its first occurrence."""
    return datetime.combine(day, wall_time, UK_TIME_ZONE).astimezone(UTC)


def is_existing_uk_time(day: date, wall_time: time) -> bool:
    """Return False for the hour that is skipped when the clocks go forward."""
    return convert_to_uk_time(combine_uk_time(day, wall_time)).time() == wall_time


def format_uk_time(instant: datetime) -> str:
    local = convert_to_uk_time(instant)
    return f"{local:%a} {local.day} {local:%b, %H:%M}"
