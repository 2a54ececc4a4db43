from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

import time_machine
from hypothesis import given, seed, settings, strategies

from fanlight.policies.slot_series import SeriesRule, plan_series

CLOCK_CHANGE_EVES = [date(2030, 3, 30), date(2030, 10, 26)]
property_settings = settings(max_examples=200, deadline=None, database=None)


@strategies.composite
def build_rules(draw):
    start_date = draw(
        strategies.sampled_from(CLOCK_CHANGE_EVES)
        | strategies.dates(date(2030, 1, 2), date(2031, 1, 1))
    )
    start_minute = draw(strategies.integers(0, 1438))
    return SeriesRule(
        start_date=start_date,
        end_date=start_date + timedelta(days=draw(strategies.integers(0, 4))),
        weekdays=draw(strategies.sets(strategies.integers(1, 7), min_size=1)),
        start_time=time(*divmod(start_minute, 60)),
        end_time=time(*divmod(draw(strategies.integers(start_minute + 1, 1439)), 60)),
        duration_min=draw(strategies.integers(15, 120)),
        gap_minutes=draw(strategies.integers(0, 60)),
    )


def plan_slots(rule):
    with time_machine.travel(datetime(2030, 1, 1, tzinfo=UTC)):
        return plan_series(rule, existing_slots=[])[0]


@seed(1)
@property_settings
@given(build_rules())
def test_slots_never_overlap(rule):
    assert all(first.ends_at <= second.starts_at for first, second in pairwise(plan_slots(rule)))


@seed(2)
@property_settings
@given(build_rules())
def test_slots_start_inside_the_rule_in_uk_time(rule):
    for slot in plan_slots(rule):
        local_start = slot.starts_at.astimezone(ZoneInfo("Europe/London"))
        assert local_start.isoweekday() in rule.weekdays
        assert rule.start_date <= local_start.date() <= rule.end_date
        assert rule.start_time <= local_start.time() < rule.end_time
