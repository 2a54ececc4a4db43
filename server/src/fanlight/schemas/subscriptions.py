from marshmallow import fields

from fanlight.core.integrations import SubscriptionPlan, SubscriptionStatus
from fanlight.schemas.base import RequestSchema, ResponseSchema
from fanlight.schemas.fields import Choice, ExactText, Instant


class ReceiptRequestSchema(RequestSchema):
    receipt = ExactText(1, 20_000, required=True)


class SubscriptionSchema(ResponseSchema):
    status = Choice(SubscriptionStatus)
    plan = Choice(SubscriptionPlan, allow_none=True)
    current_period_end = Instant(allow_none=True)
    access_ends_at = Instant(allow_none=True)
    has_access = fields.Boolean()
    is_granted = fields.Boolean()
