from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from fanlight.core.database import count_rows, db
from fanlight.models.accounts import User
from fanlight.models.documents import Document
from fanlight.models.homes import Home, HomeStatus, PriceChange
from fanlight.models.interests import Interest, OwnerUpdate
from fanlight.models.photos import Photo
from fanlight.models.viewings import Slot
from fanlight.policies.home_access import can_read_address, is_seller
from fanlight.policies.home_status import list_allowed_statuses
from fanlight.policies.homes import HomeAction, list_home_actions
from fanlight.policies.listing_checklist import ChecklistItem, build_checklist
from fanlight.policies.price_bands import PriceBand
from fanlight.queries.booking_contexts import load_booking_context
from fanlight.queries.documents import list_documents
from fanlight.queries.home_cards import load_home_cards
from fanlight.queries.interests import find_interest
from fanlight.queries.open_offers import find_open_offer_id
from fanlight.queries.photos import list_photos

PRICE_HISTORY_LENGTH = 20
OWNER_UPDATE_COUNT = 5


@dataclass(frozen=True)
class LockedPreview:
    price_band: PriceBand | None
    blurred_cover: str | None


@dataclass(frozen=True)
class HomeView:
    record: Home
    address_line: str | None
    postcode: str | None
    photos: list[Photo]
    documents: list[Document]
    price_history: list[PriceChange]
    owner_updates: list[OwnerUpdate]
    interest_count: int
    is_favourite: bool
    next_slot_starts_at: datetime | None
    booking_opens_at: datetime | None
    my_interest: Interest | None
    my_booking: Slot | None
    my_offer_id: UUID | None
    allowed_actions: list[HomeAction]
    allowed_statuses: list[HomeStatus]
    checklist: list[ChecklistItem]
    locked_preview: LockedPreview | None


def load_home_view(user: User, home: Home) -> HomeView:
    """Describe a home that `user` may read."""
    context = load_booking_context(user, home)
    [card] = load_home_cards(user, [home.id])
    photos = list_photos(home.id)
    has_address = can_read_address(user, home)
    is_home_seller = is_seller(user, home)
    return HomeView(
        record=home,
        address_line=home.address_line if has_address else None,
        postcode=home.postcode if has_address else None,
        photos=photos,
        documents=list_documents(user, home),
        price_history=list_price_history(home.id),
        owner_updates=list_owner_updates(home.id),
        interest_count=count_rows(Interest.home_id == home.id),
        is_favourite=card.record.is_favourite,
        next_slot_starts_at=card.record.next_slot_starts_at,
        booking_opens_at=context.booking_opens_at,
        my_interest=find_interest(user, home.id),
        my_booking=context.current_booking,
        my_offer_id=find_open_offer_id(home.id, user.id),
        allowed_actions=list_home_actions(user, home, context.is_blocked),
        allowed_statuses=list_allowed_statuses(home) if is_home_seller else [],
        checklist=build_checklist(home, photos) if is_home_seller else [],
        locked_preview=_build_locked_preview(card.price_band, photos) if is_home_seller else None,
    )


def list_price_history(home_id: UUID) -> list[PriceChange]:
    statement = select(PriceChange).filter_by(home_id=home_id).limit(PRICE_HISTORY_LENGTH)
    return list(db.session.scalars(statement.order_by(PriceChange.created_at.desc())))


def list_owner_updates(home_id: UUID) -> list[OwnerUpdate]:
    statement = select(OwnerUpdate).filter_by(home_id=home_id).limit(OWNER_UPDATE_COUNT)
    return list(db.session.scalars(statement.order_by(OwnerUpdate.created_at.desc())))


def find_public_price(home_id: UUID) -> int | None:
    """Return the last asking price that every account could read."""
    return next((change.asking_price for change in list_price_history(home_id)), None)


def _build_locked_preview(price_band: PriceBand | None, photos: list[Photo]) -> LockedPreview:
    return LockedPreview(price_band, photos[0].blurred_data_uri if photos else None)
