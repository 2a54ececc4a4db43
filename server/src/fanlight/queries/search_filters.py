"""The one definition of which homes match a search. Browse, counts and alerts share it."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_, false, or_, true

from fanlight.core.locations import build_town_key, parse_outward_postcode
from fanlight.models.accounts import User
from fanlight.models.homes import LISTED_STATUSES, Home, HomeStatus
from fanlight.models.key_facts import HomeType, OutdoorSpace, Parking, Tenure
from fanlight.policies.home_access import Visibility, build_seller_condition, get_visibility
from fanlight.policies.price_bands import get_price_band
from fanlight.policies.subscriptions import has_plus_access

OFF_STREET_PARKING = (Parking.GARAGE, Parking.DRIVEWAY, Parking.ALLOCATED)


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


def build_match_condition(
    user: User, filters: SearchFilters, *, include_locked: bool = True
) -> ColumnElement[bool]:
    """Match listed homes, testing a locked home only on what its card shows."""
    card_conditions = _build_card_conditions(filters)
    hidden_conditions = _build_hidden_conditions(filters)
    price_condition = _build_exact_price_condition(filters)
    is_locked = build_locked_condition(user)
    if hidden_conditions or not include_locked:
        return and_(*card_conditions, *hidden_conditions, price_condition, ~is_locked)
    return and_(*card_conditions, or_(price_condition, is_locked))


def build_locked_condition(user: User) -> ColumnElement[bool]:
    has_plus = has_plus_access(user.subscription)
    locked_statuses = [
        status
        for status in LISTED_STATUSES
        if get_visibility(status, is_seller=False, has_plus=has_plus) is Visibility.LOCKED
    ]
    if not locked_statuses:
        return false()
    return and_(Home.status.in_(locked_statuses), build_seller_condition(user.id).is_not(True))


def _build_card_conditions(filters: SearchFilters) -> list[ColumnElement[bool]]:
    statuses = [filters.status] if filters.status else LISTED_STATUSES
    conditions: list[ColumnElement[bool]] = [Home.status.in_(statuses)]
    if filters.town and not parse_outward_postcode(filters.town):
        conditions.append(Home.town_key == filters.location_key)
    if filters.min_bedrooms:
        conditions.append(Home.bedrooms >= filters.min_bedrooms)
    if filters.types or filters.min_bedrooms:
        # Naming every type lets a rare bedroom count use the (type, bedrooms) index.
        conditions.append(Home.type.in_(filters.types or list(HomeType)))
    if filters.min_price is not None:
        conditions.append(Home.asking_price >= get_price_band(filters.min_price).min)
    if filters.max_price is not None and (band_end := get_price_band(filters.max_price).max):
        conditions.append(Home.asking_price < band_end)
    return conditions


def _build_exact_price_condition(filters: SearchFilters) -> ColumnElement[bool]:
    return and_(
        true() if filters.min_price is None else Home.asking_price >= filters.min_price,
        true() if filters.max_price is None else Home.asking_price <= filters.max_price,
    )


def _build_hidden_conditions(filters: SearchFilters) -> list[ColumnElement[bool]]:
    """Return the conditions on fields that a locked card does not show."""
    conditions: list[ColumnElement[bool]] = []
    if parse_outward_postcode(filters.town):
        conditions.append(Home.outward_postcode == filters.location_key)
    if filters.tenure:
        conditions.append(Home.tenure == filters.tenure)
    if filters.has_parking:
        conditions.append(Home.parking.in_(OFF_STREET_PARKING))
    if filters.has_outdoor_space:
        conditions.append(Home.outdoor_space != OutdoorSpace.NONE)
    if filters.is_chain_free:
        conditions.append(Home.is_chain_free.is_(True))
    return conditions
