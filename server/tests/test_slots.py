from datetime import UTC, datetime

import pytest

from tests.support.factories import (
    BookingFactory,
    SlotFactory,
    get_next_week_time,
    get_time_from_now,
)
from tests.support.requests import build_slot_body
from tests.support.responses import get_error, list_values


def post_series(client, home, start_date, end_date, **fields):
    body = {
        "startDate": start_date,
        "endDate": end_date,
        "weekdays": [1, 2, 3, 4, 5, 6, 7],
        "startTime": "10:00",
        "endTime": "10:30",
        "durationMin": 30,
        "gapMinutes": 0,
    }
    return client.post(f"/homes/{home.id}/slot-series", json=body | fields)


@pytest.fixture
def client_in_2030(sign_in, owner, clock):
    clock.move_to(datetime(2030, 1, 1, tzinfo=UTC))
    return sign_in(owner)


@pytest.mark.parametrize(
    ("start_time", "expected_status"),
    [("09:30", 201), ("09:31", 409), ("10:29", 409), ("10:30", 201)],
)
def test_slots_are_half_open_intervals(sign_in, owner, home, start_time, expected_status):
    SlotFactory(home=home, starts_at=get_next_week_time("10:00"))

    response = sign_in(owner).post(f"/homes/{home.id}/slots", json=build_slot_body(start_time))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"days_ahead": -1}, "time_in_past"),
        ({"days_ahead": 560}, "time_too_far_ahead"),
        ({"duration_min": 14}, "validation_failed"),
        ({"duration_min": 121}, "validation_failed"),
    ],
)
def test_invalid_slot_is_refused(sign_in, owner, home, fields, expected_code):
    response = sign_in(owner).post(f"/homes/{home.id}/slots", json=build_slot_body(**fields))

    assert get_error(response) == (422, expected_code)


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_starts"),
    [
        (
            "2030-03-30",
            "2030-04-06",
            ["2030-03-30T10:00:00.000+00:00", "2030-04-06T10:00:00.000+01:00"],
        ),
        (
            "2030-10-26",
            "2030-11-02",
            ["2030-10-26T10:00:00.000+01:00", "2030-11-02T10:00:00.000+00:00"],
        ),
    ],
)
def test_series_keeps_wall_time_across_a_clock_change(
    client_in_2030, home, start_date, end_date, expected_starts
):
    post_series(client_in_2030, home, start_date, end_date, weekdays=[6])

    assert list_values(client_in_2030.get(f"/homes/{home.id}/slots"), "startsAt") == expected_starts


def test_series_reports_a_nonexistent_time(client_in_2030, home):
    response = post_series(
        client_in_2030, home, "2030-03-31", "2030-03-31", startTime="01:00", endTime="01:30"
    )

    assert response.json["skippedSlots"] == [
        {"date": "2030-03-31", "startTime": "01:00", "reason": "time_nonexistent"}
    ]


def test_series_reports_an_overlap(client_in_2030, home):
    post_series(client_in_2030, home, "2030-02-02", "2030-02-02")

    response = post_series(client_in_2030, home, "2030-02-01", "2030-02-03")

    assert response.json["skippedSlots"] == [
        {"date": "2030-02-02", "startTime": "10:00", "reason": "slot_overlap"}
    ]


def test_dry_run_stores_nothing(client_in_2030, home):
    response = post_series(client_in_2030, home, "2030-02-01", "2030-02-03", dryRun=True)

    assert len(response.json["createdSlots"]) == 3
    assert client_in_2030.get(f"/homes/{home.id}/slots").json["items"] == []


@pytest.mark.parametrize(
    ("end_date", "expected_status"), [("2030-02-25", 200), ("2030-02-26", 422)]
)
def test_series_has_at_most_500_slots(client_in_2030, home, end_date, expected_status):
    assert (
        post_series(client_in_2030, home, "2030-02-01", end_date, endTime="20:00").status_code
        == expected_status
    )


def test_buyer_sees_open_future_slots_and_their_own_booking(sign_in, buyer, home):
    SlotFactory(home=home, starts_at=get_time_from_now(days=-1))
    SlotFactory(home=home, starts_at=get_next_week_time("10:00"))
    BookingFactory(home=home, starts_at=get_next_week_time("11:00"))
    BookingFactory(home=home, starts_at=get_next_week_time("12:00"), buyer=buyer)

    assert list_values(sign_in(buyer).get(f"/homes/{home.id}/slots"), "startTime") == [
        "10:00",
        "12:00",
    ]


def test_removing_a_day_keeps_its_bookings(sign_in, owner, home):
    SlotFactory(home=home, starts_at=get_next_week_time("10:00"))
    BookingFactory(home=home, starts_at=get_next_week_time("11:00"))
    client = sign_in(owner)

    client.delete(f"/homes/{home.id}/slots?date={build_slot_body()['date']}")

    assert list_values(client.get(f"/homes/{home.id}/slots"), "status") == ["booked"]


def test_booked_slot_cannot_be_removed(sign_in, owner, home):
    assert get_error(sign_in(owner).delete(f"/slots/{BookingFactory(home=home).id}")) == (
        409,
        "slot_taken",
    )


def test_schedule_selects_the_nearest_day_with_slots(client_in_2030, home):
    post_series(client_in_2030, home, "2030-02-01", "2030-02-28", weekdays=[6])

    response = client_in_2030.get(f"/homes/{home.id}/schedule?date=2030-02-14")

    assert response.json["selectedDate"] == "2030-02-16"


def test_seller_schedule_flags_clashes_between_homes(sign_in, owner):
    for start_time in ("10:00", "10:15", "10:45"):
        BookingFactory(home__owner=owner, starts_at=get_next_week_time(start_time))

    assert list_values(sign_in(owner).get("/me/schedule"), "hasClash") == [True, True, False]
