from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest
from fanlight.core.rate_limits import limiter
from fanlight.policies.agents import InviteAction
from fanlight.queries import agents as queries
from fanlight.queries.home_locks import get_seller_home
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.agents import AgentInvitePageSchema, AgentInviteSchema, InviteRequestSchema
from fanlight.schemas.base import PageQuerySchema, Payload
from fanlight.services import agents

blueprint = Blueprint("agents", __name__)


@blueprint.get("/me/agent-invites")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, AgentInvitePageSchema)
def list_pending_invites(page: PageRequest) -> Page[queries.InviteView]:
    return queries.list_pending_invites(get_current_user(), page)


@blueprint.get("/homes/<uuid:home_id>/agent-invites")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, AgentInvitePageSchema)
def list_home_invites(page: PageRequest, home_id: UUID) -> Page[queries.InviteView]:
    user = get_current_user()
    return queries.list_home_invites(user, get_seller_home(user, home_id), page)


@blueprint.post("/homes/<uuid:home_id>/agent-invites")
@blueprint.arguments(InviteRequestSchema)
@blueprint.response(201, AgentInviteSchema)
@limiter.limit("50 per day")
def invite_agent(body: Payload, home_id: UUID) -> queries.InviteView:
    invite = agents.invite_agent(get_current_user(), home_id, **body)
    db.session.commit()
    return queries.load_invite_view(get_current_user(), invite)


@blueprint.post("/agent-invites/<uuid:invite_id>/accept")
@blueprint.response(200, AgentInviteSchema)
def accept_invite(invite_id: UUID) -> queries.InviteView:
    return _apply_action(invite_id, InviteAction.ACCEPT)


@blueprint.post("/agent-invites/<uuid:invite_id>/decline")
@blueprint.response(200, AgentInviteSchema)
def decline_invite(invite_id: UUID) -> queries.InviteView:
    return _apply_action(invite_id, InviteAction.DECLINE)


@blueprint.post("/agent-invites/<uuid:invite_id>/revoke")
@blueprint.response(200, AgentInviteSchema)
def revoke_invite(invite_id: UUID) -> queries.InviteView:
    return _apply_action(invite_id, InviteAction.REVOKE)


@blueprint.post("/agent-invites/<uuid:invite_id>/resign")
@blueprint.response(200, AgentInviteSchema)
def resign_as_agent(invite_id: UUID) -> queries.InviteView:
    return _apply_action(invite_id, InviteAction.RESIGN)


def _apply_action(invite_id: UUID, action: InviteAction) -> queries.InviteView:
    invite = agents.apply_invite_action(get_current_user(), invite_id, action)
    db.session.commit()
    return queries.load_invite_view(get_current_user(), invite)
