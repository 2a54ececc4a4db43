import pytest

from tests.support.factories import SaleFactory
from tests.support.responses import get_error


@pytest.fixture
def sale(owner, buyer):
    return SaleFactory(home__owner=owner, buyer=buyer)


def test_completed_step_is_shared_with_the_other_side(sign_in, owner, buyer, sale):
    sign_in(buyer).patch(f"/sales/{sale.id}/steps", json={"step": "survey", "isComplete": True})

    steps = sign_in(owner).get(f"/sales/{sale.id}").json["steps"]

    assert [step["step"] for step in steps if step["completedAt"]] == ["survey"]


def test_each_side_sets_its_own_conveyancer(sign_in, buyer, sale):
    updated = (
        sign_in(buyer).put(f"/sales/{sale.id}/conveyancer", json={"conveyancer": "Quay Law"}).json
    )

    assert (updated["buyerConveyancer"], updated["sellerConveyancer"]) == ("Quay Law", "")


def test_ending_a_sale_returns_the_home_to_the_market(sign_in, buyer, sale):
    assert (
        sign_in(buyer).post(f"/homes/{sale.home_id}/sale/cancel").json["home"]["status"]
        == "on_market"
    )


def test_buyer_who_ends_a_sale_is_recorded_as_pulling_out(sign_in, buyer, sale):
    response = sign_in(buyer).post(
        f"/homes/{sale.home_id}/sale/cancel", json={"pulledOutRole": "seller"}
    )

    assert response.json["pulledOutRole"] == "buyer"


def test_seller_must_say_who_pulled_out(sign_in, owner, sale):
    assert list(sign_in(owner).post(f"/homes/{sale.home_id}/sale/cancel").json["fields"]) == [
        "pulledOutRole"
    ]


def test_third_account_cannot_end_a_sale(sign_in, subscriber, sale):
    assert get_error(sign_in(subscriber).post(f"/homes/{sale.home_id}/sale/cancel")) == (
        404,
        "not_found",
    )
