from sqlalchemy import select

from fanlight.core.pagination import Page, PageRequest, fetch_page
from fanlight.models.accounts import User
from fanlight.models.favourites import Favourite
from fanlight.queries.home_cards import HomeCardView, load_home_cards


def list_favourites(user: User, page: PageRequest) -> Page[HomeCardView]:
    statement = select(Favourite.home_id).where(Favourite.user_id == user.id)
    id_page = fetch_page(statement, (Favourite.created_at, Favourite.id), page)
    return Page(load_home_cards(user, id_page.items), id_page.next_cursor)
