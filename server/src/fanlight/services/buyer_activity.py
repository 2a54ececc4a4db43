"""Ends what one buyer has open at one home, when an account is blocked or closed."""

from sqlalchemy import select

from fanlight.core.database import db
from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import Home
from fanlight.models.offers import Offer, OfferStatus
from fanlight.queries.booking_contexts import load_booking_context
from fanlight.services.interests import withdraw_interest
from fanlight.services.offers import reject_offer, withdraw_offer
from fanlight.services.viewings import cancel_booking, withdraw_pending_request


def end_buyer_activity(actor: User, buyer: User, home: Home) -> None:
    """`actor` is the buyer or a seller of the home. The caller holds the home's lock."""
    role = PartyRole.BUYER if actor.id == buyer.id else PartyRole.SELLER
    withdraw_interest(buyer, home.id)
    withdraw_pending_request(buyer, home.id)
    if booking := load_booking_context(buyer, home).current_booking:
        cancel_booking(actor, booking, role, "This viewing is no longer going ahead.")
    offer = db.session.scalar(
        select(Offer).filter_by(home_id=home.id, buyer_id=buyer.id, status=OfferStatus.PENDING)
    )
    if offer is None:
        return
    if offer.from_role is role:
        withdraw_offer(actor, offer.id)
    else:
        reject_offer(actor, offer.id)
