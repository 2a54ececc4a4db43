import json

import pytest

from fanlight.core.database import Base
from fanlight.tasks import jobs
from tests.support.factories import (
    BookingFactory,
    HomeFactory,
    InviteFactory,
    OfferFactory,
    SaleFactory,
    SlotFactory,
    session,
)
from tests.support.files import count_media_files
from tests.support.requests import upload_document, upload_photo
from tests.support.responses import list_notification_types


def dump_database():
    return str([session.execute(table.select()).all() for table in Base.metadata.sorted_tables])


def test_export_emails_the_account_data(sign_in, owner, home, run_job, mail_store):
    sign_in(owner).post("/me/data-export")

    run_job(jobs.deliver_emails)

    [message] = mail_store.list_messages(owner.email)
    export = json.loads(next(message.iter_attachments()).get_content())
    assert (export["users"][0]["display_name"], export["homes"][0]["address_line"]) == (
        "Priya Nair",
        "14 Alder Road",
    )


def test_deletion_revokes_the_token(sign_in, buyer):
    client = sign_in(buyer)

    client.delete("/me")

    assert client.get("/me").status_code == 401


@pytest.mark.parametrize(
    ("deleted_party", "row_factory", "resource", "expected_status"),
    [
        ("buyer", BookingFactory, "slots", "cancelled"),
        ("buyer", OfferFactory, "offers", "withdrawn"),
        ("buyer", SaleFactory, "sales", "fallen_through"),
        ("owner", BookingFactory, "slots", "cancelled"),
        ("owner", OfferFactory, "offers", "rejected"),
        ("owner", SaleFactory, "sales", "fallen_through"),
    ],
)
def test_deletion_closes_open_activity(
    sign_in, owner, buyer, deleted_party, row_factory, resource, expected_status
):
    row = row_factory(home__owner=owner, buyer=buyer)
    deleted, remaining = (buyer, owner) if deleted_party == "buyer" else (owner, buyer)

    sign_in(deleted).delete("/me")

    assert sign_in(remaining).get(f"/{resource}/{row.id}").json["status"] == expected_status


def test_deletion_notifies_the_affected_buyer(sign_in, owner, buyer, home):
    BookingFactory(home=home, buyer=buyer)

    sign_in(owner).delete("/me")

    assert list_notification_types(sign_in(buyer)) == ["viewing_cancelled"]


def test_deleted_agent_stops_representing_homes(sign_in, owner, buyer):
    invite = InviteFactory(home__owner=owner, home__agent=buyer, agent=buyer, status="accepted")

    sign_in(buyer).delete("/me")

    assert sign_in(owner).get(f"/homes/{invite.home_id}").json["agent"] is None


@pytest.mark.parametrize("status", ["draft", "on_market"])
def test_deletion_removes_files(sign_in, owner, settings, status):
    client, home = sign_in(owner), HomeFactory(owner=owner, status=status)
    upload_photo(client, home)
    upload_document(client, home)

    client.delete("/me")

    assert count_media_files(settings) == 0


def test_deletion_removes_personal_data_from_every_table(sign_in, buyer, home):
    HomeFactory(owner=buyer, status="sold", address_line="9 Private Way", postcode="ZZ9 9ZZ")
    client = sign_in(buyer)
    client.post(f"/slots/{SlotFactory(home=home).id}/book")
    client.post(
        f"/homes/{home.id}/offers", json={"amount": 250_000_00, "note": "Call 07700 900123"}
    )

    client.delete("/me")

    personal_values = ["Tom Hale", buyer.email, "9 Private Way", "ZZ9", "07700 900123"]
    database_text = dump_database()
    assert [value for value in personal_values if value in database_text] == []
