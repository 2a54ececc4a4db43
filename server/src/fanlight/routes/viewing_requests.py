from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest
from fanlight.core.rate_limits import limiter
from fanlight.policies.slot_series import SlotTime
from fanlight.queries import viewing_requests as queries
from fanlight.queries.slot_views import SlotView, load_slot_view
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import PageQuerySchema
from fanlight.schemas.slots import SlotTimeSchema
from fanlight.schemas.viewings import ViewingRequestPageSchema, ViewingRequestSchema, ViewingSchema
from fanlight.services import viewing_requests

blueprint = Blueprint("viewing_requests", __name__)


@blueprint.get("/me/viewing-requests")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ViewingRequestPageSchema)
def list_viewing_requests(page: PageRequest) -> Page[queries.ViewingRequestView]:
    return queries.list_buyer_viewing_requests(get_current_user(), page)


@blueprint.post("/homes/<uuid:home_id>/viewing-requests")
@blueprint.arguments(SlotTimeSchema)
@blueprint.response(201, ViewingRequestSchema)
@limiter.limit("40 per day")
def create_viewing_request(slot_time: SlotTime, home_id: UUID) -> queries.ViewingRequestView:
    request = viewing_requests.create_viewing_request(get_current_user(), home_id, slot_time)
    db.session.commit()
    return queries.load_viewing_request_views(get_current_user(), [request])[0]


@blueprint.post("/viewing-requests/<uuid:request_id>/accept")
@blueprint.response(200, ViewingSchema)
def accept_viewing_request(request_id: UUID) -> SlotView:
    slot = viewing_requests.accept_viewing_request(get_current_user(), request_id)
    db.session.commit()
    return load_slot_view(get_current_user(), slot)


@blueprint.post("/viewing-requests/<uuid:request_id>/decline")
@blueprint.response(204)
def decline_viewing_request(request_id: UUID) -> None:
    viewing_requests.decline_viewing_request(get_current_user(), request_id)
    db.session.commit()


@blueprint.delete("/viewing-requests/<uuid:request_id>")
@blueprint.response(204)
def withdraw_viewing_request(request_id: UUID) -> None:
    viewing_requests.withdraw_viewing_request(get_current_user(), request_id)
    db.session.commit()
