from marshmallow import fields

from fanlight.models.agents import InviteStatus
from fanlight.policies.agents import InviteAction
from fanlight.schemas.base import PageSchema, RequestSchema, ViewSchema
from fanlight.schemas.fields import Choice, Email, Instant
from fanlight.schemas.home_cards import HomeSummary
from fanlight.schemas.people import PersonSchema


class InviteRequestSchema(RequestSchema):
    email = Email(required=True)


class AgentInviteSchema(ViewSchema):
    id = fields.UUID()
    home_id = fields.UUID()
    agent_id = fields.UUID()
    status = Choice(InviteStatus)
    home = HomeSummary()
    owner = fields.Nested(PersonSchema)
    agent = fields.Nested(PersonSchema)
    created_at = Instant()
    allowed_actions = fields.List(Choice(InviteAction))


class AgentInvitePageSchema(PageSchema):
    items = fields.Nested(AgentInviteSchema, many=True)
