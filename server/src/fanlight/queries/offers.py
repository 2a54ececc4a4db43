from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import contains_eager

from fanlight.core.database import db, get_row
from fanlight.core.pagination import Page, PageRequest, fetch_page
from fanlight.models.accounts import PartyRole, User
from fanlight.models.offers import Offer, OfferStatus
from fanlight.models.sales import Sale
from fanlight.models.viewings import Slot
from fanlight.policies.home_access import (
    build_block_condition,
    build_seller_condition,
    require_party_role,
)
from fanlight.policies.offers import OfferAction, list_offer_actions
from fanlight.queries.home_cards import HomeCardView, load_home_summaries
from fanlight.queries.interests import find_interest
from fanlight.queries.viewings import build_completed_condition


@dataclass(frozen=True)
class OfferView:
    record: Offer
    home: HomeCardView
    my_role: PartyRole
    sale: Sale | None
    allowed_actions: list[OfferAction]


@dataclass(frozen=True)
class OfferChain:
    latest_offer: OfferView
    offers: Sequence[Offer]
    last_viewed_at: datetime | None
    interested_since: datetime | None


def list_latest_offers(
    user: User, page: PageRequest, role: PartyRole, home_id: UUID | None = None
) -> Page[OfferView]:
    """List the latest offer of each chain: pending ones first, then by last change."""
    statement = select(Offer).where(Offer.status != OfferStatus.COUNTERED)
    if role is PartyRole.BUYER:
        statement = statement.where(Offer.buyer_id == user.id)
    else:
        statement = statement.join(Offer.home).where(build_seller_condition(user.id))
    if home_id:
        statement = statement.where(Offer.home_id == home_id)
    is_pending = (Offer.status == OfferStatus.PENDING).label("is_pending")
    offer_page = fetch_page(statement, (is_pending, Offer.updated_at, Offer.id), page)
    return Page(_load_offer_views(user, offer_page.items), offer_page.next_cursor)


def get_offer(user: User, offer_id: UUID) -> Offer:
    offer = get_row(Offer, offer_id)
    require_party_role(user, offer.home, offer, offer.buyer_id)
    return offer


def load_offer_chain(user: User, offer: Offer) -> OfferChain:
    offers = db.session.scalars(
        select(Offer).filter_by(chain_id=offer.chain_id).order_by(Offer.chain_index)
    ).all()
    last_viewed_at = db.session.scalar(
        select(func.max(Slot.starts_at))
        .filter_by(home_id=offer.home_id, booked_by=offer.buyer_id)
        .where(build_completed_condition())
    )
    interest = find_interest(offer.buyer, offer.home_id)
    return OfferChain(
        latest_offer=load_offer_view(user, offers[-1]),
        offers=offers,
        last_viewed_at=last_viewed_at,
        interested_since=interest.created_at if interest else None,
    )


def load_offer_view(user: User, offer: Offer) -> OfferView:
    return _load_offer_views(user, [offer])[0]


def _load_offer_views(user: User, offers: Sequence[Offer]) -> list[OfferView]:
    homes = load_home_summaries(user, {offer.home_id for offer in offers})
    rows = db.session.execute(
        select(Offer, Sale, build_block_condition(Offer.buyer_id))
        .join(Offer.home)
        .join(Offer.buyer)
        .outerjoin(Sale, Sale.offer_id == Offer.id)
        .options(contains_eager(Offer.buyer))
        .where(Offer.id.in_([offer.id for offer in offers]))
    )
    views = {}
    for offer, sale, is_blocked in rows:
        role = PartyRole.BUYER if offer.buyer_id == user.id else PartyRole.SELLER
        actions = list_offer_actions(offer, role, is_blocked)
        views[offer.id] = OfferView(offer, homes[offer.home_id], role, sale, actions)
    return [views[offer.id] for offer in offers]
