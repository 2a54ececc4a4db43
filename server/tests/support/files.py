import struct
from io import BytesIO

from PIL import Image, ImageCms

PDF_CONTENT = b"%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n"
DISPLAY_P3_PRIMARIES = {
    b"rXYZ": (0.5151, 0.2412, -0.0011),
    b"gXYZ": (0.2920, 0.6922, 0.0419),
    b"bXYZ": (0.1571, 0.0666, 0.7841),
}


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(mode="RGB", size=(60, 40), colour="red", image_format="JPEG", **options):
    return encode_image(Image.new(mode, size, colour), image_format, **options)


def build_display_p3_profile():
    profile = bytearray(ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes())
    for tag, values in DISPLAY_P3_PRIMARIES.items():
        [offset] = struct.unpack_from(">I", profile, profile.index(tag) + 4)
        struct.pack_into(">3i", profile, offset + 8, *(round(value * 65536) for value in values))
    return bytes(profile)


def count_media_files(settings):
    return sum(path.is_file() for path in settings.media_directory.rglob("*"))
