from marshmallow import fields

from fanlight.models.accounts import ChainPosition, Funding
from fanlight.schemas.base import RequestSchema, ResponseSchema, ViewSchema
from fanlight.schemas.fields import Choice, ExactText, Line
from fanlight.schemas.people import BuyerSchema
from fanlight.schemas.subscriptions import SubscriptionSchema


class AccountNamesSchema(RequestSchema):
    display_name = Line(1, 60)
    agency_name = Line(0, 80, allow_none=True)


class AccountUpdateSchema(AccountNamesSchema):
    funding = Choice(Funding, allow_none=True)
    chain_position = Choice(ChainPosition, allow_none=True)


class PushTokenRequestSchema(RequestSchema):
    push_token = ExactText(1, 512, required=True)


class AccountSchema(ViewSchema, BuyerSchema):
    email = fields.String()
    has_password = fields.Boolean()
    subscription = fields.Nested(SubscriptionSchema)


class AccountCountsSchema(ResponseSchema):
    unread_thread_count = fields.Integer()
    unread_notification_count = fields.Integer()
    buying_turn_count = fields.Integer()
    selling_turn_count = fields.Integer()
    home_count = fields.Integer()
    pending_invite_count = fields.Integer()
    favourite_count = fields.Integer()
    interest_count = fields.Integer()
    saved_search_count = fields.Integer()
