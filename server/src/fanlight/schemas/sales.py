from marshmallow import fields

from fanlight.models.accounts import PartyRole
from fanlight.models.sales import SaleStatus, SaleStep
from fanlight.policies.sales import SaleAction
from fanlight.schemas.base import RequestSchema, ResponseSchema, ViewSchema
from fanlight.schemas.fields import Choice, Instant, Text
from fanlight.schemas.home_cards import HomeSummary
from fanlight.schemas.people import BuyerSchema
from fanlight.schemas.pull_out_marks import PullOutMarkSchema


class StepUpdateSchema(RequestSchema):
    step = Choice(SaleStep, required=True)
    is_complete = fields.Boolean(required=True)


class ConveyancerUpdateSchema(RequestSchema):
    conveyancer = Text(0, 200, required=True)


class SaleCancellationSchema(RequestSchema):
    reason = Text(0, 300)
    pulled_out_role = Choice(PartyRole)


class StepProgressSchema(ResponseSchema):
    step = Choice(SaleStep)
    completed_at = Instant(allow_none=True)


class SaleProgressSchema(ResponseSchema):
    id = fields.UUID()
    status = Choice(SaleStatus)
    steps = fields.Nested(StepProgressSchema, many=True)


class SaleSchema(ViewSchema, SaleProgressSchema):
    home_id = fields.UUID()
    offer_id = fields.UUID()
    home = HomeSummary()
    buyer = fields.Nested(BuyerSchema)
    amount = fields.Integer()
    my_role = Choice(PartyRole)
    buyer_conveyancer = fields.String()
    seller_conveyancer = fields.String()
    pulled_out_role = Choice(PartyRole, allow_none=True)
    cancellation_reason = fields.String()
    pull_out_mark = fields.Nested(PullOutMarkSchema, allow_none=True)
    created_at = Instant()
    closed_at = Instant(allow_none=True)
    allowed_actions = fields.List(Choice(SaleAction))
