"""The one definition of which homes match a search. Browse, counts and alerts share it.

A search's values are SQL operands. Browse binds them as parameters, and PostgreSQL removes the
conditions of unset filters before it plans. Alerts read them from the saved searches' rows.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    ARRAY,
    BigInteger,
    Boolean,
    ColumnElement,
    Integer,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    func,
    or_,
)
from sqlalchemy.types import TypeEngine

from fanlight.core.locations import build_town_key, parse_outward_postcode
from fanlight.models.accounts import User
from fanlight.models.homes import LISTED_STATUSES, Home, HomeStatus
from fanlight.models.key_facts import HomeType, OutdoorSpace, Parking, Tenure
from fanlight.policies.home_access import Visibility, build_seller_condition, get_visibility
from fanlight.policies.price_bands import build_band_edges
from fanlight.policies.subscriptions import has_plus_access

OFF_STREET_PARKING = (Parking.GARAGE, Parking.DRIVEWAY, Parking.ALLOCATED)
LOCKED_STATUSES = [
    status
    for status in LISTED_STATUSES
    if get_visibility(status, is_seller=False, has_plus=False) is Visibility.LOCKED
]

# The SQL type of each field of SearchFilters.
FILTER_TYPES: dict[str, TypeEngine[Any]] = {
    "status": Home.status.type,
    "town": Text(),
    "min_price": BigInteger(),
    "max_price": BigInteger(),
    "min_bedrooms": Integer(),
    "types": ARRAY(Home.type.type),
    "tenure": Home.tenure.type,
    "has_parking": Boolean(),
    "has_outdoor_space": Boolean(),
    "is_chain_free": Boolean(),
}
OPERAND_TYPES: dict[str, TypeEngine[Any]] = {
    **FILTER_TYPES,
    "location_key": Text(),
    "user_id": Uuid(),
    "has_plus": Boolean(),
}

# An expression for each key of OPERAND_TYPES.
SearchOperands = Mapping[str, ColumnElement[Any]]

SEARCH_PARAMETERS: SearchOperands = {
    name: bindparam(name, type_=sql_type).cast(sql_type) for name, sql_type in OPERAND_TYPES.items()
}


@dataclass(frozen=True)
class SearchFilters:
    status: HomeStatus | None = None
    # A town or a postcode.
    town: str = ""
    min_price: int | None = None
    max_price: int | None = None
    min_bedrooms: int = 0
    types: Sequence[HomeType] = ()
    tenure: Tenure | None = None
    has_parking: bool = False
    has_outdoor_space: bool = False
    is_chain_free: bool = False

    @property
    def location_key(self) -> str:
        return parse_outward_postcode(self.town) or build_town_key(self.town)


def build_search_values(user: User, filters: SearchFilters) -> dict[str, object]:
    """Return the values of SEARCH_PARAMETERS."""
    return {
        **vars(filters),
        "location_key": filters.location_key,
        "user_id": user.id,
        "has_plus": has_plus_access(user.subscription),
    }


def build_match_condition(
    search: SearchOperands, *, include_locked: bool = True
) -> ColumnElement[bool]:
    """Match listed homes, testing a locked home only on what its card shows."""
    is_readable_match = and_(
        _build_readable_condition(search),
        or_(search["min_price"].is_(None), Home.asking_price >= search["min_price"]),
        or_(search["max_price"].is_(None), Home.asking_price <= search["max_price"]),
        *(or_(is_unset, condition) for is_unset, condition in _list_hidden_filters(search)),
    )
    if not include_locked:
        return _build_card_condition(search) & is_readable_match
    return _build_card_condition(search) & (is_readable_match | _build_locked_condition(search))


def build_locked_match_condition(search: SearchOperands) -> ColumnElement[bool]:
    return _build_card_condition(search) & _build_locked_condition(search)


def _build_readable_condition(search: SearchOperands) -> ColumnElement[bool]:
    # A status filter makes this a constant, so no scan looks for a status that the filter excludes.
    is_public = func.coalesce(search["status"], Home.status).not_in(LOCKED_STATUSES)
    return or_(search["has_plus"], is_public, build_seller_condition(search["user_id"]))


def _build_locked_condition(search: SearchOperands) -> ColumnElement[bool]:
    """Match locked homes, unless the search filters on a field that their cards hide."""
    return and_(
        _build_readable_condition(search).is_not(True),
        *(is_unset for is_unset, _condition in _list_hidden_filters(search)),
    )


def _build_card_condition(search: SearchOperands) -> ColumnElement[bool]:
    is_any_town = (search["town"] == "") | _build_postcode_condition(search)
    is_any_type = func.cardinality(search["types"]) == 0
    band_start, _ = build_band_edges(search["min_price"])
    _, band_end = build_band_edges(search["max_price"])
    # Naming every type lets a rare bedroom count use the (type, bedrooms) index.
    has_bedrooms = (Home.bedrooms >= search["min_bedrooms"]) & (
        ~is_any_type | Home.type.in_(list(HomeType))
    )
    return and_(
        Home.status.in_(LISTED_STATUSES),
        or_(search["status"].is_(None), Home.status == search["status"]),
        or_(is_any_town, Home.town_key == search["location_key"]),
        or_(is_any_type, Home.type == any_(search["types"])),
        or_(search["min_bedrooms"] == 0, has_bedrooms),
        or_(band_start.is_(None), Home.asking_price >= band_start),
        or_(band_end.is_(None), Home.asking_price < band_end),
    )


def _list_hidden_filters(
    search: SearchOperands,
) -> list[tuple[ColumnElement[bool], ColumnElement[bool]]]:
    """For each field that a locked card hides, return whether its filter is unset, and its test."""
    return [
        (~_build_postcode_condition(search), Home.outward_postcode == search["location_key"]),
        (search["tenure"].is_(None), Home.tenure == search["tenure"]),
        (~search["has_parking"], Home.parking.in_(OFF_STREET_PARKING)),
        (~search["has_outdoor_space"], Home.outdoor_space != OutdoorSpace.NONE),
        (~search["is_chain_free"], Home.is_chain_free == search["is_chain_free"]),
    ]


def _build_postcode_condition(search: SearchOperands) -> ColumnElement[bool]:
    """An outward postcode is upper case, and a town key is not."""
    return search["location_key"].regexp_match("^[A-Z]")
