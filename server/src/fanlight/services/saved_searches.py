from dataclasses import asdict
from uuid import UUID

from sqlalchemy import delete, select

from fanlight.core.database import add_row, db, lock_row
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.models.accounts import User
from fanlight.models.saved_searches import SavedSearch
from fanlight.queries.search_filters import SearchFilters

MAX_SAVED_SEARCH_COUNT = 20


def create_saved_search(user: User, filters: SearchFilters) -> SavedSearch:
    """Save a search, or return the user's identical one."""
    lock_row(User, user.id)
    values = {**asdict(filters), "types": sorted(set(filters.types))}
    stored_filters = {name: value for name, value in values.items() if value is not None}
    searches = db.session.scalars(select(SavedSearch).filter_by(user_id=user.id)).all()
    for search in searches:
        if search.filters == stored_filters:
            return search
    if len(searches) >= MAX_SAVED_SEARCH_COUNT:
        message = f"user_id={user.id} has {MAX_SAVED_SEARCH_COUNT} saved searches"
        raise ApiError(ErrorCode.SAVED_SEARCH_LIMIT, message)
    return add_row(
        SavedSearch(user_id=user.id, location_key=filters.location_key, filters=stored_filters)
    )


def delete_saved_search(user: User, search_id: UUID) -> None:
    db.session.execute(delete(SavedSearch).filter_by(id=search_id, user_id=user.id))
