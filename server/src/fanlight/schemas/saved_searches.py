from marshmallow import fields

from fanlight.schemas.base import PageSchema, ResponseSchema
from fanlight.schemas.browse import SearchFiltersSchema


class SavedSearchSchema(ResponseSchema):
    id = fields.UUID()
    filters = fields.Nested(SearchFiltersSchema)


class SavedSearchPageSchema(PageSchema):
    items = fields.Nested(SavedSearchSchema, many=True)
