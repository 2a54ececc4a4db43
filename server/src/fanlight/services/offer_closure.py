"""The effects of a status change on offers and sales."""

from sqlalchemy import select

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.money import format_price
from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import Home, HomeStatus
from fanlight.models.notifications import NotificationType
from fanlight.models.offers import Offer, OfferStatus
from fanlight.models.sales import SaleStatus
from fanlight.queries.open_offers import find_sale_in_progress
from fanlight.services.notifications import notify_users
from fanlight.services.thread_cards import add_offer_card


def reject_pending_offers(home: Home) -> None:
    statement = select(Offer).filter_by(home_id=home.id, status=OfferStatus.PENDING)
    for offer in db.session.scalars(statement).all():
        offer.status = OfferStatus.REJECTED
        offer.is_auto_rejected = True
        add_offer_card(offer, home.owner_id, "Offer closed")
        notify_users(
            [offer.buyer_id],
            NotificationType.OFFER_CLOSED,
            f"The offer of {format_price(offer.amount)} closed: the home is no longer for sale.",
            home_id=home.id,
            target_id=offer.id,
        )


def close_sale(home: Home, actor: User | None, pulled_out_role: PartyRole | None) -> None:
    sale = find_sale_in_progress(home.id)
    if sale is None:
        return
    sale.closed_at = get_now()
    if home.status is HomeStatus.SOLD:
        sale.status = SaleStatus.COMPLETED
        body = "The sale is complete. Congratulations!"
    else:
        sale.status = SaleStatus.FALLEN_THROUGH
        sale.pulled_out_role = pulled_out_role
        body = "The sale has fallen through."
    notify_users(
        [sale.buyer_id, *home.seller_ids],
        NotificationType.SALE_CLOSED,
        body,
        home_id=home.id,
        target_id=sale.id,
        excluded_user=actor,
    )
