from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Integer,
    Select,
    bindparam,
    func,
    or_,
    select,
    tuple_,
)

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest, decode_cursor, encode_cursor
from fanlight.models.accounts import User
from fanlight.models.homes import Home
from fanlight.queries.home_cards import HomeCardView, load_home_cards
from fanlight.queries.search_filters import (
    SEARCH_PARAMETERS,
    SearchFilters,
    build_locked_match_condition,
    build_match_condition,
    build_search_values,
)

COUNT_LIMIT = 1000

KeyStatement = Select[UUID, int | None, int | None]


class BrowseSort(StrEnum):
    NEWEST = auto()
    PRICE_ASC = auto()
    PRICE_DESC = auto()


@dataclass(frozen=True)
class HomeCounts:
    """A count of COUNT_LIMIT + 1 means that there are more than COUNT_LIMIT."""

    total_count: int
    locked_count: int
    count_limit: int = COUNT_LIMIT


def list_homes(
    user: User, filters: SearchFilters, sort: BrowseSort, page: PageRequest
) -> Page[HomeCardView]:
    price, rank = (None, None) if page.cursor is None else decode_cursor(page.cursor, sort)
    values = {**build_search_values(user, filters), "cursor_price": price, "cursor_rank": rank}
    keys: list[tuple[UUID, int | None, int | None]] = []
    for statement in _build_page_statements(sort):
        keys += db.session.execute(statement, {**values, "limit": page.limit + 1 - len(keys)})
        if len(keys) > page.limit:
            break
    cards = load_home_cards(user, [key[0] for key in keys[: page.limit]])
    has_next_page = len(keys) > page.limit
    return Page(cards, encode_cursor(keys[page.limit - 1][1:], sort) if has_next_page else None)


def count_homes(user: User, filters: SearchFilters, sort: BrowseSort) -> HomeCounts:
    values = build_search_values(user, filters)
    return HomeCounts(*db.session.execute(_build_count_statement(sort), values).one())


def build_browse_condition(sort: BrowseSort) -> ColumnElement[bool]:
    # A locked home's position in a price sort would reveal its price.
    return build_match_condition(SEARCH_PARAMETERS, include_locked=sort is BrowseSort.NEWEST)


@cache
def _build_count_statement(sort: BrowseSort) -> Select[int, int]:
    return select(
        _build_capped_count(build_browse_condition(sort)),
        _build_capped_count(build_locked_match_condition(SEARCH_PARAMETERS)),
    )


def _build_capped_count(condition: ColumnElement[bool]) -> ColumnElement[int]:
    matches = select(Home.id).where(condition).limit(COUNT_LIMIT + 1).subquery()
    return select(func.count()).select_from(matches).scalar_subquery()


@cache
def _build_page_statements(sort: BrowseSort) -> list[KeyStatement]:
    """Return the statements whose rows follow the cursor, in order. Unpriced homes come last."""
    price = bindparam("cursor_price", type_=BigInteger)
    rank = bindparam("cursor_rank", type_=BigInteger)
    matches = (
        select(Home.id, Home.asking_price, Home.listing_rank)
        .where(build_browse_condition(sort))
        .limit(bindparam("limit", type_=Integer))
    )
    if sort is BrowseSort.NEWEST:
        newest = matches.where(or_(rank.is_(None), Home.listing_rank < rank))
        return [newest.order_by(Home.listing_rank.desc())]

    key, boundary = tuple_(Home.asking_price, Home.listing_rank), tuple_(price, rank)
    is_descending = sort is BrowseSort.PRICE_DESC
    is_before_unpriced = or_(rank.is_(None), price.is_not(None))
    priced = matches.where(
        Home.asking_price.is_not(None),
        is_before_unpriced,
        or_(rank.is_(None), key < boundary if is_descending else key > boundary),
    )
    unpriced = matches.where(
        Home.asking_price.is_(None), or_(is_before_unpriced, Home.listing_rank < rank)
    )
    descending_order = (Home.asking_price.desc(), Home.listing_rank.desc())
    order = descending_order if is_descending else (Home.asking_price, Home.listing_rank)
    return [priced.order_by(*order), unpriced.order_by(*descending_order)]
