from enum import StrEnum, auto

from fanlight.core.errors import ErrorCode, Refusal, list_allowed_actions
from fanlight.models.accounts import PartyRole
from fanlight.models.offers import Offer, OfferStatus

MAX_CHAIN_LENGTH = 100


class OfferAction(StrEnum):
    COUNTER = auto()
    ACCEPT = auto()
    REJECT = auto()
    WITHDRAW = auto()


def check_offer_action(
    offer: Offer, action: OfferAction, role: PartyRole, is_blocked: bool
) -> Refusal:
    """A pending offer implies an on-market home, because other statuses reject pending offers."""
    if offer.status is not OfferStatus.PENDING:
        return ErrorCode.OFFER_NOT_PENDING
    if action is OfferAction.WITHDRAW:
        return None if role is offer.from_role else ErrorCode.FORBIDDEN
    if role is offer.from_role:
        return ErrorCode.NOT_YOUR_TURN
    if is_blocked and action is not OfferAction.REJECT:
        return ErrorCode.BLOCKED
    if action is OfferAction.COUNTER and offer.chain_index + 1 >= MAX_CHAIN_LENGTH:
        return ErrorCode.OFFER_CHAIN_LIMIT
    return None


def list_offer_actions(offer: Offer, role: PartyRole, is_blocked: bool) -> list[OfferAction]:
    return list_allowed_actions(
        {action: check_offer_action(offer, action, role, is_blocked) for action in OfferAction}
    )
