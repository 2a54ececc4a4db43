from marshmallow import fields

from fanlight.models.notifications import NotificationType
from fanlight.policies.notifications import NotificationCategory
from fanlight.schemas.base import PageSchema, RequestSchema, ResponseSchema, ViewSchema
from fanlight.schemas.fields import Choice, Instant
from fanlight.schemas.home_cards import HomeSummary


class NotificationEventSchema(ViewSchema):
    id = fields.UUID()
    type = Choice(NotificationType)
    title = fields.String()
    body = fields.String()
    link = fields.String()
    home_id = fields.UUID(allow_none=True)
    is_push_enabled = fields.Boolean()


class NotificationSchema(NotificationEventSchema):
    home = HomeSummary(allow_none=True)
    created_at = Instant()
    read_at = Instant(allow_none=True)


class NotificationPageSchema(PageSchema):
    items = fields.Nested(NotificationSchema, many=True)


class NotificationReadRequestSchema(RequestSchema):
    id = fields.UUID(metadata={"description": "Omit to mark every notification."})


class PreferenceUpdateSchema(RequestSchema):
    category = Choice(NotificationCategory, required=True)
    is_push_enabled = fields.Boolean()
    is_email_enabled = fields.Boolean()


class NotificationPreferenceSchema(ResponseSchema):
    category = Choice(NotificationCategory)
    is_push_enabled = fields.Boolean()
    is_email_enabled = fields.Boolean(allow_none=True)


class NotificationPreferencePageSchema(PageSchema):
    items = fields.Nested(NotificationPreferenceSchema, many=True)
