from datetime import timedelta

from fanlight.tasks import jobs
from tests.support.factories import (
    BookingFactory,
    SlotFactory,
    ViewingRequestFactory,
    get_next_week_time,
)
from tests.support.requests import build_slot_body
from tests.support.responses import get_error, list_notification_types, list_values


def test_new_request_replaces_the_earlier_one(sign_in, buyer, home):
    client = sign_in(buyer)

    for start_time in ("10:00", "18:00"):
        client.post(f"/homes/{home.id}/viewing-requests", json=build_slot_body(start_time))

    assert list_values(client.get("/me/viewing-requests"), "startTime") == ["18:00"]


def test_acceptance_replaces_overlapping_open_slots(sign_in, owner, home):
    for start_time in ("10:00", "10:30", "11:00"):
        SlotFactory(home=home, starts_at=get_next_week_time(start_time))
    client, request = (
        sign_in(owner),
        ViewingRequestFactory(home=home, starts_at=get_next_week_time("10:15")),
    )

    client.post(f"/viewing-requests/{request.id}/accept")

    assert list_values(client.get(f"/homes/{home.id}/slots"), "startTime") == ["10:15", "11:00"]


def test_acceptance_moves_the_existing_booking(sign_in, owner, buyer, home):
    BookingFactory(home=home, buyer=buyer, starts_at=get_next_week_time("10:00"))
    request = ViewingRequestFactory(home=home, buyer=buyer, starts_at=get_next_week_time("10:15"))

    sign_in(owner).post(f"/viewing-requests/{request.id}/accept")

    assert list_values(sign_in(buyer).get("/me/viewings"), "startTime") == ["10:15"]


def test_acceptance_is_refused_over_another_booking(sign_in, owner, home):
    BookingFactory(home=home)
    request = ViewingRequestFactory(home=home)

    assert get_error(sign_in(owner).post(f"/viewing-requests/{request.id}/accept")) == (
        409,
        "slot_overlap",
    )


def test_buyer_cannot_accept_their_own_request(sign_in):
    request = ViewingRequestFactory()

    assert get_error(sign_in(request.buyer).post(f"/viewing-requests/{request.id}/accept")) == (
        403,
        "forbidden",
    )


def test_declining_notifies_the_buyer(sign_in, owner, home):
    request = ViewingRequestFactory(home=home)

    sign_in(owner).post(f"/viewing-requests/{request.id}/decline")

    assert list_notification_types(sign_in(request.buyer)) == ["viewing_request_closed"]


def test_request_expires_without_a_job(sign_in, owner, home, clock):
    request = ViewingRequestFactory(home=home)
    clock.shift(timedelta(hours=49))

    assert get_error(sign_in(owner).post(f"/viewing-requests/{request.id}/accept")) == (
        409,
        "viewing_request_closed",
    )


def test_job_announces_an_expiry_once(sign_in, clock, run_job):
    request = ViewingRequestFactory()
    clock.shift(timedelta(hours=49))

    run_job(jobs.record_expiries)
    run_job(jobs.record_expiries)

    assert list_notification_types(sign_in(request.buyer)) == ["viewing_request_closed"]
