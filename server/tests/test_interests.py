from datetime import timedelta

import pytest

from tests.support.factories import InterestFactory, get_time_from_now
from tests.support.responses import get_error, list_notification_types, list_values


def post_update(client, home):
    return client.post(f"/homes/{home.id}/updates", json={"body": "The roof is finished."})


def test_registering_twice_creates_one_interest(sign_in, owner, subscriber, off_market_home):
    client = sign_in(subscriber)

    client.put(f"/homes/{off_market_home.id}/interest", json={"note": "We can wait."})
    client.put(f"/homes/{off_market_home.id}/interest")

    assert list_values(sign_in(owner).get(f"/homes/{off_market_home.id}/interests"), "note") == [
        "We can wait."
    ]


def test_interest_requires_a_subscription(sign_in, buyer, off_market_home):
    assert get_error(sign_in(buyer).put(f"/homes/{off_market_home.id}/interest")) == (
        403,
        "subscription_required",
    )


def test_interest_requires_an_off_market_home(sign_in, subscriber, home):
    assert get_error(sign_in(subscriber).put(f"/homes/{home.id}/interest")) == (
        409,
        "home_not_off_market",
    )


def test_seller_cannot_register_interest(sign_in, owner, off_market_home):
    assert get_error(sign_in(owner).put(f"/homes/{off_market_home.id}/interest")) == (
        403,
        "own_home",
    )


def test_lapsed_subscriber_can_withdraw_interest(sign_in, buyer, off_market_home):
    InterestFactory(home=off_market_home, buyer=buyer)
    client = sign_in(buyer)

    client.delete(f"/homes/{off_market_home.id}/interest")

    assert client.get("/me/interests").json["items"] == []


@pytest.mark.parametrize(
    ("buyer_filter", "expected_notes"), [("ready_to_buy", ["cash"]), ("no_pull_outs", ["chain"])]
)
def test_interested_buyers_are_filtered(sign_in, owner, home, buyer_filter, expected_notes):
    InterestFactory(home=home, note="cash", buyer__funding="cash", buyer__pull_out_count=1)
    InterestFactory(
        home=home, note="chain", buyer__funding="cash", buyer__chain_position="home_to_sell"
    )

    response = sign_in(owner).get(f"/homes/{home.id}/interests?filter={buyer_filter}")

    assert list_values(response, "note") == expected_notes


def test_growth_is_a_running_total(sign_in, owner, home):
    InterestFactory.create_batch(2, home=home, created_at=get_time_from_now(days=-40))
    InterestFactory(home=home)

    growth = sign_in(owner).get(f"/homes/{home.id}/interest-summary").json["growth"]

    assert [point["count"] for point in growth] == [2, 3]


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 429), (25, 201)])
def test_owner_posts_one_update_a_day(sign_in, owner, home, clock, elapsed_hours, expected_status):
    client = sign_in(owner)
    post_update(client, home)
    clock.shift(timedelta(hours=elapsed_hours))

    assert post_update(client, home).status_code == expected_status


def test_update_reaches_only_buyers_who_may_read_the_home(
    sign_in, owner, buyer, subscriber, off_market_home
):
    InterestFactory(home=off_market_home, buyer=buyer)
    InterestFactory(home=off_market_home, buyer=subscriber)

    post_update(sign_in(owner), off_market_home)

    assert list_notification_types(sign_in(subscriber)) == ["owner_update"]
    assert list_notification_types(sign_in(buyer)) == []
