from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest
from fanlight.queries import notifications as queries
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import PageQuerySchema, Payload
from fanlight.schemas.notifications import (
    NotificationPageSchema,
    NotificationPreferencePageSchema,
    NotificationReadRequestSchema,
    PreferenceUpdateSchema,
)
from fanlight.services import notifications

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/me/notifications")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, NotificationPageSchema)
def list_notifications(page: PageRequest) -> Page[queries.NotificationView]:
    return queries.list_notifications(get_current_user(), page)


@blueprint.post("/me/notifications/read")
@blueprint.arguments(NotificationReadRequestSchema)
@blueprint.response(204)
def mark_notifications_read(body: Payload) -> None:
    notifications.mark_notifications_read(get_current_user(), **body)
    db.session.commit()


@blueprint.get("/me/notification-preferences")
@blueprint.response(200, NotificationPreferencePageSchema)
def list_notification_preferences() -> Page[queries.NotificationPreference]:
    return Page(queries.list_preferences(get_current_user()), None)


@blueprint.patch("/me/notification-preferences")
@blueprint.arguments(PreferenceUpdateSchema)
@blueprint.response(204)
def update_notification_preference(body: Payload) -> None:
    notifications.update_preference(get_current_user(), **body)
    db.session.commit()
