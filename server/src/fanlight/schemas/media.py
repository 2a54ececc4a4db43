from marshmallow import fields

from fanlight.schemas.base import RequestSchema


class MediaQuerySchema(RequestSchema):
    expires = fields.Integer(load_default=0)
    signature = fields.String(load_default="")
