from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    BookingFactory,
    HomeFactory,
    InterestFactory,
    OfferFactory,
    SaleFactory,
)
from tests.support.requests import set_status
from tests.support.responses import get_error, list_notification_bodies, list_values

STATUSES = {"draft", "off_market", "on_market", "under_offer", "sold", "withdrawn"}


@pytest.mark.parametrize(
    ("status", "expected_targets"),
    [
        ("draft", {"off_market", "on_market"}),
        ("off_market", {"on_market", "withdrawn"}),
        ("on_market", {"off_market", "under_offer", "sold", "withdrawn"}),
        ("under_offer", {"on_market", "sold", "withdrawn"}),
        ("withdrawn", {"off_market", "on_market"}),
        ("sold", set()),
    ],
)
def test_only_listed_transitions_succeed(sign_in, owner, status, expected_targets):
    client = sign_in(owner)

    targets = {
        target
        for target in STATUSES - {status}
        if set_status(client, HomeFactory(owner=owner, status=status), target).status_code == 200
    }

    assert targets == expected_targets


def test_on_market_requires_an_asking_price(sign_in, owner):
    home = HomeFactory(owner=owner, status="off_market", asking_price=None)

    assert get_error(set_status(sign_in(owner), home, "on_market")) == (
        422,
        "asking_price_required",
    )


def test_interests_carry_over_to_the_market(sign_in, owner, buyer, off_market_home):
    InterestFactory(home=off_market_home, buyer=buyer)
    client = sign_in(owner)

    set_status(client, off_market_home, "on_market")

    assert list_values(client.get(f"/homes/{off_market_home.id}/interests"), "buyerId") == [
        str(buyer.id)
    ]


def test_interested_buyer_without_a_subscription_is_notified(
    sign_in, owner, buyer, off_market_home
):
    InterestFactory(home=off_market_home, buyer=buyer)

    set_status(sign_in(owner), off_market_home, "on_market")

    assert list_notification_bodies(sign_in(buyer)) == ["A home you follow is now for sale."]


def test_duplicate_requests_notify_once(sign_in, owner, buyer, off_market_home):
    InterestFactory(home=off_market_home, buyer=buyer)

    run_concurrently(
        *(partial(set_status, sign_in(owner), off_market_home, "on_market") for _ in range(4))
    )

    assert list_notification_bodies(sign_in(buyer)) == ["A home you follow is now for sale."]


def test_interested_buyer_hears_that_a_home_is_back_on_the_market(sign_in, owner, buyer):
    home = HomeFactory(owner=owner, status="under_offer")
    InterestFactory(home=home, buyer=buyer)

    set_status(sign_in(owner), home, "on_market")

    assert list_notification_bodies(sign_in(buyer)) == ["A home you follow is back on the market."]


@pytest.mark.parametrize(
    ("status", "expected_slot_status"),
    [
        ("under_offer", "booked"),
        ("off_market", "cancelled"),
        ("withdrawn", "cancelled"),
        ("sold", "cancelled"),
    ],
)
def test_status_change_decides_future_bookings(sign_in, owner, home, status, expected_slot_status):
    client, booking = sign_in(owner), BookingFactory(home=home)

    set_status(client, home, status)

    assert client.get(f"/slots/{booking.id}").json["status"] == expected_slot_status


@pytest.mark.parametrize("status", ["under_offer", "off_market", "withdrawn", "sold"])
def test_leaving_the_market_rejects_pending_offers(sign_in, owner, home, status):
    client, offer = sign_in(owner), OfferFactory(home=home)

    set_status(client, home, status)

    assert client.get(f"/offers/{offer.id}").json["status"] == "rejected"


@pytest.mark.parametrize(
    ("status", "expected_sale_status"),
    [("sold", "completed"), ("on_market", "fallen_through"), ("withdrawn", "fallen_through")],
)
def test_leaving_under_offer_closes_the_sale(sign_in, owner, status, expected_sale_status):
    client, sale = sign_in(owner), SaleFactory(home__owner=owner)

    set_status(client, sale.home, status)

    assert client.get(f"/sales/{sale.id}").json["status"] == expected_sale_status


def test_first_move_to_the_market_moves_a_home_to_the_top(sign_in, owner, off_market_home):
    HomeFactory(town="Frome")
    client = sign_in(owner)

    set_status(client, off_market_home, "on_market")

    assert list_values(client.get("/homes"), "town") == ["Bath", "Frome"]


def test_relisting_keeps_a_home_in_its_position(sign_in, owner, home):
    HomeFactory(town="Frome")
    client = sign_in(owner)

    set_status(client, home, "withdrawn")
    set_status(client, home, "on_market")

    assert list_values(client.get("/homes"), "town") == ["Frome", "Bath"]
