from collections.abc import Mapping
from typing import Any

from marshmallow import Schema, fields

from fanlight.core.storage import FileVariant
from fanlight.models.homes import HomeStatus
from fanlight.models.key_facts import HomeType, Season
from fanlight.policies.home_access import Visibility
from fanlight.queries.home_cards import HomeCardView
from fanlight.schemas.base import PageSchema, ResponseSchema, ViewSchema
from fanlight.schemas.fields import CardPhotoUrls, Choice, Instant, MediaUrl


class PriceBandSchema(ResponseSchema):
    min = fields.Integer()
    max = fields.Integer(allow_none=True)


class UnlistedCardSchema(ViewSchema):
    card_type = fields.String(metadata={"enum": [Visibility.UNLISTED.value]})
    id = fields.UUID()


class BasicCardSchema(ViewSchema):
    id = fields.UUID()
    status = Choice(HomeStatus)
    town = fields.String()
    type = Choice(HomeType)
    bedrooms = fields.Integer()


class LockedPreviewSchema(ResponseSchema):
    price_band = fields.Nested(PriceBandSchema, allow_none=True)
    blurred_cover = fields.String(allow_none=True)


class LockedCardSchema(BasicCardSchema, LockedPreviewSchema):
    card_type = fields.String(metadata={"enum": [Visibility.LOCKED.value]})


class ReadableCardSchema(BasicCardSchema):
    card_type = fields.String(metadata={"enum": [Visibility.FULL.value]})
    asking_price = fields.Integer(allow_none=True)
    area_name = fields.String(allow_none=True)
    outward_postcode = fields.String()
    is_seller = fields.Boolean()


class FullCardSchema(ReadableCardSchema):
    bathrooms = fields.Integer()
    floor_area_sq_ft = fields.Integer(allow_none=True)
    photo_urls = CardPhotoUrls(attribute="photo_handles")
    move_season = Choice(Season, allow_none=True)
    move_year = fields.Integer(allow_none=True)
    price_reduced_at = Instant(allow_none=True)
    next_slot_starts_at = Instant(allow_none=True)
    interest_count = fields.Integer(allow_none=True)
    has_agent = fields.Boolean()
    is_new = fields.Boolean()
    is_favourite = fields.Boolean()


class FullSummarySchema(ReadableCardSchema):
    address_line = fields.String(allow_none=True)
    postcode = fields.String(allow_none=True)
    cover_url = MediaUrl(FileVariant.CARD_PHOTO, "cover_handle", allow_none=True)
    seller_name = fields.String()


class HomeUnion(fields.Field[HomeCardView]):
    """Dumps a home with the schema for its `cardType`, so that a locked home exposes no more."""

    def __init__(self, component_name: str, full_schema: Schema, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.component_name = component_name
        self.schemas: Mapping[Visibility, Schema] = {
            Visibility.FULL: full_schema,
            Visibility.LOCKED: LockedCardSchema(),
            Visibility.UNLISTED: UnlistedCardSchema(),
        }

    def _serialize(
        self, value: HomeCardView | None, attr: str | None, obj: Any, **kwargs: Any
    ) -> Any:
        return self.schemas[value.card_type].dump(value) if value else None


class HomeSummary(HomeUnion):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__("HomeSummary", FullSummarySchema(), **kwargs)


class HomeCardPageSchema(PageSchema):
    items = fields.List(HomeUnion("HomeCard", FullCardSchema()))
