from flask import Response, send_from_directory
from flask_smorest import Blueprint
from werkzeug.utils import secure_filename

from fanlight.core.clock import get_now
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.core.media_urls import is_valid_media_url
from fanlight.core.rate_limits import limiter
from fanlight.core.storage import FileVariant, get_file_path
from fanlight.queries.documents import find_document_title
from fanlight.schemas.base import Payload
from fanlight.schemas.media import MediaQuerySchema

blueprint = Blueprint("public_media", __name__)
# Many phones share one carrier address, and each card loads several photos.
limiter.exempt(blueprint)


@blueprint.get("/media/<file_handle>/<variant>")
@blueprint.arguments(MediaQuerySchema, location="query")
@blueprint.response(200)
def get_media(query: Payload, file_handle: str, variant: str) -> Response:
    if not is_valid_media_url(file_handle, variant, **query):
        raise ApiError(ErrorCode.MEDIA_URL_INVALID, "signature is wrong or has expired")
    path = get_file_path(file_handle, FileVariant(variant))
    if variant == FileVariant.DOCUMENT:
        name = secure_filename(find_document_title(file_handle) or "") or "document"
        response = send_from_directory(path.parent, path.name, download_name=f"{name}.pdf")
        response.headers["Cache-Control"] = "private, no-store"
    else:
        max_age = query["expires"] - int(get_now().timestamp())
        response = send_from_directory(path.parent, path.name)
        response.headers["Cache-Control"] = f"private, max-age={max_age}, immutable"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
