"""Who may see a home, its address and its shared documents."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_

from fanlight.core.database import build_not_found_error, has_rows
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import Home, HomeChild, HomeStatus
from fanlight.models.interests import Interest
from fanlight.models.safety import Block
from fanlight.models.sales import Sale
from fanlight.models.viewings import RESERVED_STATUSES, Slot
from fanlight.policies.subscriptions import has_plus_access

UserIdOperand = UUID | SQLColumnExpression[UUID | None]


class Visibility(StrEnum):
    FULL = auto()
    LOCKED = auto()
    UNLISTED = auto()


def get_visibility(status: HomeStatus, *, is_seller: bool, has_plus: bool) -> Visibility:
    if is_seller:
        return Visibility.FULL
    if status in (HomeStatus.DRAFT, HomeStatus.WITHDRAWN):
        return Visibility.UNLISTED
    if status == HomeStatus.OFF_MARKET and not has_plus:
        return Visibility.LOCKED
    return Visibility.FULL


def get_home_visibility(user: User, home: Home) -> Visibility:
    has_plus = has_plus_access(user.subscription)
    return get_visibility(home.status, is_seller=is_seller(user, home), has_plus=has_plus)


def is_seller(user: User, home: Home) -> bool:
    return user.id in home.seller_ids


def require_listed(user: User, home: Home) -> None:
    if get_home_visibility(user, home) is Visibility.UNLISTED:
        raise build_not_found_error(Home, home.id)


def require_readable(user: User, home: Home) -> None:
    require_listed(user, home)
    if get_home_visibility(user, home) is Visibility.LOCKED:
        message = f"home_id={home.id} has status=off_market and requires a subscription"
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, message)


def require_seller(user: User, home: Home) -> None:
    require_listed(user, home)
    if not is_seller(user, home):
        raise ApiError(ErrorCode.FORBIDDEN, f"user_id={user.id} does not sell home_id={home.id}")


def require_party_role(user: User, home: Home, row: HomeChild, buyer_id: UUID | None) -> PartyRole:
    """Return the user's side of `row`, which is hidden from accounts on neither side."""
    if user.id == buyer_id:
        return PartyRole.BUYER
    if is_seller(user, home):
        return PartyRole.SELLER
    raise build_not_found_error(type(row), row.id)


def can_read_address(user: User, home: Home) -> bool:
    if get_home_visibility(user, home) is not Visibility.FULL:
        return False
    return has_rows(Home.id == home.id, build_address_condition(user.id))


def is_blocked_from_home(buyer_id: UUID, home: Home) -> bool:
    return has_rows(Home.id == home.id, build_block_condition(buyer_id))


def build_seller_condition(user_id: UserIdOperand) -> ColumnElement[bool]:
    return or_(Home.owner_id == user_id, Home.agent_id == user_id)


def build_address_condition(user_id: UserIdOperand) -> ColumnElement[bool]:
    """Match the homes that the user sells, has booked to view, or had an offer accepted on."""
    has_viewing = exists().where(
        Slot.home_id == Home.id, Slot.booked_by == user_id, Slot.status.in_(RESERVED_STATUSES)
    )
    has_sale = exists().where(Sale.home_id == Home.id, Sale.buyer_id == user_id)
    return or_(build_seller_condition(user_id), has_viewing, has_sale)


def build_interest_condition(user_id: UserIdOperand) -> ColumnElement[bool]:
    conditions = (Interest.home_id == Home.id, Interest.buyer_id == user_id)
    return exists().where(*conditions).correlate_except(Interest)


def build_block_condition(buyer_id: UserIdOperand) -> ColumnElement[bool]:
    """Match the homes with a block, in either direction, between the buyer and a seller."""
    seller_ids = [Home.owner_id, Home.agent_id]
    is_between_parties = or_(
        and_(Block.blocker_id == buyer_id, Block.blocked_id.in_(seller_ids)),
        and_(Block.blocked_id == buyer_id, Block.blocker_id.in_(seller_ids)),
    )
    return exists().where(is_between_parties).correlate_except(Block)
