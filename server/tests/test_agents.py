from functools import partial

import pytest

from tests.support import factories
from tests.support.factories import HomeFactory, InviteFactory, OfferFactory, UserFactory
from tests.support.requests import build_slot_body, upload_document, upload_photo
from tests.support.responses import get_error

SLOT = build_slot_body("15:00")
SERIES = {
    "startDate": SLOT["date"],
    "endDate": SLOT["date"],
    "weekdays": [1],
    "startTime": "15:00",
    "endTime": "16:00",
    "durationMin": 30,
    "gapMinutes": 0,
}
# Method, path, body, and the factory of the row that the path names.
SELLER_ROUTES = [
    ("PATCH", "/homes/{home_id}", {"askingPrice": 400_000_00}, None),
    ("PUT", "/homes/{home_id}/status", {"status": "withdrawn"}, None),
    ("GET", "/homes/{home_id}/dashboard", None, None),
    ("GET", "/homes/{home_id}/interests", None, None),
    ("GET", "/homes/{home_id}/interest-summary", None, None),
    ("GET", "/homes/{home_id}/feedback", None, None),
    ("GET", "/homes/{home_id}/agent-invites", None, None),
    ("POST", "/homes/{home_id}/updates", {"body": "News"}, None),
    ("POST", "/homes/{home_id}/slots", SLOT, None),
    ("POST", "/homes/{home_id}/slot-series", SERIES, None),
    ("DELETE", "/homes/{home_id}/slots?date=2030-01-01", None, None),
    ("POST", "/homes/{home_id}/photos", upload_photo, None),
    ("POST", "/homes/{home_id}/documents", upload_document, None),
    ("POST", "/homes/{home_id}/threads", "buyerId", factories.InterestFactory),
    ("PATCH", "/photos/{row.id}", {"caption": "Hall"}, factories.PhotoFactory),
    ("PUT", "/photos/{row.id}/position", {"position": 0}, factories.PhotoFactory),
    ("DELETE", "/photos/{row.id}", None, factories.PhotoFactory),
    ("GET", "/documents/{row.id}", None, factories.DocumentFactory),
    ("PATCH", "/documents/{row.id}", {"title": "Deeds"}, factories.DocumentFactory),
    ("DELETE", "/documents/{row.id}", None, factories.DocumentFactory),
    ("DELETE", "/slots/{row.id}", None, factories.SlotFactory),
    ("GET", "/slots/{row.id}", None, factories.BookingFactory),
    ("POST", "/slots/{row.id}/cancel", {"reason": "Unwell"}, factories.BookingFactory),
    ("POST", "/viewing-requests/{row.id}/accept", None, factories.ViewingRequestFactory),
    ("POST", "/viewing-requests/{row.id}/decline", None, factories.ViewingRequestFactory),
    ("GET", "/offers/{row.id}", None, OfferFactory),
    ("GET", "/offers/{row.id}/chain", None, OfferFactory),
    ("POST", "/offers/{row.id}/counter", {"amount": 300_000_00}, OfferFactory),
    ("POST", "/offers/{row.id}/accept", None, OfferFactory),
    ("POST", "/offers/{row.id}/reject", None, OfferFactory),
    ("POST", "/offers/{row.id}/withdraw", None, partial(OfferFactory, from_role="seller")),
    ("GET", "/sales/{row.id}", None, factories.SaleFactory),
    (
        "PATCH",
        "/sales/{row.id}/steps",
        {"step": "survey", "isComplete": True},
        factories.SaleFactory,
    ),
    ("PUT", "/sales/{row.id}/conveyancer", {"conveyancer": "Quay Law"}, factories.SaleFactory),
    ("POST", "/homes/{home_id}/sale/cancel", {"pulledOutRole": "seller"}, factories.SaleFactory),
    ("POST", "/homes/{home_id}/pull-out-marks", "buyerId", factories.SaleFactory),
    ("DELETE", "/pull-out-marks/{row.id}", None, factories.MarkFactory),
]


@pytest.fixture
def agent():
    return UserFactory(is_agent=True, email="agent@example.com")


def call_seller_route(client, home, route):
    method, path, body, row_factory = route
    row = row_factory(home=home) if row_factory else None
    if callable(body):
        return body(client, home)
    request_body = {"buyerId": row.buyer_id} if body == "buyerId" else body
    return client.open(path.format(home_id=home.id, row=row), method=method, json=request_body)


def post_invite(client, home, email="agent@example.com"):
    return client.post(f"/homes/{home.id}/agent-invites", json={"email": email})


@pytest.mark.parametrize("route", SELLER_ROUTES, ids=lambda route: f"{route[0]} {route[1]}")
@pytest.mark.parametrize(
    ("invite_actions", "expected_statuses"),
    [([], {403, 404}), (["accept"], {200, 201, 204}), (["accept", "revoke"], {403, 404})],
    ids=["invited", "accepted", "revoked"],
)
def test_agent_has_seller_rights_only_while_accepted(
    sign_in, owner, agent, route, invite_actions, expected_statuses
):
    home = HomeFactory(
        owner=owner, status="under_offer" if route[3] is factories.SaleFactory else "on_market"
    )
    invite = InviteFactory(home=home, agent=agent)
    for action in invite_actions:
        sign_in(agent if action == "accept" else owner).post(f"/agent-invites/{invite.id}/{action}")

    assert call_seller_route(sign_in(agent), home, route).status_code in expected_statuses


def test_unknown_email_gets_the_same_error_as_a_non_agent(sign_in, owner, buyer, home):
    client = sign_in(owner)

    responses = [post_invite(client, home, email) for email in ("unknown@example.com", buyer.email)]

    assert [response.status_code for response in responses] == [422, 422]
    assert responses[0].json == responses[1].json


def test_home_has_one_open_invite(sign_in, owner, agent, home):
    InviteFactory(home=home)

    assert get_error(post_invite(sign_in(owner), home)) == (409, "agent_already_invited")


def test_agent_cannot_invite_another_agent(sign_in, agent):
    assert get_error(post_invite(sign_in(agent), HomeFactory(agent=agent))) == (403, "forbidden")


def test_owner_cannot_accept_for_the_agent(sign_in, owner, home):
    assert get_error(
        sign_in(owner).post(f"/agent-invites/{InviteFactory(home=home).id}/accept")
    ) == (403, "forbidden")


def test_account_with_an_open_offer_cannot_become_the_agent(sign_in, agent, home):
    invite = InviteFactory(home=home, agent=agent)
    OfferFactory(home=home, buyer=agent)

    assert get_error(sign_in(agent).post(f"/agent-invites/{invite.id}/accept")) == (
        409,
        "agent_has_offer",
    )


def test_resigning_removes_the_agent_from_the_listing(sign_in, agent):
    client, invite = (
        sign_in(agent),
        InviteFactory(agent=agent, home__agent=agent, status="accepted"),
    )

    client.post(f"/agent-invites/{invite.id}/resign")

    assert client.get(f"/homes/{invite.home_id}").json["agent"] is None


def test_invites_are_rate_limited(sign_in, owner, home):
    client = sign_in(owner)
    for _ in range(50):
        post_invite(client, home)

    assert get_error(post_invite(client, home)) == (429, "rate_limited")
