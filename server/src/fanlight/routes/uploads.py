from uuid import UUID

from flask import request
from marshmallow import Schema
from werkzeug.exceptions import RequestEntityTooLarge

from fanlight.core.database import db
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.queries.home_locks import get_seller_home
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import Payload

MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024


def read_seller_upload(
    home_id: UUID, schema: Schema, max_bytes: int, too_large_code: ErrorCode
) -> tuple[bytes, Payload]:
    """Authorise the caller, then return the file's content and the other form fields."""
    get_seller_home(get_current_user(), home_id)
    # Return the connection to the pool while a slow upload arrives and is processed.
    db.session.commit()
    too_large_error = ApiError(too_large_code, f"file exceeds max_bytes={max_bytes}", "file")
    request.max_content_length = max_bytes + MULTIPART_OVERHEAD_BYTES
    try:
        form: Payload = schema.load({**request.form.to_dict(), **request.files.to_dict()})
    except RequestEntityTooLarge as error:
        raise too_large_error from error
    except OSError as error:
        # Werkzeug buffers a large upload in a temporary file.
        message = f"Writing to the temporary directory failed: {error.strerror}"
        raise ApiError(ErrorCode.STORAGE_UNAVAILABLE, message) from error
    content = form.pop("file").read()
    if len(content) > max_bytes:
        raise too_large_error
    return content, form
