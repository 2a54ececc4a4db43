from functools import partial

import pytest

from tests.support.concurrency import run_concurrently, sort_status_codes
from tests.support.factories import BookingFactory, SlotFactory, UserFactory, get_next_week_time
from tests.support.requests import set_status
from tests.support.responses import list_values

repeat_race = pytest.mark.parametrize("attempt_index", range(8))


def test_fifty_buyers_racing_for_one_slot_give_one_booking(sign_in):
    path = f"/slots/{SlotFactory().id}/book"

    responses = run_concurrently(
        *(partial(sign_in(user).post, path) for user in UserFactory.create_batch(50))
    )

    assert sort_status_codes(responses) == [200] + [409] * 49


@repeat_race
def test_racing_changes_keep_the_booking_of_the_refused_buyer(sign_in, owner, home, attempt_index):
    bookings = [
        BookingFactory(home=home, starts_at=get_next_week_time(time)) for time in ("10:00", "11:00")
    ]
    path = f"/slots/{SlotFactory(home=home, starts_at=get_next_week_time('15:00')).id}/book"

    responses = run_concurrently(
        *(
            partial(sign_in(slot.buyer).post, path, json={"replacesSlotId": slot.id})
            for slot in bookings
        )
    )

    outcomes = {
        response.status_code: sign_in(owner).get(f"/slots/{booking.id}").json["status"]
        for response, booking in zip(responses, bookings, strict=True)
    }
    assert outcomes == {200: "cancelled", 409: "booked"}


@repeat_race
def test_booking_racing_a_withdrawal_leaves_no_booking(sign_in, owner, buyer, home, attempt_index):
    slot, seller_client = SlotFactory(home=home), sign_in(owner)

    run_concurrently(
        partial(sign_in(buyer).post, f"/slots/{slot.id}/book"),
        partial(set_status, seller_client, home, "withdrawn"),
    )

    assert list_values(seller_client.get(f"/homes/{home.id}/slots"), "status") == ["cancelled"]


@repeat_race
def test_one_buyer_cannot_book_two_overlapping_slots(sign_in, buyer, attempt_index):
    slots = [SlotFactory(starts_at=get_next_week_time(time)) for time in ("10:00", "10:15")]

    responses = run_concurrently(
        *(partial(sign_in(buyer).post, f"/slots/{slot.id}/book") for slot in slots)
    )

    assert sort_status_codes(responses) == [200, 409]
