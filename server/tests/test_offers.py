import pytest

from tests.support.factories import HomeFactory, OfferFactory, UserFactory
from tests.support.responses import get_error, list_notification_bodies, list_values


def post_offer(client, home, amount=250_000_00):
    return client.post(f"/homes/{home.id}/offers", json={"amount": amount})


@pytest.mark.parametrize("amount", [1_000_00, 100_000_000_00])
def test_amount_at_a_limit_is_stored_exactly(sign_in, buyer, home, amount):
    client = sign_in(buyer)

    post_offer(client, home, amount)

    assert list_values(client.get("/me/offers"), "amount") == [amount]


@pytest.mark.parametrize("amount", [999_99, 100_000_000_01, 250_000_00.5, "25000000"])
def test_invalid_amount_is_refused(sign_in, buyer, home, amount):
    assert get_error(post_offer(sign_in(buyer), home, amount)) == (422, "validation_failed")


@pytest.mark.parametrize("status", ["off_market", "under_offer", "sold"])
def test_offer_requires_an_on_market_home(sign_in, subscriber, status):
    assert get_error(post_offer(sign_in(subscriber), HomeFactory(status=status))) == (
        409,
        "home_not_on_market",
    )


def test_seller_cannot_make_an_offer(sign_in, owner, home):
    assert get_error(post_offer(sign_in(owner), home)) == (403, "own_home")


@pytest.mark.parametrize(
    ("status", "expected_status"), [("pending", 409), ("rejected", 201), ("withdrawn", 201)]
)
def test_buyer_has_one_open_chain_per_home(sign_in, buyer, home, status, expected_status):
    OfferFactory(home=home, buyer=buyer, status=status)

    assert post_offer(sign_in(buyer), home).status_code == expected_status


def test_offer_carries_the_buying_position(sign_in, home):
    offer = post_offer(
        sign_in(UserFactory(funding="cash", chain_position="nothing_to_sell")), home
    ).json

    assert (offer["funding"], offer["chainPosition"]) == ("cash", "nothing_to_sell")


def test_offer_notifies_the_seller(sign_in, owner, buyer, home):
    post_offer(sign_in(buyer), home)

    assert list_notification_bodies(sign_in(owner)) == ["Tom Hale offered £250,000."]


def test_counter_extends_the_chain_from_the_other_side(sign_in, owner, home):
    client, offer = sign_in(owner), OfferFactory(home=home)

    client.post(f"/offers/{offer.id}/counter", json={"amount": 265_000_00})

    chain = client.get(f"/offers/{offer.id}/chain").json["offers"]
    assert [(entry["fromRole"], entry["status"]) for entry in chain] == [
        ("buyer", "countered"),
        ("seller", "pending"),
    ]


@pytest.mark.parametrize(
    ("party", "expected_actions"),
    [("buyer", ["counter", "accept", "reject"]), ("owner", ["withdraw"]), ("agent", ["withdraw"])],
)
def test_owner_and_agent_are_one_side(sign_in, party, expected_actions):
    users = {name: UserFactory() for name in ("buyer", "owner", "agent")}
    offer = OfferFactory(
        from_role="seller",
        buyer=users["buyer"],
        home__owner=users["owner"],
        home__agent=users["agent"],
    )

    assert (
        sign_in(users[party]).get(f"/offers/{offer.id}").json["allowedActions"] == expected_actions
    )


@pytest.mark.parametrize("action", ["accept", "reject"])
def test_creator_cannot_answer_their_own_offer(sign_in, action):
    offer = OfferFactory()

    assert get_error(sign_in(offer.buyer).post(f"/offers/{offer.id}/{action}")) == (
        403,
        "not_your_turn",
    )


def test_offer_is_hidden_from_a_third_account(sign_in, buyer):
    assert get_error(sign_in(buyer).get(f"/offers/{OfferFactory().id}")) == (404, "not_found")


def test_stale_offer_is_refused(sign_in, owner, home):
    offer = OfferFactory(home=home, status="withdrawn")

    assert get_error(sign_in(owner).post(f"/offers/{offer.id}/accept")) == (
        409,
        "offer_not_pending",
    )


def test_acceptance_puts_the_home_under_offer(sign_in, owner, home):
    response = sign_in(owner).post(f"/offers/{OfferFactory(home=home).id}/accept")

    assert response.json["home"]["status"] == "under_offer"


def test_acceptance_rejects_the_other_pending_offers(sign_in, owner, home):
    client, (accepted, other) = sign_in(owner), OfferFactory.create_batch(2, home=home)

    client.post(f"/offers/{accepted.id}/accept")

    assert client.get(f"/offers/{other.id}").json["status"] == "rejected"


def test_second_page_continues_after_the_pending_offers(sign_in, buyer):
    OfferFactory(buyer=buyer)
    OfferFactory(buyer=buyer, status="rejected")
    client = sign_in(buyer)
    cursor = client.get("/me/offers?limit=1").json["nextCursor"]

    assert list_values(client.get(f"/me/offers?cursor={cursor}"), "status") == ["rejected"]
