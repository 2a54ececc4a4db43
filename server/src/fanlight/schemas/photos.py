from marshmallow import fields

from fanlight.core.storage import FileVariant
from fanlight.models.photos import MAX_PHOTO_COUNT
from fanlight.schemas.base import RequestSchema, ResponseSchema
from fanlight.schemas.fields import BoundedInteger, Line, MediaUrl


class PhotoUpdateSchema(RequestSchema):
    caption = Line(0, 120)
    is_floor_plan = fields.Boolean()


class PhotoPositionSchema(RequestSchema):
    position = BoundedInteger(0, MAX_PHOTO_COUNT - 1, required=True)


class PhotoSchema(ResponseSchema):
    id = fields.UUID()
    file_handle = fields.String()
    url = MediaUrl(FileVariant.FULL_PHOTO, "file_handle")
    thumbnail_url = MediaUrl(FileVariant.CARD_PHOTO, "file_handle")
    position = fields.Integer()
    width = fields.Integer()
    height = fields.Integer()
    caption = fields.String()
    is_floor_plan = fields.Boolean()
