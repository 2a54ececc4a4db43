from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from fanlight.core.money import MAX_PRICE
from fanlight.models.homes import LISTED_STATUSES, MAX_ROOM_COUNT, HomeStatus
from fanlight.models.key_facts import HomeType, Tenure
from fanlight.queries.browse import BrowseSort
from fanlight.queries.search_filters import SearchFilters
from fanlight.schemas.base import PageSchema, Payload, RequestSchema, ResponseSchema
from fanlight.schemas.fields import BoundedInteger, Choice, Line


class SearchFiltersSchema(RequestSchema):
    status = Choice(HomeStatus, validate=validate.OneOf(LISTED_STATUSES))
    town = Line(0, 80, metadata={"description": "A town or a postcode."})
    min_price = BoundedInteger(0, MAX_PRICE, strict=False)
    max_price = BoundedInteger(0, MAX_PRICE, strict=False)
    min_bedrooms = BoundedInteger(0, MAX_ROOM_COUNT, strict=False)
    types = fields.List(Choice(HomeType), validate=validate.Length(max=len(HomeType)))
    tenure = Choice(Tenure)
    has_parking = fields.Boolean()
    has_outdoor_space = fields.Boolean()
    is_chain_free = fields.Boolean()

    @validates_schema
    def validate_price_range(self, data: Payload, **_kwargs: object) -> None:
        if data.get("min_price", 0) > data.get("max_price", MAX_PRICE):
            raise ValidationError("Must not be less than minPrice.", "maxPrice")

    @post_load
    def build_filters(self, data: Payload, **_kwargs: object) -> SearchFilters:
        return SearchFilters(**data)


class SortQuerySchema(RequestSchema):
    sort = Choice(BrowseSort, load_default=BrowseSort.NEWEST)


class LocationQuerySchema(RequestSchema):
    query = Line(0, 80, load_default="")


class LocationPageSchema(PageSchema):
    items = fields.List(fields.String())


class HomeCountsSchema(ResponseSchema):
    total_count = fields.Integer()
    locked_count = fields.Integer()
    count_limit = fields.Integer(metadata={"description": "Counting stops once past this value."})
