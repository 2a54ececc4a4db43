from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.errors import ErrorCode
from fanlight.core.images import create_renditions
from fanlight.core.storage import FileVariant, delete_files, store_files
from fanlight.core.thread_pool import run_in_thread_pool
from fanlight.models.photos import Photo
from fanlight.routes.authentication import get_current_user
from fanlight.routes.uploads import MEGABYTE, read_seller_upload
from fanlight.schemas.base import Payload
from fanlight.schemas.photos import PhotoPositionSchema, PhotoSchema, PhotoUpdateSchema
from fanlight.schemas.uploads import UploadSchema
from fanlight.services import photos

MAX_PHOTO_BYTES = 10 * MEGABYTE

blueprint = Blueprint("photos", __name__)


@blueprint.post("/homes/<uuid:home_id>/photos")
@blueprint.doc(requestBody={"content": {"multipart/form-data": {"schema": UploadSchema}}})
@blueprint.response(201, PhotoSchema)
def upload_photo(home_id: UUID) -> Photo:
    content, form = read_seller_upload(
        home_id, UploadSchema(), MAX_PHOTO_BYTES, ErrorCode.PHOTO_TOO_LARGE
    )
    renditions = run_in_thread_pool(lambda: create_renditions(content))
    files = {FileVariant.FULL_PHOTO: renditions.full, FileVariant.CARD_PHOTO: renditions.card}
    with store_files(files) as file_handle:
        photo = photos.add_photo(get_current_user(), home_id, file_handle, renditions, **form)
    db.session.commit()
    if photo.file_handle != file_handle:
        delete_files([file_handle])
    return photo


@blueprint.patch("/photos/<uuid:photo_id>")
@blueprint.arguments(PhotoUpdateSchema)
@blueprint.response(200, PhotoSchema)
def update_photo(body: Payload, photo_id: UUID) -> Photo:
    photo = photos.update_photo(get_current_user(), photo_id, body)
    db.session.commit()
    return photo


@blueprint.put("/photos/<uuid:photo_id>/position")
@blueprint.arguments(PhotoPositionSchema)
@blueprint.response(200, PhotoSchema)
def move_photo(body: Payload, photo_id: UUID) -> Photo:
    photo = photos.move_photo(get_current_user(), photo_id, **body)
    db.session.commit()
    return photo


@blueprint.delete("/photos/<uuid:photo_id>")
@blueprint.response(204)
def delete_photo(photo_id: UUID) -> None:
    file_handle = photos.delete_photo(get_current_user(), photo_id)
    db.session.commit()
    delete_files([file_handle])
