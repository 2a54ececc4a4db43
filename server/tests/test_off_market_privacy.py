import base64
import json
from io import BytesIO

import pytest
from PIL import Image

from dev.openapi import OPENAPI_PATH
from fanlight.tasks import jobs
from tests.support.factories import (
    CompletedViewingFactory,
    FavouriteFactory,
    HomeFactory,
    InterestFactory,
    InviteFactory,
    SaleFactory,
    SlotFactory,
)
from tests.support.files import build_image
from tests.support.requests import set_status, upload_document, upload_photo
from tests.support.responses import list_values

GET_PATHS = [
    path for path, item in json.loads(OPENAPI_PATH.read_text())["paths"].items() if "get" in item
]
PRIVATE_VALUES = (
    "Hidden Lane",
    "Hidden Quarter",
    "ZZ9",
    "hidden staircase",
    "Hidden update",
    "43210900",
    "432,109",
    "/media/",
)


@pytest.fixture
def path_parameters(sign_in, owner, buyer):
    """Connect a non-subscriber to a home in every possible way, then take the home off market."""
    home = HomeFactory(
        owner=owner,
        address_line="1 Hidden Lane",
        area_name="Hidden Quarter",
        postcode="ZZ9 9ZZ",
        description="Has a hidden staircase",
        asking_price=432_109_00,
    )
    seller_client, buyer_client = sign_in(owner), sign_in(buyer)
    photo = upload_photo(seller_client, home).json
    document = upload_document(seller_client, home, visibleTo="viewers").json
    InterestFactory(home=home, buyer=buyer)
    FavouriteFactory(home=home, user=buyer)
    InviteFactory(home=home, agent=buyer)
    viewing = CompletedViewingFactory(home=home, buyer=buyer)
    sale = SaleFactory(home=home, buyer=buyer, status="fallen_through")
    buyer_client.post(f"/slots/{SlotFactory(home=home).id}/book")
    thread = buyer_client.post(f"/homes/{home.id}/threads").json
    seller_client.post(f"/homes/{home.id}/updates", json={"body": "Hidden update"})
    set_status(seller_client, home, "off_market")
    buyer_client.post(f"/slots/{viewing.id}/feedback", json={"rating": 4, "priceView": "fair"})
    return {
        "homeId": home.id,
        "userId": owner.id,
        "slotId": viewing.id,
        "offerId": sale.offer_id,
        "saleId": sale.id,
        "threadId": thread["id"],
        "documentId": document["id"],
        "fileHandle": photo["fileHandle"],
        "variant": "full.jpg",
    }


def find_private_values(text):
    return [value for value in PRIVATE_VALUES if value in text]


def test_owner_reads_every_private_value(sign_in, owner, path_parameters):
    response = sign_in(owner).get("/homes/{homeId}".format(**path_parameters))

    assert set(PRIVATE_VALUES) - set(find_private_values(response.text)) == {"432,109"}


@pytest.mark.parametrize("path", GET_PATHS)
def test_get_route_leaks_nothing(sign_in, buyer, path_parameters, path):
    response = sign_in(buyer).get(path.format(**path_parameters), query_string={"period": "past"})

    assert response.status_code in (200, 403, 404)
    assert find_private_values(response.text) == []


def test_emails_leak_nothing(sign_in, buyer, path_parameters, run_job, mail_store):
    sign_in(buyer).post("/me/data-export")

    run_job(jobs.deliver_emails)

    parts = [part for message in mail_store.list_messages(buyer.email) for part in message.walk()]
    text = b"".join(part.get_payload(decode=True) or b"" for part in parts).decode()
    assert "page_views" in text
    assert find_private_values(text) == []


def test_locked_card_holds_only_its_listed_fields(sign_in, buyer, off_market_home):
    assert sign_in(buyer).get("/homes").json["items"] == [
        {
            "cardType": "locked",
            "id": str(off_market_home.id),
            "status": "off_market",
            "town": "Bath",
            "type": "terraced",
            "bedrooms": 3,
            "priceBand": {"min": 400_000_00, "max": 500_000_00},
            "blurredCover": None,
        }
    ]


def test_locked_cover_is_24_pixels_wide(sign_in, owner, buyer, off_market_home):
    upload_photo(sign_in(owner), off_market_home, build_image(size=(1200, 800)))

    [data_uri] = list_values(sign_in(buyer).get("/homes"), "blurredCover")

    assert Image.open(BytesIO(base64.b64decode(data_uri.partition(",")[2]))).size == (24, 16)


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ("minPrice=49999999", 3),
        ("maxPrice=40000000", 3),
        ("minPrice=44000000&maxPrice=44000001", 3),
        ("minPrice=50000000", 0),
        ("maxPrice=39999999", 0),
    ],
)
def test_price_filter_cannot_separate_homes_in_one_band(sign_in, buyer, query, expected_count):
    for price in (400_000_00, 450_000_00, 499_999_99):
        HomeFactory(status="off_market", asking_price=price)

    assert len(sign_in(buyer).get(f"/homes?{query}").json["items"]) == expected_count


@pytest.mark.parametrize(
    "query",
    [
        "sort=price_asc",
        "sort=price_desc",
        "town=BA2",
        "tenure=freehold",
        "hasParking=true",
        "hasOutdoorSpace=true",
        "isChainFree=true",
    ],
)
def test_query_on_a_hidden_field_omits_locked_homes(sign_in, buyer, query):
    HomeFactory(
        status="off_market",
        tenure="freehold",
        parking="garage",
        outdoor_space="garden",
        is_chain_free=True,
    )
    client = sign_in(buyer)

    assert client.get(f"/homes?{query}").json["items"] == []
    assert client.get(f"/home-counts?{query}").json["totalCount"] == 0
