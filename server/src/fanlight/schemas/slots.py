from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from fanlight.core.errors import ErrorCode
from fanlight.models.viewings import MAX_DURATION_MINUTES, MIN_DURATION_MINUTES, SlotStatus
from fanlight.policies.slot_series import SlotTime
from fanlight.schemas.base import PageSchema, Payload, RequestSchema, ResponseSchema
from fanlight.schemas.fields import BoundedInteger, CalendarDate, Choice, Instant, WallTime
from fanlight.schemas.home_cards import HomeSummary
from fanlight.schemas.viewings import (
    BookingSchema,
    SlotSchema,
    TimeIntervalSchema,
    ViewingRequestSchema,
)


class SlotTimeSchema(RequestSchema):
    date = CalendarDate(required=True)
    start_time = WallTime(required=True)
    duration_min = BoundedInteger(MIN_DURATION_MINUTES, MAX_DURATION_MINUTES, required=True)

    @post_load
    def build_slot_time(self, data: Payload, **_kwargs: object) -> SlotTime:
        return SlotTime(**data)


class SeriesRequestSchema(RequestSchema):
    start_date = CalendarDate(required=True)
    end_date = CalendarDate(required=True)
    weekdays = fields.List(BoundedInteger(1, 7), required=True, validate=validate.Length(1, 7))
    start_time = WallTime(required=True)
    end_time = WallTime(required=True)
    duration_min = BoundedInteger(MIN_DURATION_MINUTES, MAX_DURATION_MINUTES, required=True)
    gap_minutes = BoundedInteger(0, 240, required=True)
    dry_run = fields.Boolean()

    @validates_schema
    def validate_order(self, data: Payload, **_kwargs: object) -> None:
        if data["end_date"] < data["start_date"]:
            raise ValidationError("Must not be before startDate.", "endDate")
        if data["end_time"] <= data["start_time"]:
            raise ValidationError("Must be after startTime.", "endTime")


class DayQuerySchema(RequestSchema):
    date = CalendarDate(required=True)


class ScheduleQuerySchema(RequestSchema):
    date = CalendarDate()


class SeriesSlotSchema(TimeIntervalSchema):
    id = fields.UUID(allow_none=True, metadata={"description": "Null in a dry run."})
    status = Choice(SlotStatus)


class SkippedSlotSchema(ResponseSchema):
    date = fields.Date()
    start_time = WallTime()
    reason = Choice(ErrorCode)


class SeriesResultSchema(ResponseSchema):
    created_slots = fields.Nested(SeriesSlotSchema, many=True)
    skipped_slots = fields.Nested(SkippedSlotSchema, many=True)


class SlotPageSchema(PageSchema):
    items = fields.Nested(SlotSchema, many=True)


class ScheduleDaySchema(ResponseSchema):
    date = fields.Date()
    open_count = fields.Integer()
    booked_count = fields.Integer()


class ScheduleSchema(ResponseSchema):
    home = HomeSummary()
    days = fields.Nested(ScheduleDaySchema, many=True)
    selected_date = fields.Date(allow_none=True)
    slots = fields.Nested(SlotSchema, many=True)
    viewing_requests = fields.Nested(ViewingRequestSchema, many=True)
    min_notice_hours = fields.Integer()
    my_booking = fields.Nested(BookingSchema, allow_none=True)
    booking_opens_at = Instant(allow_none=True)
    booking_refusal = Choice(ErrorCode, allow_none=True)
