import base64
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageFilter, ImageOps

from fanlight.core.errors import ApiError, ErrorCode

FILE_SIGNATURES = (b"\xff\xd8\xff", b"\x89PNG\r\n\x1a\n")
FULL_EDGE = 2048
MIN_DECODED_EDGE = 1600
CARD_EDGE = 800
BLURRED_EDGE = 24
# A baseline JPEG is decoded at a reduced scale. PNG and progressive JPEG are decoded whole.
MAX_BASELINE_JPEG_PIXELS = 210_000_000
MAX_FULLY_DECODED_PIXELS = 26_000_000
SRGB_PROFILE = ImageCms.createProfile("sRGB")

# _check_pixel_count replaces Pillow's single limit, which refuses 200-megapixel phone photos.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class Renditions:
    full: bytes
    card: bytes
    blurred_data_uri: str
    width: int
    height: int


def create_renditions(content: bytes) -> Renditions:
    """Re-encode a JPEG or PNG as upright sRGB JPEGs without metadata."""
    if not content.startswith(FILE_SIGNATURES):
        raise ApiError(ErrorCode.PHOTO_TYPE_UNSUPPORTED, "file must be JPEG or PNG", "file")
    try:
        full = _decode_image(content)
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(ErrorCode.PHOTO_CORRUPT, "file is truncated or corrupt", "file") from error
    card = _shrink_image(full, CARD_EDGE)
    blurred = _shrink_image(card, BLURRED_EDGE).filter(ImageFilter.GaussianBlur(1.5))
    blurred_base64 = base64.b64encode(_encode_jpeg(blurred, quality=85)).decode()
    return Renditions(
        full=_encode_jpeg(full, quality=82),
        card=_encode_jpeg(card, quality=70),
        blurred_data_uri=f"data:image/jpeg;base64,{blurred_base64}",
        width=full.width,
        height=full.height,
    )


def _decode_image(content: bytes) -> Image.Image:
    source = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
    _check_pixel_count(source)
    source.draft(None, _fit_size(source, MIN_DECODED_EDGE))
    source.load()
    ImageOps.exif_transpose(source, in_place=True)
    icc_profile = source.info.get("icc_profile")
    image = _convert_to_srgb(_shrink_image(_flatten_image(source), FULL_EDGE), icc_profile)
    image.info.clear()
    return image


def _check_pixel_count(image: Image.Image) -> None:
    is_fully_decoded = image.format == "PNG" or image.info.get("progressive")
    limit = MAX_FULLY_DECODED_PIXELS if is_fully_decoded else MAX_BASELINE_JPEG_PIXELS
    if image.width * image.height > limit:
        message = f"file is {image.width}x{image.height}; the limit is {limit} pixels"
        raise ApiError(ErrorCode.PHOTO_TOO_MANY_PIXELS, message, "file")


def _flatten_image(image: Image.Image) -> Image.Image:
    """Return an opaque image with 8 bits per channel."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        foreground = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image.convert("RGB") if image.mode in ("1", "P") else image


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return image if image.mode == "RGB" else image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(BytesIO(icc_profile), SRGB_PROFILE, image.mode, "RGB")
    except ImageCms.PyCMSError:
        # Image viewers ignore a profile that is invalid or describes another colour space.
        return image.convert("RGB")
    return transform.apply(image)


def _fit_size(image: Image.Image, edge: int) -> tuple[int, int]:
    scale = min(1, edge / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _shrink_image(image: Image.Image, edge: int) -> Image.Image:
    if max(image.size) <= edge:
        return image
    return image.resize(_fit_size(image, edge), Image.Resampling.BICUBIC, reducing_gap=1)


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality)
    return output.getvalue()
