from uuid import UUID

from sqlalchemy import select, union

from fanlight.core.database import db
from fanlight.models.accounts import User
from fanlight.models.interests import Interest
from fanlight.models.offers import Offer, OfferStatus
from fanlight.models.sales import Sale, SaleStatus
from fanlight.models.viewings import Slot, SlotStatus, ViewingRequest, ViewingRequestStatus


def list_active_home_ids(buyer: User) -> set[UUID]:
    """Return the homes where the buyer has an interest, or an open viewing, offer or sale."""
    statement = union(
        select(Interest.home_id).filter_by(buyer_id=buyer.id),
        select(Slot.home_id).filter_by(booked_by=buyer.id, status=SlotStatus.BOOKED),
        select(Offer.home_id).filter_by(buyer_id=buyer.id, status=OfferStatus.PENDING),
        select(Sale.home_id).filter_by(buyer_id=buyer.id, status=SaleStatus.IN_PROGRESS),
        select(ViewingRequest.home_id).filter_by(
            buyer_id=buyer.id, status=ViewingRequestStatus.PENDING
        ),
    )
    return set(db.session.scalars(statement))
