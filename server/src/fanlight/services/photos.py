from collections.abc import Mapping, Sequence
from uuid import UUID

from fanlight.core.database import add_row, db, get_row
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.core.images import Renditions
from fanlight.models.accounts import User
from fanlight.models.photos import MAX_PHOTO_COUNT, Photo
from fanlight.queries.photos import list_photos
from fanlight.services.homes import lock_editable_home


def add_photo(
    user: User,
    home_id: UUID,
    file_handle: str,
    renditions: Renditions,
    client_id: str | None = None,
) -> Photo:
    """Append a photo, or return the one that an earlier request with `client_id` added."""
    lock_editable_home(user, home_id)
    photos = list_photos(home_id)
    for photo in photos:
        if client_id is not None and photo.client_id == client_id:
            return photo
    if len(photos) >= MAX_PHOTO_COUNT:
        raise ApiError(ErrorCode.PHOTO_LIMIT, f"home_id={home_id} has {MAX_PHOTO_COUNT} photos")
    photo = Photo(
        home_id=home_id,
        file_handle=file_handle,
        client_id=client_id,
        position=len(photos),
        width=renditions.width,
        height=renditions.height,
        blurred_data_uri=renditions.blurred_data_uri,
    )
    return add_row(photo)


def update_photo(user: User, photo_id: UUID, changes: Mapping[str, object]) -> Photo:
    photo = _lock_photo(user, photo_id)
    for name, value in changes.items():
        setattr(photo, name, value)
    return photo


def move_photo(user: User, photo_id: UUID, position: int) -> Photo:
    photo = _lock_photo(user, photo_id)
    photos = [other for other in list_photos(photo.home_id) if other is not photo]
    photos.insert(position, photo)
    _assign_positions(photos)
    return photo


def delete_photo(user: User, photo_id: UUID) -> str:
    """Return the file handle that the caller deletes after the commit."""
    photo = _lock_photo(user, photo_id)
    db.session.delete(photo)
    _assign_positions(list_photos(photo.home_id))
    return photo.file_handle


def _lock_photo(user: User, photo_id: UUID) -> Photo:
    lock_editable_home(user, get_row(Photo, photo_id).home_id)
    return get_row(Photo, photo_id)


def _assign_positions(photos: Sequence[Photo]) -> None:
    for index, photo in enumerate(photos):
        photo.position = index
