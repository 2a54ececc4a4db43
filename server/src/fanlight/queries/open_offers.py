from uuid import UUID

from sqlalchemy import select, union_all

from fanlight.core.database import db
from fanlight.models.offers import Offer, OfferStatus
from fanlight.models.sales import Sale, SaleStatus


def find_open_offer_id(home_id: UUID, buyer_id: UUID) -> UUID | None:
    """Return the buyer's pending offer, or the accepted offer of their sale in progress."""
    parties = {"home_id": home_id, "buyer_id": buyer_id}
    statement = union_all(
        select(Offer.id).filter_by(**parties, status=OfferStatus.PENDING),
        select(Sale.offer_id).filter_by(**parties, status=SaleStatus.IN_PROGRESS),
    )
    return db.session.scalars(statement).first()


def find_sale_in_progress(home_id: UUID) -> Sale | None:
    return db.session.scalar(select(Sale).filter_by(home_id=home_id, status=SaleStatus.IN_PROGRESS))
