from marshmallow import fields

from fanlight.schemas.base import ResponseSchema


class HealthSchema(ResponseSchema):
    status = fields.String(metadata={"enum": ["ok", "degraded"]})
