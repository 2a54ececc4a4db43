import json

import pytest

from fanlight.core.passwords import hash_password
from tests.support.factories import (
    BlockFactory,
    BookingFactory,
    MarkFactory,
    OfferFactory,
    SlotFactory,
    UserFactory,
)
from tests.support.requests import set_status
from tests.support.responses import get_error


@pytest.fixture
def run_moderation_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(
        args=["moderation", *map(str, arguments)]
    )


@pytest.mark.parametrize("is_buyer_the_blocker", [True, False])
@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/homes/{0.home_id}/threads", {}),
        ("/homes/{0.home_id}/offers", {"amount": 250_000_00}),
        ("/slots/{0.id}/book", {}),
    ],
)
def test_block_stops_contact_in_either_direction(
    sign_in, owner, buyer, home, is_buyer_the_blocker, path, body
):
    blocker, blocked = (buyer, owner) if is_buyer_the_blocker else (owner, buyer)
    sign_in(blocker).put(f"/me/blocks/{blocked.id}")

    assert get_error(sign_in(buyer).post(path.format(SlotFactory(home=home)), json=body)) == (
        403,
        "blocked",
    )


def test_block_stops_interest(sign_in, owner, subscriber, off_market_home):
    BlockFactory(blocker=owner, blocked_user=subscriber)

    assert get_error(sign_in(subscriber).put(f"/homes/{off_market_home.id}/interest")) == (
        403,
        "blocked",
    )


@pytest.mark.parametrize(
    ("row_factory", "resource", "expected_status"),
    [(BookingFactory, "slots", "cancelled"), (OfferFactory, "offers", "rejected")],
)
def test_block_closes_open_activity(
    sign_in, owner, buyer, home, row_factory, resource, expected_status
):
    client, row = sign_in(owner), row_factory(home=home, buyer=buyer)

    client.put(f"/me/blocks/{buyer.id}")

    assert client.get(f"/{resource}/{row.id}").json["status"] == expected_status


def test_unblocking_restores_contact(sign_in, owner, buyer, home):
    BlockFactory(blocker=owner, blocked_user=buyer)

    sign_in(owner).delete(f"/me/blocks/{buyer.id}")

    assert sign_in(buyer).post(f"/homes/{home.id}/threads").status_code == 200


@pytest.fixture
def report(sign_in, buyer, home, run_moderation_command):
    sign_in(buyer).post(
        "/reports", json={"targetType": "home", "targetId": home.id, "reason": "scam"}
    )
    return json.loads(run_moderation_command("list-reports").output)


def test_report_shows_the_operator_its_content(report):
    assert (report["reason"], report["content"][0]["address_line"]) == ("scam", "14 Alder Road")


def test_resolved_report_leaves_the_list(report, run_moderation_command):
    run_moderation_command("resolve-report", report["id"], "No action")

    assert run_moderation_command("list-reports").output == ""


def test_taken_down_listing_is_hidden(sign_in, buyer, home, run_moderation_command):
    run_moderation_command("take-down-home", home.id)

    assert sign_in(buyer).get(f"/homes/{home.id}").status_code == 404


def test_taken_down_listing_cannot_be_relisted(sign_in, owner, home, run_moderation_command):
    run_moderation_command("take-down-home", home.id)

    assert get_error(set_status(sign_in(owner), home, "on_market")) == (403, "listing_taken_down")


def test_suspension_revokes_tokens(sign_in, buyer, run_moderation_command):
    client = sign_in(buyer)

    run_moderation_command("suspend-user", buyer.id)

    assert client.get("/me").status_code == 401


def test_suspended_account_cannot_sign_in(client, run_moderation_command):
    user = UserFactory(password_hash=hash_password("correct horse"))
    run_moderation_command("suspend-user", user.id)

    response = client.post(
        "/auth/password", json={"email": user.email, "password": "correct horse"}
    )

    assert get_error(response) == (403, "account_suspended")


def test_operator_removes_a_mark(sign_in, owner, run_moderation_command):
    mark = MarkFactory()

    run_moderation_command("remove-mark", mark.id)

    assert sign_in(owner).get(f"/users/{mark.buyer_id}").json["pullOutMarks"] == []
