from datetime import timedelta

import pytest

from tests.support.factories import BookingFactory, DocumentFactory
from tests.support.files import PDF_CONTENT, build_image, count_media_files
from tests.support.requests import upload_document
from tests.support.responses import get_error, list_values

TWENTY_MEGABYTES = 20 * 1024 * 1024


def test_encrypted_pdf_is_served_byte_for_byte(sign_in, client, owner, home):
    content = b"%PDF-1.7\n" + bytes(range(256)) + b"\ntrailer << /Encrypt 2 0 R >>\n%%EOF"

    url = upload_document(sign_in(owner), home, content).json["url"]

    assert client.get(url).data == content


def test_non_latin_title_is_kept(sign_in, owner, home):
    response = upload_document(sign_in(owner), home, file_name="契約書.pdf", title="契約書")

    assert response.json["title"] == "契約書"


@pytest.mark.parametrize(
    ("title", "expected_name"), [("契約書", "document.pdf"), ('Title "plan"', "Title_plan.pdf")]
)
def test_download_name_is_ascii(sign_in, client, owner, home, title, expected_name):
    url = upload_document(sign_in(owner), home, title=title).json["url"]

    assert client.get(url).headers["Content-Disposition"] == f"inline; filename={expected_name}"


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (build_image(), (422, "document_type_unsupported")),
        (PDF_CONTENT[:20], (422, "document_corrupt")),
        (PDF_CONTENT.ljust(TWENTY_MEGABYTES + 1), (413, "document_too_large")),
    ],
    ids=["jpeg", "truncated", "one_byte_over"],
)
def test_bad_file_is_refused_and_not_stored(
    sign_in, owner, home, settings, content, expected_error
):
    assert get_error(upload_document(sign_in(owner), home, content)) == expected_error
    assert count_media_files(settings) == 0


def test_file_of_exactly_the_limit_is_accepted(sign_in, owner, home):
    assert (
        upload_document(sign_in(owner), home, PDF_CONTENT.ljust(TWENTY_MEGABYTES)).status_code
        == 201
    )


def test_twenty_first_document_is_refused(sign_in, owner, home):
    DocumentFactory.create_batch(20, home=home)

    assert get_error(upload_document(sign_in(owner), home)) == (409, "document_limit")


def test_document_is_private_by_default(sign_in, owner, home):
    assert upload_document(sign_in(owner), home).json["visibleTo"] == "owner_only"


def test_viewer_sees_only_shared_documents(sign_in, buyer, home):
    DocumentFactory(home=home, title="Shared", visible_to="viewers")
    DocumentFactory(home=home, title="Private")
    BookingFactory(home=home, buyer=buyer)

    assert list_values(sign_in(buyer).get(f"/homes/{home.id}/documents"), "title") == ["Shared"]


def test_buyer_without_a_viewing_cannot_open_a_shared_document(sign_in, buyer):
    document = DocumentFactory(visible_to="viewers")

    assert get_error(sign_in(buyer).get(f"/documents/{document.id}")) == (404, "not_found")


def test_document_url_lasts_five_minutes(sign_in, client, owner, home, clock):
    url = upload_document(sign_in(owner), home).json["url"]

    clock.shift(timedelta(minutes=5, seconds=1))

    assert get_error(client.get(url)) == (403, "media_url_invalid")


def test_deleting_a_document_deletes_its_file(sign_in, owner, home, settings):
    client = sign_in(owner)

    client.delete(f"/documents/{upload_document(client, home).json['id']}")

    assert count_media_files(settings) == 0
