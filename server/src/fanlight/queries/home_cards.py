"""The two compact forms of a home: a card for Browse, and a summary for other lists."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    DateTime,
    Row,
    Select,
    Uuid,
    any_,
    bindparam,
    case,
    exists,
    func,
    or_,
    select,
)

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.models.accounts import User
from fanlight.models.favourites import Favourite
from fanlight.models.homes import Home, HomeStatus
from fanlight.models.interests import Interest
from fanlight.models.photos import Photo
from fanlight.models.viewings import Slot, SlotStatus
from fanlight.policies.home_access import (
    Visibility,
    build_address_condition,
    build_interest_condition,
    build_seller_condition,
    get_visibility,
)
from fanlight.policies.price_bands import PriceBand, get_price_band
from fanlight.policies.subscriptions import has_plus_access

CARD_PHOTO_COUNT = 5
NEW_LISTING_AGE = timedelta(days=7)


@dataclass(frozen=True)
class HomeCardView:
    """`card_type` selects the schema, and so which columns of `record` reach the caller."""

    record: Row[*tuple[Any, ...]]
    card_type: Visibility

    @property
    def price_band(self) -> PriceBand | None:
        price = self.record.asking_price
        return None if price is None else get_price_band(price)


# The statements are built once, because building one takes longer than executing it.
_user_id = bindparam("user_id", type_=Uuid())
_now = bindparam("now", type_=DateTime(timezone=True))
_is_off_market = Home.status == HomeStatus.OFF_MARKET
_is_cover = (Photo.home_id == Home.id) & (Photo.position == 0)

_blurred_cover = select(Photo.blurred_data_uri).where(_is_cover).scalar_subquery()
_interest_count = select(func.count()).where(Interest.home_id == Home.id).scalar_subquery()
_photo_handles = (
    select(Photo.file_handle)
    .where(Photo.home_id == Home.id, Photo.position < CARD_PHOTO_COUNT)
    .order_by(Photo.position)
    .scalar_subquery()
)
_next_slot_start = (
    select(func.min(Slot.starts_at))
    .where(
        Slot.home_id == Home.id,
        Slot.status == SlotStatus.OPEN,
        Slot.starts_at > _now + func.make_interval(0, 0, 0, 0, Home.min_notice_hours),
    )
    .scalar_subquery()
)
_is_bookable = (Home.status == HomeStatus.ON_MARKET) & or_(
    (Home.early_viewings_until > _now).is_not(True), build_interest_condition(_user_id)
)

_BASE_STATEMENT = select(
    Home.id,
    Home.status,
    Home.town,
    Home.type,
    Home.bedrooms,
    Home.asking_price,
    Home.area_name,
    Home.outward_postcode,
    build_seller_condition(_user_id).is_(True).label("is_seller"),
    case((_is_off_market, _blurred_cover)).label("blurred_cover"),
).where(Home.id == any_(bindparam("home_ids", type_=ARRAY(Uuid()))))

_CARD_STATEMENT = _BASE_STATEMENT.add_columns(
    Home.bathrooms,
    Home.floor_area_sq_ft,
    Home.move_season,
    Home.move_year,
    Home.price_reduced_at,
    (Home.listed_at > _now - NEW_LISTING_AGE).is_(True).label("is_new"),
    Home.agent_id.is_not(None).label("has_agent"),
    func.array(_photo_handles).label("photo_handles"),
    case((_is_off_market, _interest_count)).label("interest_count"),
    case((_is_bookable, _next_slot_start)).label("next_slot_starts_at"),
    exists()
    .where(Favourite.home_id == Home.id, Favourite.user_id == _user_id)
    .label("is_favourite"),
)

_SUMMARY_STATEMENT = _BASE_STATEMENT.add_columns(
    case((build_address_condition(_user_id), Home.address_line)).label("address_line"),
    case((build_address_condition(_user_id), Home.postcode)).label("postcode"),
    select(Photo.file_handle).where(_is_cover).label("cover_handle"),
    select(func.coalesce(User.agency_name, User.display_name))
    .where(User.id == func.coalesce(Home.agent_id, Home.owner_id))
    .label("seller_name"),
)


def load_home_cards(user: User, home_ids: list[UUID]) -> list[HomeCardView]:
    """Return the cards in the order of `home_ids`."""
    cards = _load_views(_CARD_STATEMENT, user, home_ids)
    return [cards[home_id] for home_id in home_ids]


def load_home_summaries(user: User, home_ids: Collection[UUID]) -> dict[UUID, HomeCardView]:
    return _load_views(_SUMMARY_STATEMENT, user, home_ids)


def load_home_summary(user: User, home_id: UUID) -> HomeCardView:
    return load_home_summaries(user, [home_id])[home_id]


def _load_views(
    statement: Select[*tuple[Any, ...]], user: User, home_ids: Collection[UUID]
) -> dict[UUID, HomeCardView]:
    has_plus = has_plus_access(user.subscription)
    parameters = {"user_id": user.id, "now": get_now(), "home_ids": list(home_ids)}
    return {
        row.id: HomeCardView(
            row, get_visibility(row.status, is_seller=row.is_seller, has_plus=has_plus)
        )
        for row in db.session.execute(statement, parameters)
    }
