from marshmallow import fields

from fanlight.core.errors import ErrorCode
from fanlight.schemas.base import RequestSchema, ResponseSchema
from fanlight.schemas.fields import Choice, ExactText, Text
from fanlight.schemas.notifications import NotificationEventSchema
from fanlight.schemas.threads import MessageSchema, ReadUpdateSchema


class MessageReadSchema(RequestSchema):
    thread_id = fields.UUID(required=True)


class MessageSendSchema(MessageReadSchema):
    body = Text(1, 2000, required=True)
    client_id = ExactText(1, 64, required=True)


class MessageAckSchema(ResponseSchema):
    client_id = fields.String()
    message = fields.Nested(MessageSchema)


class MessageErrorSchema(ResponseSchema):
    client_id = fields.String(allow_none=True)
    code = Choice(ErrorCode)
    message = fields.String()


SCHEMA_BY_EVENT = {
    "message.send": MessageSendSchema,
    "message.read": MessageReadSchema,
    "message.new": MessageSchema,
    "message.ack": MessageAckSchema,
    "message.error": MessageErrorSchema,
    "read.update": ReadUpdateSchema,
    "notification.new": NotificationEventSchema,
}
