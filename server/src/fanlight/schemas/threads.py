from marshmallow import fields

from fanlight.core.errors import ErrorCode
from fanlight.models.threads import MessageKind, ParticipantRole
from fanlight.queries.threads import ThreadFilter
from fanlight.schemas.base import PageSchema, RequestSchema, ResponseSchema, ViewSchema
from fanlight.schemas.fields import Choice, Instant
from fanlight.schemas.home_cards import HomeSummary
from fanlight.schemas.people import PersonSchema


class ThreadRequestSchema(RequestSchema):
    buyer_id = fields.UUID()


class ThreadQuerySchema(RequestSchema):
    filter = Choice(ThreadFilter, load_default=ThreadFilter.ALL)


class MessageSchema(ViewSchema):
    id = fields.UUID()
    thread_id = fields.UUID()
    sequence = fields.Integer()
    sender_id = fields.UUID()
    sender_name = fields.String()
    client_id = fields.String(allow_none=True)
    kind = Choice(MessageKind)
    body = fields.String()
    card_detail = fields.String(allow_none=True)
    card_target_id = fields.UUID(allow_none=True)
    sent_at = Instant(attribute="created_at")
    read_by = fields.List(fields.UUID())


class MessagePageSchema(PageSchema):
    items = fields.Nested(MessageSchema, many=True)


class ReadUpdateSchema(ResponseSchema):
    thread_id = fields.UUID()
    user_id = fields.UUID()
    last_read_sequence = fields.Integer()
    last_read_at = Instant(allow_none=True)


class ParticipantSchema(ReadUpdateSchema):
    role = Choice(ParticipantRole)
    user = fields.Nested(PersonSchema)


class ThreadSchema(ViewSchema):
    id = fields.UUID()
    home_id = fields.UUID()
    home = HomeSummary()
    participant_ids = fields.List(fields.UUID())
    participants = fields.Nested(ParticipantSchema, many=True)
    last_message_at = Instant(allow_none=True)
    last_message = fields.Nested(MessageSchema, allow_none=True)
    unread_count = fields.Integer()
    send_refusal = Choice(ErrorCode, allow_none=True)


class ThreadPageSchema(PageSchema):
    items = fields.Nested(ThreadSchema, many=True)
