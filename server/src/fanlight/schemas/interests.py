from marshmallow import fields

from fanlight.queries.interests import InterestFilter
from fanlight.schemas.base import PageSchema, RequestSchema, ResponseSchema
from fanlight.schemas.fields import Choice, Instant, Text
from fanlight.schemas.people import BuyerSchema
from fanlight.schemas.seller_homes import DailyCountSchema


class InterestRequestSchema(RequestSchema):
    note = Text(0, 300)


class InterestQuerySchema(RequestSchema):
    filter = Choice(InterestFilter, load_default=InterestFilter.ALL)


class InterestSchema(ResponseSchema):
    id = fields.UUID()
    home_id = fields.UUID()
    buyer_id = fields.UUID()
    buyer = fields.Nested(BuyerSchema)
    note = fields.String()
    created_at = Instant()


class InterestPageSchema(PageSchema):
    items = fields.Nested(InterestSchema, many=True)


class InterestSummarySchema(ResponseSchema):
    total_count = fields.Integer()
    this_month_count = fields.Integer()
    growth = fields.Nested(DailyCountSchema, many=True)


class OwnerUpdateRequestSchema(RequestSchema):
    body = Text(1, 500, required=True)


class OwnerUpdateSchema(ResponseSchema):
    id = fields.UUID()
    body = fields.String()
    created_at = Instant()
