from marshmallow import fields

from fanlight.schemas.base import ViewSchema
from fanlight.schemas.fields import Instant
from fanlight.schemas.people import PersonSchema


class ProfileMarkSchema(ViewSchema):
    id = fields.UUID()
    created_at = Instant()
    is_disputed = fields.Boolean()
    note = fields.String(allow_none=True)


class ProfileSchema(ViewSchema, PersonSchema):
    offer_count = fields.Integer()
    listing_count = fields.Integer()
    visit_count = fields.Integer()
    pull_out_marks = fields.Nested(ProfileMarkSchema, many=True)
    is_blocked = fields.Boolean()
