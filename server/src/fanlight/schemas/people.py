"""Accounts as other accounts see them."""

from marshmallow import fields

from fanlight.models.accounts import ChainPosition, Funding
from fanlight.schemas.base import ResponseSchema
from fanlight.schemas.fields import Choice, Instant


class PersonSchema(ResponseSchema):
    id = fields.UUID()
    display_name = fields.String()
    is_agent = fields.Boolean()
    agency_name = fields.String(allow_none=True)
    created_at = Instant()


class BuyingPositionSchema(ResponseSchema):
    funding = Choice(Funding, allow_none=True)
    chain_position = Choice(ChainPosition, allow_none=True)


class BuyerSchema(PersonSchema, BuyingPositionSchema):
    pull_out_count = fields.Integer()
