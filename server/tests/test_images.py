from io import BytesIO

import pytest
from PIL import ExifTags, Image

from dev.seed.homes import SEED_DIRECTORY
from fanlight.core.images import create_renditions
from tests.support.files import build_display_p3_profile, build_image, encode_image


def open_full_rendition(content):
    return Image.open(BytesIO(create_renditions(content).full))


COLOUR_CASES = {
    "cmyk": (build_image("CMYK", colour=(0, 255, 255, 0)), (255, 0, 0)),
    "display_p3": (
        build_image(colour=(234, 51, 35), icc_profile=build_display_p3_profile()),
        (255, 0, 0),
    ),
    "invalid_profile": (build_image(icc_profile=b"invalid"), (255, 0, 0)),
    "mpo": (
        build_image(image_format="MPO", save_all=True, append_images=[Image.new("RGB", (60, 40))]),
        (255, 0, 0),
    ),
    "progressive": (build_image(progressive=True), (255, 0, 0)),
    "grey_16_bit": (build_image("I;16", colour=32768, image_format="PNG"), (128, 128, 128)),
    "transparent": (build_image("RGBA", colour=(0, 0, 0, 0), image_format="PNG"), (255, 255, 255)),
    "transparent_grey": (build_image("LA", colour=(0, 0), image_format="PNG"), (255, 255, 255)),
    "palette": (build_image("P", colour=(255, 0, 0), image_format="PNG"), (255, 0, 0)),
    "one_bit": (build_image("1", colour=1, image_format="PNG"), (255, 255, 255)),
}


@pytest.mark.parametrize("case", COLOUR_CASES)
def test_colours_are_converted_to_srgb(case):
    content, expected_colour = COLOUR_CASES[case]

    assert open_full_rendition(content).getpixel((30, 20)) == pytest.approx(expected_colour, abs=8)


def test_rotated_photo_is_made_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert open_full_rendition(build_image(size=(60, 40), exif=exif)).size == (40, 60)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"

    renditions = create_renditions(build_image(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in renditions.full + renditions.card


def test_extreme_aspect_ratio_keeps_one_row():
    assert open_full_rendition(build_image(size=(9000, 1), image_format="PNG")).size == (2048, 1)


def test_card_from_a_12_megapixel_photo_is_under_100_kilobytes():
    photo = Image.open(SEED_DIRECTORY / "images" / "exterior-semi-1.jpg").resize((4242, 2828))

    assert len(create_renditions(encode_image(photo, quality=92)).card) < 100_000
