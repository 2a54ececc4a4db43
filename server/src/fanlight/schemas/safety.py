from marshmallow import fields, validate

from fanlight.models.safety import ReportReason, ReportTarget
from fanlight.schemas.base import PageSchema, RequestSchema, ResponseSchema
from fanlight.schemas.fields import Choice, Instant, Text
from fanlight.schemas.people import PersonSchema


class ReportRequestSchema(RequestSchema):
    # A mark is reported by disputing it.
    target_type = Choice(
        ReportTarget, required=True, validate=validate.NoneOf([ReportTarget.PULL_OUT_MARK])
    )
    target_id = fields.UUID(required=True)
    reason = Choice(ReportReason, required=True)
    details = Text(0, 1000)


class BlockSchema(ResponseSchema):
    id = fields.UUID()
    blocked_user = fields.Nested(PersonSchema)
    created_at = Instant()


class BlockPageSchema(PageSchema):
    items = fields.Nested(BlockSchema, many=True)
