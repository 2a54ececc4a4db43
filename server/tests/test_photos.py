import errno
from datetime import UTC, datetime, timedelta
from functools import partial
from tempfile import SpooledTemporaryFile

import pytest
from sqlalchemy.exc import OperationalError

from fanlight.core.database import db, has_rows
from fanlight.models.photos import Photo
from tests.support.concurrency import run_concurrently, sort_status_codes
from tests.support.factories import PhotoFactory
from tests.support.files import PDF_CONTENT, build_image, count_media_files
from tests.support.requests import upload_photo
from tests.support.responses import get_error

TEN_MEGABYTES = 10 * 1024 * 1024
BAD_FILES = {
    "heic": (b"\0\0\0\x18ftypheic" + bytes(100), (422, "photo_type_unsupported")),
    "gif": (build_image(image_format="GIF"), (422, "photo_type_unsupported")),
    "pdf": (PDF_CONTENT, (422, "photo_type_unsupported")),
    "empty": (b"", (422, "photo_type_unsupported")),
    "truncated_jpeg": (build_image(size=(800, 600))[:-2000], (422, "photo_corrupt")),
    "truncated_png": (
        build_image(size=(800, 600), image_format="PNG")[:200],
        (422, "photo_corrupt"),
    ),
    "too_many_pixels": (build_image("1", (9000, 9000), 0, "PNG"), (422, "photo_too_many_pixels")),
    "one_byte_over": (build_image().ljust(TEN_MEGABYTES + 1), (413, "photo_too_large")),
    "far_over": (build_image().ljust(2 * TEN_MEGABYTES), (413, "photo_too_large")),
}


def list_photo_values(client, home, key):
    return [photo[key] for photo in client.get(f"/homes/{home.id}").json["photos"]]


def create_photos(home, captions):
    return [
        PhotoFactory(home=home, position=index, caption=text) for index, text in enumerate(captions)
    ]


@pytest.mark.parametrize("case", BAD_FILES)
def test_bad_file_gets_its_own_error(sign_in, owner, home, case):
    content, expected_error = BAD_FILES[case]

    assert get_error(upload_photo(sign_in(owner), home, content)) == expected_error


@pytest.mark.parametrize("case", BAD_FILES)
def test_bad_file_leaves_no_row_or_file(sign_in, owner, home, settings, case):
    client = sign_in(owner)

    upload_photo(client, home, BAD_FILES[case][0])

    assert (list_photo_values(client, home, "id"), count_media_files(settings)) == ([], 0)


def test_file_of_exactly_the_limit_is_accepted(sign_in, owner, home):
    assert upload_photo(sign_in(owner), home, build_image().ljust(TEN_MEGABYTES)).status_code == 201


def test_thirty_first_photo_is_refused(sign_in, owner, home):
    create_photos(home, [""] * 30)

    assert get_error(upload_photo(sign_in(owner), home)) == (409, "photo_limit")


def test_racing_uploads_store_only_the_thirtieth_photo(sign_in, owner, home, settings):
    create_photos(home, [""] * 29)

    responses = run_concurrently(*(partial(upload_photo, sign_in(owner), home) for _ in range(4)))

    assert sort_status_codes(responses) == [201, 409, 409, 409]
    assert count_media_files(settings) == 2


def test_retry_adds_no_duplicate(sign_in, owner, home, settings):
    client = sign_in(owner)
    photo = upload_photo(client, home, clientId="upload-1").json

    upload_photo(client, home, clientId="upload-1")

    assert (list_photo_values(client, home, "id"), count_media_files(settings)) == (
        [photo["id"]],
        2,
    )


def test_full_disk_gives_an_error_and_no_partial_photo(sign_in, owner, home, settings, monkeypatch):
    def raise_disk_full(_file):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("fanlight.core.storage.fsync", raise_disk_full)

    assert get_error(upload_photo(sign_in(owner), home)) == (503, "storage_unavailable")
    assert count_media_files(settings) == 0


def test_full_temporary_directory_gives_a_storage_error(sign_in, owner, home, monkeypatch):
    def raise_disk_full(_file, _content):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(SpooledTemporaryFile, "write", raise_disk_full)

    assert get_error(upload_photo(sign_in(owner), home)) == (503, "storage_unavailable")


def test_photo_keeps_its_files_when_the_reply_to_commit_is_lost(sign_in, owner, home, monkeypatch):
    client, commit = sign_in(owner), db.session.commit

    def commit_and_disconnect():
        commit()
        if has_rows(Photo.home_id == home.id):
            raise OperationalError("COMMIT", None, ConnectionResetError())

    with monkeypatch.context() as patch:
        patch.setattr(db.session, "commit", commit_and_disconnect)
        upload_photo(client, home)

    [url] = list_photo_values(client, home, "url")
    assert client.get(url).status_code == 200


def test_moving_a_photo_first_makes_it_the_cover(sign_in, owner, home):
    client, photos = sign_in(owner), create_photos(home, "ABC")

    client.put(f"/photos/{photos[2].id}/position", json={"position": 0})

    assert list_photo_values(client, home, "caption") == ["C", "A", "B"]


def test_deleting_a_photo_keeps_positions_contiguous(sign_in, owner, home):
    client, photos = sign_in(owner), create_photos(home, "ABC")

    client.delete(f"/photos/{photos[0].id}")

    assert list_photo_values(client, home, "position") == [0, 1]


def test_deleting_a_photo_deletes_its_files(sign_in, owner, home, settings):
    client = sign_in(owner)

    client.delete(f"/photos/{upload_photo(client, home).json['id']}")

    assert count_media_files(settings) == 0


def test_photo_is_marked_as_a_floor_plan(sign_in, owner, home):
    client, photo = sign_in(owner), PhotoFactory(home=home)

    client.patch(f"/photos/{photo.id}", json={"isFloorPlan": True})

    assert list_photo_values(client, home, "isFloorPlan") == [True]


def test_photo_url_is_stable_within_a_day(sign_in, owner, home, clock):
    clock.move_to(datetime(2030, 1, 1, 1, tzinfo=UTC))
    client = sign_in(owner)
    url = upload_photo(client, home).json["url"]

    clock.shift(timedelta(hours=22))

    assert list_photo_values(client, home, "url") == [url]


def test_photo_url_expires(sign_in, client, owner, home, clock):
    url = upload_photo(sign_in(owner), home).json["url"]

    clock.shift(timedelta(days=2, seconds=1))

    assert get_error(client.get(url)) == (403, "media_url_invalid")


def test_signature_is_bound_to_one_file(sign_in, client, owner, home):
    url = upload_photo(sign_in(owner), home).json["thumbnailUrl"]

    assert get_error(client.get(url.replace("card.jpg", "full.jpg"))) == (403, "media_url_invalid")
