from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Select, func, literal, select, tuple_

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest, decode_cursor, encode_cursor
from fanlight.models.accounts import User
from fanlight.models.homes import Home
from fanlight.queries.home_cards import HomeCardView, load_home_cards
from fanlight.queries.search_filters import (
    SearchFilters,
    build_locked_condition,
    build_match_condition,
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
    matches = select(Home.id, Home.asking_price, Home.listing_rank).where(
        _build_browse_condition(user, filters, sort)
    )
    keys: list[tuple[UUID, int | None, int | None]] = []
    for statement in _order_matches(matches, sort, price, rank):
        keys += db.session.execute(statement.limit(page.limit + 1 - len(keys)))
        if len(keys) > page.limit:
            break
    cards = load_home_cards(user, [key[0] for key in keys[: page.limit]])
    has_next_page = len(keys) > page.limit
    return Page(cards, encode_cursor(keys[page.limit - 1][1:], sort) if has_next_page else None)


def count_homes(user: User, filters: SearchFilters, sort: BrowseSort) -> HomeCounts:
    total_count = _build_capped_count(_build_browse_condition(user, filters, sort))
    is_locked_match = build_match_condition(user, filters) & build_locked_condition(user)
    return HomeCounts(
        *db.session.execute(select(total_count, _build_capped_count(is_locked_match))).one()
    )


def _build_browse_condition(
    user: User, filters: SearchFilters, sort: BrowseSort
) -> ColumnElement[bool]:
    # A locked home's position in a price sort would reveal its price.
    return build_match_condition(user, filters, include_locked=sort is BrowseSort.NEWEST)


def _build_capped_count(condition: ColumnElement[bool]) -> ColumnElement[int]:
    matches = select(Home.id).where(condition).limit(COUNT_LIMIT + 1).subquery()
    return select(func.count()).select_from(matches).scalar_subquery()


def _order_matches(
    matches: KeyStatement, sort: BrowseSort, price: int | None, rank: int | None
) -> list[KeyStatement]:
    """Return the statements whose rows follow the cursor (`price`, `rank`), in order."""
    if sort is BrowseSort.NEWEST:
        if rank is not None:
            matches = matches.where(Home.listing_rank < rank)
        return [matches.order_by(Home.listing_rank.desc())]

    descending_order = (Home.asking_price.desc(), Home.listing_rank.desc())
    unpriced = matches.where(Home.asking_price.is_(None)).order_by(*descending_order)
    if rank is not None and price is None:
        return [unpriced.where(Home.listing_rank < rank)]

    priced = matches.where(Home.asking_price.is_not(None))
    is_descending = sort is BrowseSort.PRICE_DESC
    if rank is not None:
        key = tuple_(Home.asking_price, Home.listing_rank)
        boundary = tuple_(literal(price, BigInteger), literal(rank, BigInteger))
        priced = priced.where(key < boundary if is_descending else key > boundary)
    order = descending_order if is_descending else (Home.asking_price, Home.listing_rank)
    return [priced.order_by(*order), unpriced]
