from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from fanlight.core.clock import get_uk_today
from fanlight.core.database import add_row, count_rows, db, lock_row
from fanlight.core.errors import ApiError, ErrorCode, require_allowed
from fanlight.models.accounts import User
from fanlight.models.documents import Document
from fanlight.models.homes import Home, PageView
from fanlight.models.photos import Photo
from fanlight.policies.home_access import is_seller
from fanlight.policies.homes import check_delete, check_edit
from fanlight.queries.home_locks import lock_seller_home
from fanlight.services.prices import set_asking_price

MAX_OWNED_HOME_COUNT = 500


def create_home(user: User, fields: Mapping[str, object]) -> Home:
    lock_row(User, user.id)
    if count_rows(Home.owner_id == user.id) >= MAX_OWNED_HOME_COUNT:
        raise ApiError(ErrorCode.HOME_LIMIT, f"user_id={user.id} owns {MAX_OWNED_HOME_COUNT} homes")
    return add_row(Home(owner=user, **fields))


def update_home(user: User, home_id: UUID, changes: Mapping[str, Any]) -> Home:
    home = lock_editable_home(user, home_id)
    for name, value in changes.items():
        if name == "asking_price":
            set_asking_price(home, value)
        else:
            setattr(home, name, value)
    return home


def delete_draft(user: User, home_id: UUID) -> list[str]:
    """Return the file handles that the caller deletes after the commit."""
    home = lock_seller_home(user, home_id)
    require_allowed(check_delete(home), home_id=home.id, status=home.status)
    file_handles = delete_media_rows(home)
    db.session.delete(home)
    return file_handles


def delete_media_rows(home: Home) -> list[str]:
    photos = delete(Photo).filter_by(home_id=home.id).returning(Photo.file_handle)
    documents = delete(Document).filter_by(home_id=home.id).returning(Document.file_handle)
    return [*db.session.scalars(photos), *db.session.scalars(documents)]


def record_page_view(user: User, home: Home) -> None:
    if not is_seller(user, home):
        statement = insert(PageView).values(home_id=home.id, day=get_uk_today(), user_id=user.id)
        db.session.execute(statement.on_conflict_do_nothing())


def lock_editable_home(user: User, home_id: UUID) -> Home:
    home = lock_seller_home(user, home_id)
    require_allowed(check_edit(home), home_id=home.id, status=home.status)
    return home
