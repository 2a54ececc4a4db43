from sqlalchemy import ColumnElement, select, true
from sqlalchemy.orm import InstrumentedAttribute

from fanlight.core.database import db
from fanlight.core.locations import build_town_key, parse_outward_postcode
from fanlight.models.accounts import User
from fanlight.models.homes import Home
from fanlight.queries.search_filters import SearchFilters, build_match_condition

SUGGESTION_COUNT = 6


def suggest_locations(user: User, query: str) -> list[str]:
    """Return towns, then outward postcodes, that start with `query` and have listed homes."""
    town_prefix = build_town_key(query)
    postcode_prefix = parse_outward_postcode(query) or town_prefix.upper()
    is_listed = build_match_condition(user, SearchFilters())
    is_readable = build_match_condition(user, SearchFilters(), include_locked=False)
    towns = _list_distinct_labels(Home.town_key, Home.town, town_prefix, is_listed)
    postcodes = _list_distinct_labels(
        Home.outward_postcode, Home.outward_postcode, postcode_prefix, is_readable
    )
    return (towns + postcodes)[:SUGGESTION_COUNT]


def _list_distinct_labels(
    key: InstrumentedAttribute[str],
    label: InstrumentedAttribute[str],
    prefix: str,
    condition: ColumnElement[bool],
) -> list[str]:
    """Run a loose index scan: one index probe per distinct key, however many homes share it."""
    first_match = (
        select(key.label("key"), label.label("label"))
        .where(condition, key.startswith(prefix))
        .order_by(key)
        .limit(1)
    )
    matches = select(first_match.subquery()).cte(recursive=True)
    next_match = first_match.where(key > matches.c["key"]).correlate(matches).lateral()
    matches = matches.union_all(select(next_match).join_from(matches, next_match, true()))
    return list(db.session.scalars(select(matches.c["label"]).limit(SUGGESTION_COUNT)))
