from datetime import timedelta

import pytest

from tests.support.factories import HomeFactory, OfferFactory, PhotoFactory, ViewingRequestFactory
from tests.support.responses import list_values


def list_recent_view_counts(client, home):
    return [
        day["count"] for day in client.get(f"/homes/{home.id}/dashboard").json["dailyViews"][-2:]
    ]


def test_account_counts_as_one_view_a_day(sign_in, owner, buyer, home, clock):
    client = sign_in(buyer)
    client.get(f"/homes/{home.id}")
    client.get(f"/homes/{home.id}")
    clock.shift(timedelta(days=1))
    client.get(f"/homes/{home.id}")

    assert list_recent_view_counts(sign_in(owner), home) == [1, 1]


def test_seller_does_not_count_as_a_view(sign_in, owner, home):
    client = sign_in(owner)
    client.get(f"/homes/{home.id}")

    assert list_recent_view_counts(client, home) == [0, 0]


def test_homes_are_ordered_by_their_next_task(sign_in, owner):
    OfferFactory(home__owner=owner)
    PhotoFactory(home__owner=owner, home__status="off_market")
    HomeFactory(owner=owner, status="draft")
    ViewingRequestFactory(home__owner=owner)
    PhotoFactory(home__owner=owner)

    tasks = list_values(sign_in(owner).get("/me/homes"), "nextTask")

    assert tasks == ["answer_offer", "answer_viewing_request", "finish_draft", "add_slots", None]


@pytest.mark.parametrize("query", ["query=st+marys", "query=FROME", "query=ba11", "status=draft"])
def test_list_is_filtered(sign_in, owner, home, query):
    HomeFactory(
        owner=owner,
        address_line="1 St Mary’s Row",
        town="Frome",
        postcode="BA11 2AH",
        status="draft",
    )

    assert list_values(sign_in(owner).get(f"/me/homes?{query}"), "town") == ["Frome"]
