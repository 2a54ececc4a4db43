from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest
from fanlight.policies.slot_series import SeriesRule, SlotTime
from fanlight.queries import slots as queries
from fanlight.queries.home_locks import get_readable_home
from fanlight.queries.slot_views import SlotView, load_slot_view
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import PageQuerySchema, Payload
from fanlight.schemas.slots import (
    DayQuerySchema,
    ScheduleQuerySchema,
    ScheduleSchema,
    SeriesRequestSchema,
    SeriesResultSchema,
    SlotPageSchema,
    SlotTimeSchema,
)
from fanlight.schemas.viewings import SlotSchema
from fanlight.services import slots

blueprint = Blueprint("slots", __name__)


@blueprint.get("/homes/<uuid:home_id>/slots")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, SlotPageSchema)
def list_slots(page: PageRequest, home_id: UUID) -> Page[SlotView]:
    user = get_current_user()
    return queries.list_slots(user, get_readable_home(user, home_id), page)


@blueprint.get("/homes/<uuid:home_id>/schedule")
@blueprint.arguments(ScheduleQuerySchema, location="query")
@blueprint.response(200, ScheduleSchema)
def get_schedule(query: Payload, home_id: UUID) -> queries.Schedule:
    """List the days that have upcoming slots, and the slots of the day nearest `date`."""
    user = get_current_user()
    return queries.load_schedule(user, get_readable_home(user, home_id), query.get("date"))


@blueprint.post("/homes/<uuid:home_id>/slots")
@blueprint.arguments(SlotTimeSchema)
@blueprint.response(201, SlotSchema)
def create_slot(slot_time: SlotTime, home_id: UUID) -> SlotView:
    slot = slots.create_slot(get_current_user(), home_id, slot_time)
    db.session.commit()
    return load_slot_view(get_current_user(), slot)


@blueprint.post("/homes/<uuid:home_id>/slot-series")
@blueprint.arguments(SeriesRequestSchema)
@blueprint.response(200, SeriesResultSchema)
def create_slot_series(body: Payload, home_id: UUID) -> slots.SeriesResult:
    dry_run = body.pop("dry_run", False)
    result = slots.create_series(get_current_user(), home_id, SeriesRule(**body), dry_run)
    db.session.commit()
    return result


@blueprint.delete("/homes/<uuid:home_id>/slots")
@blueprint.arguments(DayQuerySchema, location="query")
@blueprint.response(204)
def delete_day_slots(query: Payload, home_id: UUID) -> None:
    """Delete one day's open slots."""
    slots.delete_day_slots(get_current_user(), home_id, query["date"])
    db.session.commit()


@blueprint.delete("/slots/<uuid:slot_id>")
@blueprint.response(204)
def delete_slot(slot_id: UUID) -> None:
    slots.delete_slot(get_current_user(), slot_id)
    db.session.commit()
