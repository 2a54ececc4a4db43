from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest
from fanlight.queries import viewings as queries
from fanlight.queries.slot_views import SlotView, load_slot_view
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import PageQuerySchema, Payload
from fanlight.schemas.viewings import (
    BookingRequestSchema,
    CancellationRequestSchema,
    ViewingNoteSchema,
    ViewingPageSchema,
    ViewingQuerySchema,
    ViewingSchema,
)
from fanlight.services import viewings

blueprint = Blueprint("viewings", __name__)


@blueprint.get("/me/viewings")
@blueprint.arguments(ViewingQuerySchema, location="query")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ViewingPageSchema)
def list_buyer_viewings(query: Payload, page: PageRequest) -> Page[SlotView]:
    return queries.list_buyer_viewings(get_current_user(), page, **query)


@blueprint.get("/me/schedule")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ViewingPageSchema)
def list_seller_viewings(page: PageRequest) -> Page[SlotView]:
    return queries.list_seller_viewings(get_current_user(), page)


@blueprint.get("/slots/<uuid:slot_id>")
@blueprint.response(200, ViewingSchema)
def get_viewing(slot_id: UUID) -> SlotView:
    return queries.get_viewing(get_current_user(), slot_id)


@blueprint.post("/slots/<uuid:slot_id>/book")
@blueprint.arguments(BookingRequestSchema)
@blueprint.response(200, ViewingSchema)
def book_slot(body: Payload, slot_id: UUID) -> SlotView:
    slot = viewings.book_slot(get_current_user(), slot_id, **body)
    db.session.commit()
    return load_slot_view(get_current_user(), slot)


@blueprint.post("/slots/<uuid:slot_id>/cancel")
@blueprint.arguments(CancellationRequestSchema)
@blueprint.response(200, ViewingSchema)
def cancel_viewing(body: Payload, slot_id: UUID) -> SlotView:
    slot = viewings.cancel_viewing(get_current_user(), slot_id, **body)
    db.session.commit()
    return load_slot_view(get_current_user(), slot)


@blueprint.put("/slots/<uuid:slot_id>/note")
@blueprint.arguments(ViewingNoteSchema)
@blueprint.response(200, ViewingSchema)
def set_viewing_note(body: Payload, slot_id: UUID) -> SlotView:
    slot = viewings.set_buyer_note(get_current_user(), slot_id, **body)
    db.session.commit()
    return load_slot_view(get_current_user(), slot)
