from marshmallow import fields

from fanlight.models.accounts import PartyRole
from fanlight.models.viewings import SlotStatus
from fanlight.policies.viewings import SlotAction
from fanlight.queries.viewings import ViewingPeriod
from fanlight.schemas.base import PageSchema, RequestSchema, ResponseSchema, ViewSchema
from fanlight.schemas.feedback import FeedbackSchema
from fanlight.schemas.fields import Choice, Instant, Text, UkTimeText
from fanlight.schemas.home_cards import HomeSummary
from fanlight.schemas.people import BuyerSchema


class BookingRequestSchema(RequestSchema):
    replaces_slot_id = fields.UUID(allow_none=True)


class CancellationRequestSchema(RequestSchema):
    reason = Text(0, 300)


class ViewingNoteSchema(RequestSchema):
    note = Text(0, 1000, required=True)


class ViewingQuerySchema(RequestSchema):
    period = Choice(ViewingPeriod, load_default=ViewingPeriod.UPCOMING)


class TimeIntervalSchema(ResponseSchema):
    starts_at = Instant()
    ends_at = Instant()
    date = UkTimeText("%Y-%m-%d", "starts_at")
    start_time = UkTimeText("%H:%M", "starts_at")
    duration_min = fields.Integer()


class BookingSchema(TimeIntervalSchema):
    id = fields.UUID()


class SlotSchema(ViewSchema, BookingSchema):
    home_id = fields.UUID()
    status = Choice(SlotStatus)
    booked_by = fields.UUID(allow_none=True)
    buyer = fields.Nested(BuyerSchema, allow_none=True)
    is_buyer_interested = fields.Boolean()
    has_clash = fields.Boolean()
    cancelled_by_role = Choice(PartyRole, allow_none=True)
    cancellation_reason = fields.String()
    allowed_actions = fields.List(Choice(SlotAction))


class ViewingSchema(SlotSchema):
    home = HomeSummary()
    buyer_note = fields.String(allow_none=True)
    feedback = fields.Nested(FeedbackSchema, allow_none=True)


class ViewingPageSchema(PageSchema):
    items = fields.Nested(ViewingSchema, many=True)


class ViewingRequestSchema(ViewSchema, BookingSchema):
    home = HomeSummary()
    buyer = fields.Nested(BuyerSchema)
    expires_at = Instant()


class ViewingRequestPageSchema(PageSchema):
    items = fields.Nested(ViewingRequestSchema, many=True)
