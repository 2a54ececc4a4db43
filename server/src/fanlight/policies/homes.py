"""What an account may do with a home that it can read."""

from enum import StrEnum, auto

from fanlight.core.errors import ErrorCode, Refusal, list_allowed_actions
from fanlight.models.accounts import User
from fanlight.models.homes import LISTED_STATUSES, Home, HomeStatus
from fanlight.policies.home_access import is_seller


class HomeAction(StrEnum):
    MANAGE = auto()
    EDIT = auto()
    DELETE = auto()
    ADD_SLOTS = auto()
    POST_UPDATE = auto()
    INVITE_AGENT = auto()
    REGISTER_INTEREST = auto()
    BOOK_VIEWING = auto()
    MAKE_OFFER = auto()
    MESSAGE = auto()


def check_edit(home: Home) -> Refusal:
    return ErrorCode.HOME_STATUS_CONFLICT if home.status is HomeStatus.SOLD else None


def check_delete(home: Home) -> Refusal:
    return None if home.status is HomeStatus.DRAFT else ErrorCode.HOME_STATUS_CONFLICT


def check_add_slots(home: Home) -> Refusal:
    is_closed = home.status in (HomeStatus.SOLD, HomeStatus.WITHDRAWN)
    return ErrorCode.HOME_STATUS_CONFLICT if is_closed else None


def check_listed(home: Home) -> Refusal:
    return None if home.status in LISTED_STATUSES else ErrorCode.HOME_STATUS_CONFLICT


def check_owner(user: User, home: Home) -> Refusal:
    return None if user.id == home.owner_id else ErrorCode.FORBIDDEN


def check_invite_agent(user: User, home: Home) -> Refusal:
    return check_owner(user, home) or check_edit(home)


def check_buyer(user: User, home: Home, is_blocked: bool) -> Refusal:
    if is_seller(user, home):
        return ErrorCode.OWN_HOME
    return ErrorCode.BLOCKED if is_blocked else None


def check_register_interest(user: User, home: Home, is_blocked: bool) -> Refusal:
    if refusal := check_buyer(user, home, is_blocked):
        return refusal
    return None if home.status is HomeStatus.OFF_MARKET else ErrorCode.HOME_NOT_OFF_MARKET


def check_on_market_buyer(user: User, home: Home, is_blocked: bool) -> Refusal:
    """Guard booking, suggesting a time and making an offer."""
    if refusal := check_buyer(user, home, is_blocked):
        return refusal
    return None if home.status is HomeStatus.ON_MARKET else ErrorCode.HOME_NOT_ON_MARKET


def check_start_thread(user: User, home: Home, is_blocked: bool) -> Refusal:
    return check_buyer(user, home, is_blocked) or check_listed(home)


def list_home_actions(user: User, home: Home, is_blocked: bool) -> list[HomeAction]:
    if is_seller(user, home):
        return list_allowed_actions(
            {
                HomeAction.MANAGE: None,
                HomeAction.EDIT: check_edit(home),
                HomeAction.DELETE: check_delete(home),
                HomeAction.ADD_SLOTS: check_add_slots(home),
                HomeAction.POST_UPDATE: check_listed(home),
                HomeAction.INVITE_AGENT: check_invite_agent(user, home),
            }
        )
    return list_allowed_actions(
        {
            HomeAction.REGISTER_INTEREST: check_register_interest(user, home, is_blocked),
            HomeAction.BOOK_VIEWING: check_on_market_buyer(user, home, is_blocked),
            HomeAction.MAKE_OFFER: check_on_market_buyer(user, home, is_blocked),
            HomeAction.MESSAGE: check_start_thread(user, home, is_blocked),
        }
    )
