import re
from collections.abc import Mapping
from datetime import date, datetime
from enum import StrEnum
from typing import Any

from marshmallow import ValidationError, fields, validate

from fanlight.core.clock import convert_to_uk_time
from fanlight.core.locations import POSTCODE_PATTERN, parse_postcode
from fanlight.core.media_urls import build_media_urls
from fanlight.core.money import MAX_PRICE, MIN_PRICE
from fanlight.core.storage import FileVariant
from fanlight.schemas.base import get_view_value

# PostgreSQL refuses NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\0\ud800-\udfff]")
MAX_EMAIL_LENGTH = 254

RawData = Mapping[str, Any] | None


class ExactText(fields.String):
    def __init__(self, min_length: int, max_length: int, **kwargs: Any) -> None:
        super().__init__(validate=validate.Length(min_length, max_length), **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: RawData, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if UNSTORABLE_CHARACTER_PATTERN.search(text):
            raise ValidationError("Must not contain NUL or a lone surrogate.")
        return self.normalise_text(text)

    def normalise_text(self, text: str) -> str:
        return text


class Text(ExactText):
    def normalise_text(self, text: str) -> str:
        return text.strip()


class Line(ExactText):
    def normalise_text(self, text: str) -> str:
        return " ".join(text.split())


class Email(ExactText):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(3, MAX_EMAIL_LENGTH, metadata={"format": "email"}, **kwargs)

    def normalise_text(self, text: str) -> str:
        email = text.strip().lower()
        if not email.isascii() or not email.isprintable():
            raise ValidationError("Must contain only printable ASCII characters.")
        return validate.Email()(email)


class Postcode(ExactText):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(1, 20, metadata={"pattern": POSTCODE_PATTERN}, **kwargs)

    def normalise_text(self, text: str) -> str:
        postcode = parse_postcode(text)
        if postcode is None:
            raise ValidationError("Must be a full UK postcode.")
        return postcode


class Choice(fields.Enum[StrEnum]):
    def __init__(self, enum: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(enum, by_value=fields.String, **kwargs)

    def _serialize(self, value: str | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        # SQL expressions and JSON columns hold an enum's plain string.
        return value


class BoundedInteger(fields.Integer):
    def __init__(self, minimum: int, maximum: int, *, strict: bool = True, **kwargs: Any) -> None:
        super().__init__(strict=strict, validate=validate.Range(minimum, maximum), **kwargs)


class Price(BoundedInteger):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MIN_PRICE, MAX_PRICE, **kwargs)


class CalendarDate(fields.Date):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=_validate_year, **kwargs)


class WallTime(fields.Time):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__("%H:%M", metadata={"pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}, **kwargs)


class Instant(fields.DateTime):
    """ISO 8601 with the UK's offset, so that its date and time text is UK wall-clock time."""

    def _serialize(self, value: datetime | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return convert_to_uk_time(value).isoformat(timespec="milliseconds") if value else None


class UkTimeText(fields.Function):
    """The instant in the attribute `source`, formatted in UK time."""

    def __init__(self, time_format: str, source: str) -> None:
        def format_instant(obj: object) -> str:
            return convert_to_uk_time(get_view_value(obj, source)).strftime(time_format)

        super().__init__(format_instant, str, metadata={"type": "string"})


class MediaUrl(fields.Function):
    """The signed URL of the file handle in the attribute `source`."""

    def __init__(self, variant: FileVariant, source: str, **kwargs: Any) -> None:
        def build_url(obj: object) -> str | None:
            file_handle = get_view_value(obj, source)
            return build_media_urls([file_handle], variant)[0] if file_handle else None

        super().__init__(build_url, str, metadata={"type": "string"}, **kwargs)


class CardPhotoUrls(fields.List[str]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(fields.String(), **kwargs)

    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> list[str]:
        return build_media_urls(value, FileVariant.CARD_PHOTO)


def _validate_year(value: date) -> None:
    validate.Range(2000, 2100, error="The year must be from {min} to {max}.")(value.year)
