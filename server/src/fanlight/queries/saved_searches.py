from sqlalchemy import select

from fanlight.core.pagination import Page, PageRequest, fetch_page
from fanlight.models.accounts import User
from fanlight.models.saved_searches import SavedSearch


def list_saved_searches(user: User, page: PageRequest) -> Page[SavedSearch]:
    statement = select(SavedSearch).filter_by(user_id=user.id)
    return fetch_page(statement, (SavedSearch.created_at, SavedSearch.id), page)
