from marshmallow import fields

from fanlight.schemas.base import RequestSchema, ResponseSchema
from fanlight.schemas.fields import Instant, Text


class MarkRequestSchema(RequestSchema):
    buyer_id = fields.UUID(required=True)
    note = Text(0, 300)


class DisputeRequestSchema(RequestSchema):
    details = Text(1, 1000, required=True)


class PullOutMarkSchema(ResponseSchema):
    id = fields.UUID()
    home_id = fields.UUID()
    buyer_id = fields.UUID()
    marked_by = fields.UUID()
    note = fields.String()
    is_disputed = fields.Boolean()
    created_at = Instant()
