from functools import cache

from sqlalchemy import ColumnElement, Select, Text, bindparam, select, true
from sqlalchemy.orm import InstrumentedAttribute

from fanlight.core.database import db
from fanlight.core.locations import build_town_key, parse_outward_postcode
from fanlight.models.accounts import User
from fanlight.models.homes import Home
from fanlight.queries.search_filters import (
    SEARCH_PARAMETERS,
    SearchFilters,
    build_match_condition,
    build_search_values,
)

SUGGESTION_COUNT = 6


def suggest_locations(user: User, query: str) -> list[str]:
    """Return towns, then outward postcodes, that start with `query` and have listed homes."""
    town_prefix = build_town_key(query)
    postcode_prefix = parse_outward_postcode(query) or town_prefix.upper()
    values = build_search_values(user, SearchFilters())
    towns = db.session.scalars(_build_town_statement(), {**values, "prefix": town_prefix})
    postcodes = db.session.scalars(
        _build_postcode_statement(), {**values, "prefix": postcode_prefix}
    )
    return [*towns, *postcodes][:SUGGESTION_COUNT]


@cache
def _build_town_statement() -> Select[str]:
    is_listed = build_match_condition(SEARCH_PARAMETERS)
    return _select_distinct_labels(Home.town_key, Home.town, is_listed)


@cache
def _build_postcode_statement() -> Select[str]:
    is_readable = build_match_condition(SEARCH_PARAMETERS, include_locked=False)
    return _select_distinct_labels(Home.outward_postcode, Home.outward_postcode, is_readable)


def _select_distinct_labels(
    key: InstrumentedAttribute[str],
    label: InstrumentedAttribute[str],
    condition: ColumnElement[bool],
) -> Select[str]:
    """Build a loose index scan: one index probe per distinct key, however many homes share it."""
    first_match = (
        select(key.label("key"), label.label("label"))
        .where(condition, key.startswith(bindparam("prefix", type_=Text)))
        .order_by(key)
        .limit(1)
    )
    matches = select(first_match.subquery()).cte(recursive=True)
    next_match = first_match.where(key > matches.c["key"]).correlate(matches).lateral()
    matches = matches.union_all(select(next_match).join_from(matches, next_match, true()))
    return select(matches.c["label"]).limit(SUGGESTION_COUNT)
