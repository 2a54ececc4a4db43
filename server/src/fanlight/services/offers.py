from uuid import UUID

from fanlight.core.database import add_row, db
from fanlight.core.errors import require_allowed
from fanlight.core.money import format_price
from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import HomeStatus
from fanlight.models.notifications import NotificationType
from fanlight.models.offers import Offer, OfferStatus
from fanlight.models.sales import Sale
from fanlight.policies.home_access import is_blocked_from_home, require_party_role
from fanlight.policies.homes import check_on_market_buyer
from fanlight.policies.offers import OfferAction, check_offer_action
from fanlight.queries.home_locks import lock_parent_home, lock_readable_home
from fanlight.services.home_status import change_home_status
from fanlight.services.notifications import announce_action
from fanlight.services.thread_cards import add_offer_card


def create_offer(user: User, home_id: UUID, amount: int, note: str = "") -> Offer:
    """Start a chain. A unique index refuses a buyer's second open chain on the home."""
    home = lock_readable_home(user, home_id)
    refusal = check_on_market_buyer(user, home, is_blocked_from_home(user.id, home))
    require_allowed(refusal, home_id=home.id, status=home.status)
    offer = add_row(_build_offer(home.id, user, PartyRole.BUYER, amount, note))
    _announce_offer(user, offer, NotificationType.OFFER_RECEIVED, "offered", "Offer made")
    return offer


def counter_offer(user: User, offer_id: UUID, amount: int, note: str = "") -> Offer:
    parent, role = _close_offer(user, offer_id, OfferAction.COUNTER, OfferStatus.COUNTERED)
    offer = _build_offer(parent.home_id, parent.buyer, role, amount, note)
    offer.parent_offer_id = parent.id
    offer.chain_id = parent.chain_id
    offer.chain_index = parent.chain_index + 1
    add_row(offer)
    _announce_offer(user, offer, NotificationType.OFFER_RECEIVED, "countered with", "Counter-offer")
    return offer


def accept_offer(user: User, offer_id: UUID) -> Offer:
    offer, _role = _close_offer(user, offer_id, OfferAction.ACCEPT, OfferStatus.ACCEPTED)
    add_row(Sale(home_id=offer.home_id, offer_id=offer.id, buyer_id=offer.buyer_id))
    change_home_status(offer.home, HomeStatus.UNDER_OFFER, user)
    _announce_offer(user, offer, NotificationType.OFFER_ACCEPTED, "accepted", "Offer accepted")
    return offer


def reject_offer(user: User, offer_id: UUID) -> Offer:
    offer, _role = _close_offer(user, offer_id, OfferAction.REJECT, OfferStatus.REJECTED)
    _announce_offer(user, offer, NotificationType.OFFER_CLOSED, "rejected", "Offer rejected")
    return offer


def withdraw_offer(user: User, offer_id: UUID) -> Offer:
    offer, _role = _close_offer(user, offer_id, OfferAction.WITHDRAW, OfferStatus.WITHDRAWN)
    _announce_offer(user, offer, NotificationType.OFFER_CLOSED, "withdrew", "Offer withdrawn")
    return offer


def _build_offer(home_id: UUID, buyer: User, role: PartyRole, amount: int, note: str) -> Offer:
    return Offer(
        home_id=home_id,
        buyer_id=buyer.id,
        from_role=role,
        amount=amount,
        note=note,
        funding=buyer.funding,
        chain_position=buyer.chain_position,
    )


def _close_offer(
    user: User, offer_id: UUID, action: OfferAction, status: OfferStatus
) -> tuple[Offer, PartyRole]:
    """Lock the home, authorise `action`, and move the pending offer to `status`."""
    home, offer = lock_parent_home(Offer, offer_id)
    role = require_party_role(user, home, offer, offer.buyer_id)
    refusal = check_offer_action(offer, action, role, is_blocked_from_home(offer.buyer_id, home))
    require_allowed(refusal, action=action, offer_id=offer.id, status=offer.status)
    offer.status = status
    db.session.flush()
    return offer, role


def _announce_offer(
    actor: User, offer: Offer, notification_type: NotificationType, verb: str, card_title: str
) -> None:
    add_offer_card(offer, actor.id, card_title)
    announce_action(
        actor,
        [offer.buyer_id, *offer.home.seller_ids],
        notification_type,
        f"{verb} {format_price(offer.amount)}.",
        home_id=offer.home_id,
        target_id=offer.id,
    )
