import pytest

from tests.support.factories import (
    HomeFactory,
    InterestFactory,
    InviteFactory,
    SlotFactory,
    UserFactory,
)
from tests.support.responses import get_error, list_values


def open_thread(client, home, **body):
    return client.post(f"/homes/{home.id}/threads", json=body)


def test_buyer_and_seller_open_the_same_thread(sign_in, owner, buyer, home):
    InterestFactory(home=home, buyer=buyer)

    thread = open_thread(sign_in(owner), home, buyerId=buyer.id).json

    assert open_thread(sign_in(buyer), home).json["id"] == thread["id"]


def test_owner_and_agent_share_a_thread(sign_in, owner):
    home = HomeFactory(owner=owner, agent=UserFactory())

    assert (
        open_thread(sign_in(owner), home).json["id"]
        == open_thread(sign_in(home.agent), home).json["id"]
    )


@pytest.mark.parametrize(
    ("status", "expected_status"), [("off_market", 403), ("withdrawn", 404), ("sold", 409)]
)
def test_thread_requires_a_readable_listed_home(sign_in, buyer, status, expected_status):
    assert open_thread(sign_in(buyer), HomeFactory(status=status)).status_code == expected_status


def test_seller_cannot_message_an_unrelated_account(sign_in, owner, buyer, home):
    assert get_error(open_thread(sign_in(owner), home, buyerId=buyer.id)) == (404, "not_found")


def test_empty_thread_is_absent_from_the_other_inbox(sign_in, owner, buyer, home):
    open_thread(sign_in(buyer), home)

    assert sign_in(owner).get("/threads").json["items"] == []


def test_history_is_hidden_from_a_third_account(sign_in, buyer, subscriber, home):
    thread = open_thread(sign_in(buyer), home).json

    assert get_error(sign_in(subscriber).get(f"/threads/{thread['id']}/messages")) == (
        404,
        "not_found",
    )


def test_viewings_and_offers_appear_as_cards(sign_in, buyer, home):
    client = sign_in(buyer)
    client.post(f"/slots/{SlotFactory(home=home).id}/book")
    client.post(f"/homes/{home.id}/offers", json={"amount": 250_000_00})

    response = client.get(f"/threads/{open_thread(client, home).json['id']}/messages")

    assert list_values(response, "body") == ["Offer made", "Viewing booked"]


def test_new_agent_joins_existing_threads(sign_in, buyer, home):
    sign_in(buyer).post(f"/homes/{home.id}/offers", json={"amount": 250_000_00})
    invite = InviteFactory(home=home)
    client = sign_in(invite.agent)

    client.post(f"/agent-invites/{invite.id}/accept")

    assert list_values(client.get("/threads?filter=selling"), "homeId") == [str(home.id)]
