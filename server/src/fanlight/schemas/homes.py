from typing import Any

from marshmallow import fields

from fanlight.models.accounts import PartyRole
from fanlight.models.homes import HomeStatus
from fanlight.policies.homes import HomeAction
from fanlight.policies.listing_checklist import ChecklistTopic
from fanlight.schemas.base import RequestSchema, ResponseSchema, ViewSchema
from fanlight.schemas.documents import DocumentSchema
from fanlight.schemas.fields import Choice, Instant, Line, Postcode, Price
from fanlight.schemas.home_cards import LockedPreviewSchema
from fanlight.schemas.interests import InterestSchema, OwnerUpdateSchema
from fanlight.schemas.listing_fields import ListingFieldsSchema
from fanlight.schemas.people import PersonSchema
from fanlight.schemas.photos import PhotoSchema
from fanlight.schemas.viewings import BookingSchema

REQUIRED_FIELD_NAMES = {"address_line", "town", "postcode", "type", "bedrooms", "bathrooms"}


class HomeCreationSchema(ListingFieldsSchema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = field_name in REQUIRED_FIELD_NAMES


class StatusChangeSchema(RequestSchema):
    status = Choice(HomeStatus, required=True)
    asking_price = Price()
    has_early_viewings = fields.Boolean()
    pulled_out_role = Choice(PartyRole)


class PriceChangeSchema(ResponseSchema):
    asking_price = fields.Integer()
    created_at = Instant()


class ChecklistItemSchema(ResponseSchema):
    topic = Choice(ChecklistTopic)
    is_complete = fields.Boolean()


class HomeSchema(ViewSchema, ListingFieldsSchema):
    id = fields.UUID()
    status = Choice(HomeStatus)
    address_line = Line(1, 120, allow_none=True)
    postcode = Postcode(allow_none=True)
    outward_postcode = fields.String()
    owner_id = fields.UUID()
    agent_id = fields.UUID(allow_none=True)
    owner = fields.Nested(PersonSchema)
    agent = fields.Nested(PersonSchema, allow_none=True)
    updated_at = Instant()
    listed_at = Instant(allow_none=True)
    price_reduced_at = Instant(allow_none=True)
    taken_down_at = Instant(allow_none=True)
    photos = fields.Nested(PhotoSchema, many=True)
    documents = fields.Nested(DocumentSchema, many=True)
    price_history = fields.Nested(PriceChangeSchema, many=True)
    owner_updates = fields.Nested(OwnerUpdateSchema, many=True)
    interest_count = fields.Integer()
    is_favourite = fields.Boolean()
    next_slot_starts_at = Instant(allow_none=True)
    booking_opens_at = Instant(allow_none=True)
    my_interest = fields.Nested(InterestSchema, allow_none=True)
    my_booking = fields.Nested(BookingSchema, allow_none=True)
    my_offer_id = fields.UUID(allow_none=True)
    allowed_actions = fields.List(Choice(HomeAction))
    allowed_statuses = fields.List(Choice(HomeStatus))
    checklist = fields.Nested(ChecklistItemSchema, many=True)
    locked_preview = fields.Nested(LockedPreviewSchema, allow_none=True)
