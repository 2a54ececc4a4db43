from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.pagination import PageRequest
from fanlight.models.feedback import Feedback
from fanlight.queries import feedback as queries
from fanlight.queries.home_locks import get_seller_home
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import PageQuerySchema, Payload
from fanlight.schemas.feedback import FeedbackPageSchema, FeedbackRequestSchema, FeedbackSchema
from fanlight.services import feedback

blueprint = Blueprint("feedback", __name__)


@blueprint.post("/slots/<uuid:slot_id>/feedback")
@blueprint.arguments(FeedbackRequestSchema)
@blueprint.response(201, FeedbackSchema)
def create_feedback(body: Payload, slot_id: UUID) -> Feedback:
    created = feedback.create_feedback(get_current_user(), slot_id, **body)
    db.session.commit()
    return created


@blueprint.get("/homes/<uuid:home_id>/feedback")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, FeedbackPageSchema)
def list_feedback(page: PageRequest, home_id: UUID) -> queries.FeedbackPage:
    return queries.list_feedback(get_seller_home(get_current_user(), home_id), page)
