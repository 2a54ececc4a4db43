from uuid import UUID

from sqlalchemy import delete

from fanlight.core.database import add_row, count_rows, db, has_rows
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.models.accounts import User
from fanlight.models.favourites import Favourite
from fanlight.queries.home_locks import lock_readable_home

MAX_FAVOURITE_COUNT = 1000


def add_favourite(user: User, home_id: UUID) -> None:
    lock_readable_home(user, home_id)
    if has_rows(Favourite.home_id == home_id, Favourite.user_id == user.id):
        return
    if count_rows(Favourite.user_id == user.id) >= MAX_FAVOURITE_COUNT:
        message = f"user_id={user.id} has {MAX_FAVOURITE_COUNT} favourites"
        raise ApiError(ErrorCode.FAVOURITE_LIMIT, message)
    add_row(Favourite(home_id=home_id, user_id=user.id))


def remove_favourite(user: User, home_id: UUID) -> None:
    db.session.execute(delete(Favourite).filter_by(home_id=home_id, user_id=user.id))
