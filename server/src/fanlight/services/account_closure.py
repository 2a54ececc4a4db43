"""Ends everything that an account has open, for its deletion or suspension."""

from sqlalchemy import select

from fanlight.core.database import db, lock_row
from fanlight.models.accounts import PartyRole, User
from fanlight.models.agents import OPEN_INVITE_STATUSES, AgentInvite, InviteStatus
from fanlight.models.homes import LISTED_STATUSES, Home, HomeStatus
from fanlight.policies.agents import InviteAction
from fanlight.queries.buyer_activity import list_active_home_ids
from fanlight.queries.home_locks import lock_homes
from fanlight.queries.open_offers import find_sale_in_progress
from fanlight.services.agents import apply_invite_action
from fanlight.services.auth import revoke_all_sessions
from fanlight.services.buyer_activity import end_buyer_activity
from fanlight.services.home_status import change_home_status
from fanlight.services.sales import cancel_sale

_OPEN_INVITES = select(AgentInvite).where(AgentInvite.status.in_(OPEN_INVITE_STATUSES))


def close_account_activity(user: User) -> None:
    invites = db.session.scalars(_OPEN_INVITES.filter_by(agent_id=user.id))
    home_ids = list_active_home_ids(user) | {invite.home_id for invite in invites}
    for home in lock_homes((Home.owner_id == user.id) | Home.id.in_(home_ids)):
        if home.owner_id == user.id:
            unlist_home(home)
        else:
            end_buyer_activity(user, user, home)
            _cancel_purchase(user, home)
        _close_invite(user, home)
    # The lock waits for a sign-in that is creating a session.
    revoke_all_sessions(lock_row(User, user.id))


def unlist_home(home: Home) -> None:
    if home.status in LISTED_STATUSES:
        change_home_status(home, HomeStatus.WITHDRAWN, None, PartyRole.SELLER)
    elif home.status is HomeStatus.SOLD:
        # No seller can make this change, and a sold home has nothing left to close.
        home.status = HomeStatus.WITHDRAWN


def _cancel_purchase(user: User, home: Home) -> None:
    sale = find_sale_in_progress(home.id)
    if sale and sale.buyer_id == user.id:
        cancel_sale(user, home.id, "The buyer's account was closed.")


def _close_invite(user: User, home: Home) -> None:
    invite = db.session.scalar(_OPEN_INVITES.filter_by(home_id=home.id))
    if invite is None:
        return
    if user.id == home.owner_id:
        apply_invite_action(user, invite.id, InviteAction.REVOKE)
    elif user.id == invite.agent_id:
        is_pending = invite.status is InviteStatus.PENDING
        apply_invite_action(
            user, invite.id, InviteAction.DECLINE if is_pending else InviteAction.RESIGN
        )
