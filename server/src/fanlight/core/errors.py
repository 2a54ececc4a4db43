from collections.abc import Mapping
from enum import StrEnum, auto
from typing import TypeVar


class ErrorCode(StrEnum):
    UNAUTHENTICATED = auto()

    ACCOUNT_SUSPENDED = auto()
    BLOCKED = auto()
    EARLY_VIEWINGS_ONLY = auto()
    FORBIDDEN = auto()
    LISTING_TAKEN_DOWN = auto()
    MEDIA_URL_INVALID = auto()
    NOT_YOUR_TURN = auto()
    OWN_HOME = auto()
    SUBSCRIPTION_REQUIRED = auto()

    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()

    AGENT_ALREADY_INVITED = auto()
    AGENT_HAS_OFFER = auto()
    BOOKING_EXISTS = auto()
    BOOKING_OVERLAP = auto()
    CANCELLATION_CLOSED = auto()
    DOCUMENT_LIMIT = auto()
    FAVOURITE_LIMIT = auto()
    FEEDBACK_EXISTS = auto()
    HOME_LIMIT = auto()
    HOME_NOT_OFF_MARKET = auto()
    HOME_NOT_ON_MARKET = auto()
    HOME_STATUS_CONFLICT = auto()
    INVALID_TRANSITION = auto()
    INVITE_CLOSED = auto()
    MARK_EXISTS = auto()
    MARK_NOT_ALLOWED = auto()
    NOTICE_TOO_SHORT = auto()
    OFFER_CHAIN_OPEN = auto()
    OFFER_CHAIN_LIMIT = auto()
    OFFER_NOT_PENDING = auto()
    PHOTO_LIMIT = auto()
    RECEIPT_IN_USE = auto()
    SALE_NOT_IN_PROGRESS = auto()
    SAVED_SEARCH_LIMIT = auto()
    SLOT_LIMIT = auto()
    SLOT_NOT_BOOKED = auto()
    SLOT_OVERLAP = auto()
    SLOT_TAKEN = auto()
    THREAD_READ_ONLY = auto()
    VIEWING_NOT_COMPLETED = auto()
    VIEWING_REQUEST_CLOSED = auto()

    DOCUMENT_TOO_LARGE = auto()
    PHOTO_TOO_LARGE = auto()
    REQUEST_TOO_LARGE = auto()

    AGENT_NOT_FOUND = auto()
    ASKING_PRICE_REQUIRED = auto()
    DOCUMENT_CORRUPT = auto()
    DOCUMENT_TYPE_UNSUPPORTED = auto()
    INVALID_CODE = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_RECEIPT = auto()
    PHOTO_CORRUPT = auto()
    PHOTO_TOO_MANY_PIXELS = auto()
    PHOTO_TYPE_UNSUPPORTED = auto()
    SERIES_TOO_LONG = auto()
    SIGN_UP_REQUIRED = auto()
    TIME_IN_PAST = auto()
    TIME_NONEXISTENT = auto()
    TIME_TOO_FAR_AHEAD = auto()
    VALIDATION_FAILED = auto()
    WRONG_PASSWORD = auto()

    BOOKING_LIMIT = auto()
    OWNER_UPDATE_LIMIT = auto()
    RATE_LIMITED = auto()

    INTERNAL_ERROR = auto()

    MAIL_UNAVAILABLE = auto()
    SERVICE_UNAVAILABLE = auto()
    STORAGE_UNAVAILABLE = auto()


# A code that is absent here reports a wrong state, which is HTTP 409.
CONFLICT_STATUS = 409
HTTP_STATUS_BY_CODE = {
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.ACCOUNT_SUSPENDED: 403,
    ErrorCode.BLOCKED: 403,
    ErrorCode.EARLY_VIEWINGS_ONLY: 403,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.LISTING_TAKEN_DOWN: 403,
    ErrorCode.MEDIA_URL_INVALID: 403,
    ErrorCode.NOT_YOUR_TURN: 403,
    ErrorCode.OWN_HOME: 403,
    ErrorCode.SUBSCRIPTION_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.DOCUMENT_TOO_LARGE: 413,
    ErrorCode.PHOTO_TOO_LARGE: 413,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.AGENT_NOT_FOUND: 422,
    ErrorCode.ASKING_PRICE_REQUIRED: 422,
    ErrorCode.DOCUMENT_CORRUPT: 422,
    ErrorCode.DOCUMENT_TYPE_UNSUPPORTED: 422,
    ErrorCode.INVALID_CODE: 422,
    ErrorCode.INVALID_CREDENTIALS: 422,
    ErrorCode.INVALID_RECEIPT: 422,
    ErrorCode.PHOTO_CORRUPT: 422,
    ErrorCode.PHOTO_TOO_MANY_PIXELS: 422,
    ErrorCode.PHOTO_TYPE_UNSUPPORTED: 422,
    ErrorCode.SERIES_TOO_LONG: 422,
    ErrorCode.SIGN_UP_REQUIRED: 422,
    ErrorCode.TIME_IN_PAST: 422,
    ErrorCode.TIME_NONEXISTENT: 422,
    ErrorCode.TIME_TOO_FAR_AHEAD: 422,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.WRONG_PASSWORD: 422,
    ErrorCode.BOOKING_LIMIT: 429,
    ErrorCode.OWNER_UPDATE_LIMIT: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.STORAGE_UNAVAILABLE: 503,
}

# A policy's result: the reason that an action is refused, or None when it is allowed.
Refusal = ErrorCode | None
ActionT = TypeVar("ActionT", bound=StrEnum)


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = {field: [message]} if field else {}

    @property
    def http_status(self) -> int:
        return HTTP_STATUS_BY_CODE.get(self.code, CONFLICT_STATUS)


def require_allowed(refusal: Refusal, **parameters: object) -> None:
    """Raise `refusal`, if there is one, with `parameters` in its message."""
    if refusal is not None:
        values = ", ".join(f"{name}={value}" for name, value in parameters.items())
        raise ApiError(refusal, f"Refused with {refusal} for {values}")


def list_allowed_actions(refusals: Mapping[ActionT, Refusal]) -> list[ActionT]:
    return [action for action, refusal in refusals.items() if refusal is None]
