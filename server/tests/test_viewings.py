from datetime import timedelta

import pytest

from tests.support.factories import (
    BookingFactory,
    CompletedViewingFactory,
    InterestFactory,
    SlotFactory,
    get_next_week_time,
    get_time_from_now,
)
from tests.support.requests import set_status
from tests.support.responses import get_error, list_notification_bodies, list_values


def test_booked_slot_is_refused_as_taken(sign_in, buyer):
    assert get_error(sign_in(buyer).post(f"/slots/{BookingFactory().id}/book")) == (
        409,
        "slot_taken",
    )


def test_repeated_request_returns_the_booking(sign_in, buyer):
    client, slot = sign_in(buyer), SlotFactory()
    client.post(f"/slots/{slot.id}/book")

    assert client.post(f"/slots/{slot.id}/book").json["bookedBy"] == str(buyer.id)


@pytest.mark.parametrize("status", ["off_market", "under_offer"])
def test_booking_requires_an_on_market_home(sign_in, subscriber, status):
    slot = SlotFactory(home__status=status)

    assert get_error(sign_in(subscriber).post(f"/slots/{slot.id}/book")) == (
        409,
        "home_not_on_market",
    )


def test_seller_cannot_book_their_own_home(sign_in, owner, home):
    assert get_error(sign_in(owner).post(f"/slots/{SlotFactory(home=home).id}/book")) == (
        403,
        "own_home",
    )


def test_booking_respects_the_minimum_notice(sign_in, buyer):
    slot = SlotFactory(home__min_notice_hours=24, starts_at=get_time_from_now(hours=23))

    assert get_error(sign_in(buyer).post(f"/slots/{slot.id}/book")) == (409, "notice_too_short")


def test_buyer_holds_one_upcoming_viewing_per_home(sign_in, buyer, home):
    BookingFactory(home=home, buyer=buyer)
    slot = SlotFactory(home=home, starts_at=get_next_week_time("15:00"))

    assert get_error(sign_in(buyer).post(f"/slots/{slot.id}/book")) == (409, "booking_exists")


def test_daily_limit_counts_cancelled_bookings(sign_in, buyer, home):
    BookingFactory.create_batch(
        20, home=home, buyer=buyer, status="cancelled", booked_at=get_time_from_now(hours=-1)
    )

    assert get_error(sign_in(buyer).post(f"/slots/{SlotFactory().id}/book")) == (
        429,
        "booking_limit",
    )


def test_changing_the_time_reopens_the_old_one(sign_in, buyer, home):
    client, booking = sign_in(buyer), BookingFactory(home=home, buyer=buyer)
    slot = SlotFactory(home=home, starts_at=get_next_week_time("15:00"))

    client.post(f"/slots/{slot.id}/book", json={"replacesSlotId": booking.id})

    assert list_values(client.get(f"/homes/{home.id}/slots"), "status") == ["open", "booked"]


def test_slot_that_clashes_with_another_viewing_is_marked(sign_in, buyer, home):
    BookingFactory(buyer=buyer, starts_at=get_next_week_time("10:15"))
    SlotFactory(home=home, starts_at=get_next_week_time("10:00"))

    [slot] = sign_in(buyer).get(f"/homes/{home.id}/slots").json["items"]

    assert (slot["hasClash"], slot["allowedActions"]) == (True, [])


@pytest.mark.parametrize(("minutes_ahead", "expected_status"), [(121, 200), (119, 409)])
def test_buyer_cancels_until_two_hours_before(sign_in, minutes_ahead, expected_status):
    booking = BookingFactory(starts_at=get_time_from_now(minutes=minutes_ahead))

    assert sign_in(booking.buyer).post(f"/slots/{booking.id}/cancel").status_code == expected_status


def test_time_cannot_change_inside_two_hours(sign_in, buyer, home):
    booking = BookingFactory(home=home, buyer=buyer, starts_at=get_time_from_now(hours=1))

    response = sign_in(buyer).post(
        f"/slots/{SlotFactory(home=home).id}/book", json={"replacesSlotId": booking.id}
    )

    assert get_error(response) == (409, "cancellation_closed")


def test_time_that_a_buyer_cancels_can_be_booked_by_another(sign_in, buyer, home):
    booking, client = BookingFactory(home=home), sign_in(buyer)
    sign_in(booking.buyer).post(f"/slots/{booking.id}/cancel")
    [slot_id] = list_values(client.get(f"/homes/{home.id}/slots"), "id")

    assert client.post(f"/slots/{slot_id}/book").json["startTime"] == "10:00"


def test_time_that_a_seller_cancels_is_not_reopened(sign_in, owner, home):
    client = sign_in(owner)

    client.post(f"/slots/{BookingFactory(home=home).id}/cancel", json={"reason": "Unwell"})

    assert list_values(client.get(f"/homes/{home.id}/slots"), "status") == ["cancelled"]


def test_seller_must_give_a_reason(sign_in, owner, home):
    response = sign_in(owner).post(f"/slots/{BookingFactory(home=home).id}/cancel")

    assert list(response.json["fields"]) == ["reason"]


def test_buyer_is_told_the_reason(sign_in, owner, buyer, home):
    booking = BookingFactory(home=home, buyer=buyer)

    sign_in(owner).post(f"/slots/{booking.id}/cancel", json={"reason": "Unwell"})

    assert list_notification_bodies(sign_in(buyer))[0].endswith("has been cancelled. “Unwell”")


def test_booking_reads_as_completed_without_a_job(sign_in):
    viewing = CompletedViewingFactory(status="booked")

    assert sign_in(viewing.buyer).get(f"/slots/{viewing.id}").json["status"] == "completed"


def test_note_is_private_to_the_buyer(sign_in, owner, buyer, home):
    path = f"/slots/{BookingFactory(home=home, buyer=buyer).id}"

    sign_in(buyer).put(f"{path}/note", json={"note": "Check the damp"})

    assert sign_in(buyer).get(path).json["buyerNote"] == "Check the damp"
    assert sign_in(owner).get(path).json["buyerNote"] is None


@pytest.mark.parametrize(
    ("is_interested", "elapsed_hours", "expected_status"),
    [(True, 0, 200), (False, 47, 403), (False, 49, 200)],
)
def test_early_viewings_admit_only_interested_buyers_for_48_hours(
    sign_in, owner, buyer, off_market_home, clock, is_interested, elapsed_hours, expected_status
):
    slot = SlotFactory(home=off_market_home)
    InterestFactory.create_batch(int(is_interested), home=off_market_home, buyer=buyer)
    set_status(sign_in(owner), off_market_home, "on_market", hasEarlyViewings=True)
    clock.shift(timedelta(hours=elapsed_hours))

    assert sign_in(buyer).post(f"/slots/{slot.id}/book").status_code == expected_status
