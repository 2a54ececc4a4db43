import pytest

from tests.support.factories import BookingFactory, HomeFactory, SaleFactory
from tests.support.files import count_media_files
from tests.support.requests import set_status, upload_photo
from tests.support.responses import get_error

HOME_FIELDS = {
    "addressLine": "14 Alder Road",
    "town": "Bath",
    "postcode": "BA2 3QP",
    "type": "terraced",
    "bedrooms": 3,
    "bathrooms": 1,
}


def test_new_home_is_a_draft(sign_in, owner):
    assert sign_in(owner).post("/homes", json=HOME_FIELDS).json["status"] == "draft"


@pytest.mark.parametrize(
    ("typed_postcode", "expected_postcode"),
    [("w1u1bw", "W1U 1BW"), ("W1A 0AX", "W1A 0AX"), ("B1  1AY", "B1 1AY"), ("b11ay", "B1 1AY")],
)
def test_postcode_is_normalised(sign_in, owner, typed_postcode, expected_postcode):
    response = sign_in(owner).post("/homes", json=HOME_FIELDS | {"postcode": typed_postcode})

    assert response.json["postcode"] == expected_postcode


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("postcode", "BA2"),
        ("town", "!!!"),
        ("addressLine", "   "),
        ("bedrooms", 21),
        ("bedrooms", 2.5),
        ("askingPrice", 999_99),
        ("description", "x" * 4001),
        ("description", "a\0b"),
        ("keyFeatures", ["Garden"] * 11),
        ("keyFeatures", [""]),
        ("status", "on_market"),
    ],
)
def test_invalid_field_is_named_in_the_error(sign_in, owner, field, value):
    response = sign_in(owner).post("/homes", json=HOME_FIELDS | {field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_update_keeps_the_fields_that_it_omits(sign_in, owner):
    home = HomeFactory(owner=owner, description="Sunny", key_features=["Garden"])

    updated = sign_in(owner).patch(f"/homes/{home.id}", json={"bedrooms": 4}).json

    assert (updated["bedrooms"], updated["description"], updated["keyFeatures"]) == (
        4,
        "Sunny",
        ["Garden"],
    )


def test_on_market_home_cannot_lose_its_price(sign_in, owner, home):
    response = sign_in(owner).patch(f"/homes/{home.id}", json={"askingPrice": None})

    assert get_error(response) == (422, "asking_price_required")


def test_price_history_omits_off_market_prices(sign_in, owner, off_market_home):
    client, path = sign_in(owner), f"/homes/{off_market_home.id}"
    client.patch(path, json={"askingPrice": 500_000_00})
    set_status(client, off_market_home, "on_market", askingPrice=450_000_00)

    history = client.patch(path, json={"askingPrice": 440_000_00}).json["priceHistory"]

    assert [change["askingPrice"] for change in history] == [440_000_00, 450_000_00]


def test_deleting_a_draft_deletes_its_files(sign_in, owner, settings):
    client, draft = sign_in(owner), HomeFactory(owner=owner, status="draft")
    upload_photo(client, draft)

    client.delete(f"/homes/{draft.id}")

    assert count_media_files(settings) == 0


def test_listed_home_cannot_be_deleted(sign_in, owner, home):
    assert get_error(sign_in(owner).delete(f"/homes/{home.id}")) == (409, "home_status_conflict")


def test_buyer_sees_only_the_outward_postcode(sign_in, buyer, home):
    listing = sign_in(buyer).get(f"/homes/{home.id}").json

    assert (listing["addressLine"], listing["postcode"], listing["outwardPostcode"]) == (
        None,
        None,
        "BA2",
    )


@pytest.mark.parametrize(
    ("slot_status", "expected_address"),
    [("booked", "14 Alder Road"), ("completed", "14 Alder Road"), ("cancelled", None)],
)
def test_viewing_reveals_the_address(sign_in, buyer, home, slot_status, expected_address):
    BookingFactory(home=home, buyer=buyer, status=slot_status)

    assert sign_in(buyer).get(f"/homes/{home.id}").json["addressLine"] == expected_address


def test_accepted_offer_reveals_the_address(sign_in):
    sale = SaleFactory()

    assert sign_in(sale.buyer).get(f"/homes/{sale.home_id}").json["addressLine"] == "14 Alder Road"


def test_checklist_reports_the_completed_topics(sign_in, owner):
    home = HomeFactory(owner=owner, epc_rating="C", key_features=["Garden", "Loft", "Garage"])

    checklist = sign_in(owner).get(f"/homes/{home.id}").json["checklist"]

    assert [item["topic"] for item in checklist if item["isComplete"]] == ["epc", "key_features"]
