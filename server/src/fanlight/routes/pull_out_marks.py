from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.models.pull_out_marks import PullOutMark
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import Payload
from fanlight.schemas.pull_out_marks import (
    DisputeRequestSchema,
    MarkRequestSchema,
    PullOutMarkSchema,
)
from fanlight.services import pull_out_marks

blueprint = Blueprint("pull_out_marks", __name__)


@blueprint.post("/homes/<uuid:home_id>/pull-out-marks")
@blueprint.arguments(MarkRequestSchema)
@blueprint.response(201, PullOutMarkSchema)
def create_mark(body: Payload, home_id: UUID) -> PullOutMark:
    mark = pull_out_marks.create_mark(get_current_user(), home_id, **body)
    db.session.commit()
    return mark


@blueprint.delete("/pull-out-marks/<uuid:mark_id>")
@blueprint.response(204)
def retract_mark(mark_id: UUID) -> None:
    pull_out_marks.retract_mark(get_current_user(), mark_id)
    db.session.commit()


@blueprint.post("/pull-out-marks/<uuid:mark_id>/dispute")
@blueprint.arguments(DisputeRequestSchema)
@blueprint.response(204)
def dispute_mark(body: Payload, mark_id: UUID) -> None:
    pull_out_marks.dispute_mark(get_current_user(), mark_id, **body)
    db.session.commit()
