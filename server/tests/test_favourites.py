import pytest

from tests.support.factories import FavouriteFactory, InterestFactory
from tests.support.requests import build_slot_body, set_status
from tests.support.responses import list_notification_bodies, list_notification_types, list_values


def test_saving_twice_lists_the_home_once(sign_in, buyer, home):
    client = sign_in(buyer)

    client.put(f"/homes/{home.id}/favourite")
    client.put(f"/homes/{home.id}/favourite")

    assert list_values(client.get("/me/favourites"), "id") == [str(home.id)]


def test_withdrawn_favourite_shows_only_its_id(sign_in, buyer):
    favourite = FavouriteFactory(user=buyer, home__status="withdrawn")

    assert sign_in(buyer).get("/me/favourites").json["items"] == [
        {"cardType": "unlisted", "id": str(favourite.home_id)}
    ]


@pytest.mark.parametrize(
    ("price", "expected_types"), [(400_000_00, ["price_reduced"]), (450_000_00, [])]
)
def test_only_a_price_reduction_notifies(sign_in, owner, buyer, home, price, expected_types):
    FavouriteFactory(home=home, user=buyer)

    sign_in(owner).patch(f"/homes/{home.id}", json={"askingPrice": price})

    assert list_notification_types(sign_in(buyer)) == expected_types


def test_off_market_reduction_is_hidden_from_a_non_subscriber(
    sign_in, owner, buyer, off_market_home
):
    FavouriteFactory(home=off_market_home, user=buyer)

    sign_in(owner).patch(f"/homes/{off_market_home.id}", json={"askingPrice": 400_000_00})

    assert list_notification_types(sign_in(buyer)) == []


def test_status_change_notifies(sign_in, owner, buyer, home):
    FavouriteFactory(home=home, user=buyer)

    set_status(sign_in(owner), home, "under_offer")

    assert list_notification_bodies(sign_in(buyer)) == ["A home you saved is now under offer."]


def test_interested_buyer_with_a_favourite_is_notified_once(sign_in, owner, buyer, off_market_home):
    FavouriteFactory(home=off_market_home, user=buyer)
    InterestFactory(home=off_market_home, buyer=buyer)

    set_status(sign_in(owner), off_market_home, "on_market")

    assert list_notification_types(sign_in(buyer)) == ["home_for_sale"]


def test_only_the_first_open_slot_notifies(sign_in, owner, buyer, home):
    FavouriteFactory(home=home, user=buyer)

    for start_time in ("10:00", "11:00"):
        sign_in(owner).post(f"/homes/{home.id}/slots", json=build_slot_body(start_time))

    assert list_notification_types(sign_in(buyer)) == ["slots_added"]
