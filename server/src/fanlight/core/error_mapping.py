"""Converts any exception to an ApiError, for HTTP responses and socket events alike."""

import logging
from collections.abc import Mapping

import psycopg
from marshmallow import ValidationError
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from fanlight.core.errors import ApiError, ErrorCode

CODE_BY_CONSTRAINT = {
    "ex_slots_home_overlap": ErrorCode.SLOT_OVERLAP,
    "ex_slots_buyer_overlap": ErrorCode.BOOKING_OVERLAP,
    "uq_offers_pending": ErrorCode.OFFER_CHAIN_OPEN,
    "uq_sales_in_progress": ErrorCode.HOME_NOT_ON_MARKET,
    "uq_agent_invites_open": ErrorCode.AGENT_ALREADY_INVITED,
    "uq_feedback_slot_id": ErrorCode.FEEDBACK_EXISTS,
    "uq_pull_out_marks_home_id_buyer_id": ErrorCode.MARK_EXISTS,
    "uq_messages_sender_id_client_id": ErrorCode.VALIDATION_FAILED,
    "ck_photos_position": ErrorCode.PHOTO_LIMIT,
    "ck_homes_priced_for_sale": ErrorCode.ASKING_PRICE_REQUIRED,
}
CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
}

logger = logging.getLogger(__name__)


def convert_exception(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, ValidationError):
        return _convert_field_errors(error.messages_dict)
    if isinstance(error, RecursionError):
        return ApiError(ErrorCode.VALIDATION_FAILED, "The JSON body is nested too deeply")
    if isinstance(error, HTTPException):
        return _convert_http_exception(error)
    if isinstance(error, OperationalError | PoolTimeoutError):
        logger.error("Database unavailable: %s", str(error).partition("\n")[0])
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")
    if isinstance(error, IntegrityError) and isinstance(error.orig, psycopg.Error):
        constraint = error.orig.diag.constraint_name
        if constraint in CODE_BY_CONSTRAINT:
            return ApiError(CODE_BY_CONSTRAINT[constraint], f"Violates constraint={constraint}")
    logger.error("Unhandled exception", exc_info=error)
    return ApiError(ErrorCode.INTERNAL_ERROR, "Unhandled exception")


def _convert_http_exception(error: HTTPException) -> ApiError:
    # webargs attaches its messages, keyed by request location.
    if messages := getattr(error, "data", {}).get("messages"):
        [(location, errors)] = messages.items()
        return _convert_field_errors(errors if isinstance(errors, dict) else {location: errors})
    code = CODE_BY_HTTP_STATUS.get(error.code or 0, ErrorCode.VALIDATION_FAILED)
    return ApiError(code, f"{error.name}: {error.description}")


def _convert_field_errors(errors: Mapping[str, object]) -> ApiError:
    api_error = ApiError(ErrorCode.VALIDATION_FAILED, f"Invalid fields: {', '.join(errors)}")
    api_error.fields = {name: _flatten_messages(messages) for name, messages in errors.items()}
    return api_error


def _flatten_messages(messages: object) -> list[str]:
    if isinstance(messages, dict):
        messages = list(messages.values())
    if isinstance(messages, list):
        return [message for item in messages for message in _flatten_messages(item)]
    return [str(messages)]
