import pytest

from tests.support.factories import MarkFactory, OfferFactory, SaleFactory
from tests.support.responses import get_error


def post_mark(client, row):
    return client.post(
        f"/homes/{row.home_id}/pull-out-marks", json={"buyerId": row.buyer_id, "note": "Left"}
    )


def list_marks(client, user_id):
    return client.get(f"/users/{user_id}").json["pullOutMarks"]


def test_mark_returns_the_home_to_the_market(sign_in, owner):
    client, sale = sign_in(owner), SaleFactory(home__owner=owner)

    post_mark(client, sale)

    assert client.get(f"/homes/{sale.home_id}").json["status"] == "on_market"


def test_mark_requires_an_accepted_offer(sign_in, owner, home):
    assert get_error(post_mark(sign_in(owner), OfferFactory(home=home))) == (
        409,
        "mark_not_allowed",
    )


@pytest.mark.parametrize(
    "fields", [{"status": "completed"}, {"status": "fallen_through", "pulled_out_role": "seller"}]
)
def test_buyer_who_did_not_pull_out_cannot_be_marked(sign_in, owner, home, fields):
    assert get_error(post_mark(sign_in(owner), SaleFactory(home=home, **fields))) == (
        409,
        "mark_not_allowed",
    )


def test_home_allows_one_mark_per_buyer(sign_in, owner):
    client, sale = sign_in(owner), SaleFactory(home__owner=owner)
    post_mark(client, sale)

    assert get_error(post_mark(client, sale)) == (409, "mark_exists")


def test_marking_an_earlier_buyer_keeps_the_later_sale(sign_in, owner):
    client, earlier_sale = sign_in(owner), SaleFactory(home__owner=owner, status="fallen_through")
    later_sale = SaleFactory(home=earlier_sale.home)

    assert post_mark(client, earlier_sale).status_code == 201
    assert client.get(f"/sales/{later_sale.id}").json["status"] == "in_progress"


def test_note_is_hidden_from_other_accounts(sign_in, buyer):
    mark = MarkFactory(note="Left before exchange")

    assert [item["note"] for item in list_marks(sign_in(buyer), mark.buyer_id)] == [None]


def test_seller_retracts_a_mark(sign_in, owner, home):
    client, mark = sign_in(owner), MarkFactory(home=home)

    client.delete(f"/pull-out-marks/{mark.id}")

    assert list_marks(client, mark.buyer_id) == []


def test_buyer_cannot_retract_a_mark(sign_in, buyer):
    assert get_error(sign_in(buyer).delete(f"/pull-out-marks/{MarkFactory(buyer=buyer).id}")) == (
        404,
        "not_found",
    )


def test_dispute_shows_on_the_profile(sign_in, owner, buyer):
    sign_in(buyer).post(
        f"/pull-out-marks/{MarkFactory(buyer=buyer).id}/dispute", json={"details": "Bad survey"}
    )

    assert [mark["isDisputed"] for mark in list_marks(sign_in(owner), buyer.id)] == [True]


def test_dispute_opens_a_report(app, sign_in, buyer):
    sign_in(buyer).post(
        f"/pull-out-marks/{MarkFactory(buyer=buyer).id}/dispute", json={"details": "Bad survey"}
    )

    assert "Bad survey" in app.test_cli_runner().invoke(args=["moderation", "list-reports"]).output
