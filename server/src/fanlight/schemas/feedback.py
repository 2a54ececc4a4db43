from marshmallow import fields

from fanlight.models.feedback import PriceView
from fanlight.schemas.base import PageSchema, RequestSchema, ResponseSchema
from fanlight.schemas.fields import BoundedInteger, Choice, Instant, Text
from fanlight.schemas.people import PersonSchema


class FeedbackRequestSchema(RequestSchema):
    rating = BoundedInteger(1, 5, required=True)
    price_view = Choice(PriceView, required=True)
    comment = Text(0, 1000)


class FeedbackSchema(ResponseSchema):
    id = fields.UUID()
    slot_id = fields.UUID()
    home_id = fields.UUID()
    buyer_id = fields.UUID()
    buyer = fields.Nested(PersonSchema)
    rating = fields.Integer()
    price_view = Choice(PriceView)
    comment = fields.String()
    asking_price = fields.Integer(allow_none=True)
    created_at = Instant()


class FeedbackPageSchema(PageSchema):
    items = fields.Nested(FeedbackSchema, many=True)
    average_rating = fields.Float(allow_none=True)
    too_high_count = fields.Integer()
    fair_count = fields.Integer()
    low_count = fields.Integer()
