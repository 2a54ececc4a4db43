from uuid import UUID

from fanlight.core.database import add_row, build_not_found_error
from fanlight.core.errors import ApiError, ErrorCode, require_allowed
from fanlight.models.accounts import User
from fanlight.models.agents import AgentInvite, InviteStatus
from fanlight.models.notifications import NotificationType
from fanlight.policies.agents import InviteAction, check_invite_action
from fanlight.policies.home_access import is_blocked_from_home
from fanlight.policies.homes import check_invite_agent
from fanlight.queries.auth import find_user
from fanlight.queries.home_locks import lock_parent_home, lock_seller_home
from fanlight.queries.open_offers import find_open_offer_id
from fanlight.services.interests import withdraw_interest
from fanlight.services.notifications import announce_action
from fanlight.services.threads import add_agent_to_threads, remove_agent_from_threads
from fanlight.services.viewings import withdraw_pending_request

OUTCOMES = {
    InviteAction.ACCEPT: (InviteStatus.ACCEPTED, "is now your agent"),
    InviteAction.DECLINE: (InviteStatus.DECLINED, "declined your invitation"),
    InviteAction.REVOKE: (InviteStatus.REVOKED, "no longer needs you to represent their home"),
    InviteAction.RESIGN: (InviteStatus.RESIGNED, "has stopped representing your home"),
}


def invite_agent(user: User, home_id: UUID, email: str) -> AgentInvite:
    """Invite an agent. A unique index refuses a second open invite for the home."""
    home = lock_seller_home(user, home_id)
    require_allowed(check_invite_agent(user, home), home_id=home.id, status=home.status)
    agent = find_user(email)
    is_available = agent and agent.is_agent and agent.id != user.id and not agent.suspended_at
    if agent is None or not is_available or is_blocked_from_home(agent.id, home):
        raise ApiError(ErrorCode.AGENT_NOT_FOUND, "email matches no agent account", "email")
    _require_no_open_offer(home.id, agent.id)
    text = "has invited you to represent their home."
    announce_action(user, [agent.id], NotificationType.AGENT_INVITED, text)
    return add_row(AgentInvite(home_id=home.id, agent_id=agent.id))


def apply_invite_action(user: User, invite_id: UUID, action: InviteAction) -> AgentInvite:
    home, invite = lock_parent_home(AgentInvite, invite_id)
    party_ids = [home.owner_id, invite.agent_id]
    if user.id not in party_ids:
        raise build_not_found_error(AgentInvite, invite_id)
    require_allowed(check_invite_action(user, invite, action), action=action, status=invite.status)
    if action is InviteAction.ACCEPT:
        _require_no_open_offer(home.id, user.id)
        home.agent_id = user.id
        add_agent_to_threads(home, user.id)
        withdraw_interest(user, home.id)
        withdraw_pending_request(user, home.id)
    elif invite.status is InviteStatus.ACCEPTED:
        home.agent_id = None
        remove_agent_from_threads(home, invite.agent_id)
    invite.status, phrase = OUTCOMES[action]
    announce_action(user, party_ids, NotificationType.AGENT_CHANGED, f"{phrase}.")
    return invite


def _require_no_open_offer(home_id: UUID, agent_id: UUID) -> None:
    if find_open_offer_id(home_id, agent_id):
        message = f"agent_id={agent_id} has an open offer on home_id={home_id}"
        raise ApiError(ErrorCode.AGENT_HAS_OFFER, message)
