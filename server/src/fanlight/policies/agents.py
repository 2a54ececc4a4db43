from enum import StrEnum, auto

from fanlight.core.errors import ErrorCode, Refusal, list_allowed_actions
from fanlight.models.accounts import User
from fanlight.models.agents import OPEN_INVITE_STATUSES, AgentInvite, InviteStatus


class InviteAction(StrEnum):
    ACCEPT = auto()
    DECLINE = auto()
    REVOKE = auto()
    RESIGN = auto()


REQUIRED_STATUSES = {
    InviteAction.ACCEPT: (InviteStatus.PENDING,),
    InviteAction.DECLINE: (InviteStatus.PENDING,),
    InviteAction.REVOKE: OPEN_INVITE_STATUSES,
    InviteAction.RESIGN: (InviteStatus.ACCEPTED,),
}


def check_invite_action(user: User, invite: AgentInvite, action: InviteAction) -> Refusal:
    actor_id = invite.home.owner_id if action is InviteAction.REVOKE else invite.agent_id
    if user.id != actor_id:
        return ErrorCode.FORBIDDEN
    return None if invite.status in REQUIRED_STATUSES[action] else ErrorCode.INVITE_CLOSED


def list_invite_actions(user: User, invite: AgentInvite) -> list[InviteAction]:
    return list_allowed_actions(
        {action: check_invite_action(user, invite, action) for action in InviteAction}
    )
