from dataclasses import dataclass

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from fanlight.core.pagination import Page, PageRequest, fetch_page
from fanlight.models.accounts import User
from fanlight.models.agents import AgentInvite, InviteStatus
from fanlight.models.homes import Home
from fanlight.policies.agents import InviteAction, list_invite_actions
from fanlight.queries.home_cards import HomeCardView, load_home_summaries


@dataclass(frozen=True)
class InviteView:
    record: AgentInvite
    home: HomeCardView
    owner: User
    allowed_actions: list[InviteAction]


def list_home_invites(user: User, home: Home, page: PageRequest) -> Page[InviteView]:
    condition = AgentInvite.home_id == home.id
    if user.id != home.owner_id:
        condition &= AgentInvite.agent_id == user.id
    return _list_invites(user, condition, page)


def list_pending_invites(user: User, page: PageRequest) -> Page[InviteView]:
    return _list_invites(user, build_pending_invite_condition(user), page)


def build_pending_invite_condition(user: User) -> ColumnElement[bool]:
    return (AgentInvite.agent_id == user.id) & (AgentInvite.status == InviteStatus.PENDING)


def load_invite_view(user: User, invite: AgentInvite) -> InviteView:
    return _load_invite_views(user, [invite])[0]


def _list_invites(
    user: User, condition: ColumnElement[bool], page: PageRequest
) -> Page[InviteView]:
    statement = (
        select(AgentInvite)
        .options(joinedload(AgentInvite.agent), joinedload(AgentInvite.home).joinedload(Home.owner))
        .where(condition)
    )
    invite_page = fetch_page(statement, (AgentInvite.created_at, AgentInvite.id), page)
    return Page(_load_invite_views(user, invite_page.items), invite_page.next_cursor)


def _load_invite_views(user: User, invites: list[AgentInvite]) -> list[InviteView]:
    homes = load_home_summaries(user, {invite.home_id for invite in invites})
    return [
        InviteView(
            invite, homes[invite.home_id], invite.home.owner, list_invite_actions(user, invite)
        )
        for invite in invites
    ]
