from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest
from fanlight.queries import threads as queries
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import PageQuerySchema, Payload
from fanlight.schemas.threads import (
    MessagePageSchema,
    ThreadPageSchema,
    ThreadQuerySchema,
    ThreadRequestSchema,
    ThreadSchema,
)
from fanlight.services import threads

blueprint = Blueprint("threads", __name__)


@blueprint.post("/homes/<uuid:home_id>/threads")
@blueprint.arguments(ThreadRequestSchema)
@blueprint.response(200, ThreadSchema)
def open_thread(body: Payload, home_id: UUID) -> queries.ThreadView:
    thread = threads.open_thread(get_current_user(), home_id, **body)
    db.session.commit()
    return queries.load_thread_view(get_current_user(), thread.id)


@blueprint.get("/threads")
@blueprint.arguments(ThreadQuerySchema, location="query")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ThreadPageSchema)
def list_threads(query: Payload, page: PageRequest) -> Page[queries.ThreadView]:
    return queries.list_threads(get_current_user(), page, query["filter"])


@blueprint.get("/threads/<uuid:thread_id>")
@blueprint.response(200, ThreadSchema)
def get_thread(thread_id: UUID) -> queries.ThreadView:
    return queries.load_thread_view(get_current_user(), thread_id)


@blueprint.get("/threads/<uuid:thread_id>/messages")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, MessagePageSchema)
def list_messages(page: PageRequest, thread_id: UUID) -> Page[queries.MessageView]:
    """List messages newest first."""
    return queries.list_messages(get_current_user(), thread_id, page)
