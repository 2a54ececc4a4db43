from urllib.parse import urlencode

import pytest

from tests.support.factories import HomeFactory, SlotFactory, get_next_week_time
from tests.support.responses import get_error, list_values


def list_all_values(client, path, key):
    values, query = [], {"limit": 1}
    while True:
        response = client.get(f"{path}&{urlencode(query)}")
        values += list_values(response, key)
        if response.json["nextCursor"] is None:
            return values
        query["cursor"] = response.json["nextCursor"]


@pytest.mark.parametrize(
    ("stored_town", "typed_town"),
    [
        ("King's Lynn", "king’s lynn"),
        ("King's Lynn", "KINGS LYNN"),
        ("Newcastle upon Tyne", "Newcastle-upon-Tyne"),
        ("Ynys Môn", " ynys  mon "),
        ("Brighton and Hove", "Brighton & Hove"),
    ],
)
def test_town_matches_as_people_type_it(sign_in, buyer, home, stored_town, typed_town):
    HomeFactory(town=stored_town)

    response = sign_in(buyer).get("/homes", query_string={"town": typed_town})

    assert list_values(response, "town") == [stored_town]


@pytest.mark.parametrize(
    ("query", "fields"),
    [
        ("status=under_offer", {"status": "under_offer"}),
        ("minPrice=42500001", {"asking_price": 425_000_01}),
        ("maxPrice=42499999", {"asking_price": 424_999_99}),
        ("minBedrooms=4", {"bedrooms": 4}),
        ("types=flat&types=semi", {"type": "flat"}),
        ("town=ba11", {"postcode": "BA11 2AH"}),
        ("town=BA11+9ZZ", {"postcode": "BA11 2AH"}),
        ("tenure=leasehold", {"tenure": "leasehold"}),
        ("hasParking=true", {"parking": "driveway"}),
        ("hasOutdoorSpace=true", {"outdoor_space": "balcony"}),
        ("isChainFree=true", {"is_chain_free": True}),
    ],
)
def test_filter_selects_the_matching_home(sign_in, buyer, home, query, fields):
    match = HomeFactory(**fields)

    assert list_values(sign_in(buyer).get(f"/homes?{query}"), "id") == [str(match.id)]


@pytest.mark.parametrize(
    ("sort", "expected_prices"),
    [
        ("price_asc", [200_000_00, 200_000_00, 100_000_000_00, None, None]),
        ("price_desc", [100_000_000_00, 200_000_00, 200_000_00, None, None]),
    ],
)
def test_price_sort_pages_unpriced_homes_last(sign_in, subscriber, sort, expected_prices):
    for price in (None, 200_000_00, 100_000_000_00, None, 200_000_00):
        HomeFactory(status="off_market", asking_price=price)

    assert (
        list_all_values(sign_in(subscriber), f"/homes?sort={sort}", "askingPrice")
        == expected_prices
    )


def test_new_listing_does_not_shift_the_next_page(sign_in, buyer):
    for bedrooms in (1, 2, 3, 4):
        HomeFactory(bedrooms=bedrooms)
    client = sign_in(buyer)
    cursor = client.get("/homes?limit=2").json["nextCursor"]
    HomeFactory(bedrooms=5)

    assert list_values(client.get(f"/homes?limit=2&cursor={cursor}"), "bedrooms") == [2, 1]


@pytest.mark.parametrize(
    "query",
    [
        "limit=101",
        "cursor=malformed",
        "maxPrice=10000000001",
        "minPrice=2&maxPrice=1",
        "status=draft",
    ],
)
def test_invalid_query_is_refused(sign_in, buyer, query):
    assert get_error(sign_in(buyer).get(f"/homes?{query}")) == (422, "validation_failed")


def test_counts_report_the_locked_homes_in_a_search(sign_in, buyer, home, off_market_home):
    HomeFactory(status="off_market", town="Frome")

    counts = sign_in(buyer).get("/home-counts?town=Bath").json

    assert (counts["totalCount"], counts["lockedCount"]) == (2, 1)


def test_suggestions_list_each_town_and_postcode_once(sign_in, buyer):
    HomeFactory.create_batch(2, town="Bath", postcode="BA2 3QP")
    HomeFactory(town="Banbury", postcode="OX16 1AA")
    HomeFactory(town="Barnet", postcode="EN5 1AA", status="draft")

    assert sign_in(buyer).get("/locations?query=ba").json["items"] == ["Banbury", "Bath", "BA2"]


def test_card_shows_the_next_open_slot(sign_in, buyer, home):
    SlotFactory(home=home, starts_at=get_next_week_time("14:00"))
    SlotFactory(home=home, starts_at=get_next_week_time("11:00"))

    [starts_at] = list_values(sign_in(buyer).get("/homes"), "nextSlotStartsAt")

    assert starts_at[11:16] == "11:00"
