from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest
from fanlight.core.rate_limits import limiter
from fanlight.models.safety import Block
from fanlight.queries import safety as queries
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import PageQuerySchema, Payload
from fanlight.schemas.safety import BlockPageSchema, ReportRequestSchema
from fanlight.services import safety

blueprint = Blueprint("safety", __name__)


@blueprint.get("/me/blocks")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, BlockPageSchema)
def list_blocks(page: PageRequest) -> Page[Block]:
    return queries.list_blocks(get_current_user(), page)


@blueprint.put("/me/blocks/<uuid:user_id>")
@blueprint.response(204)
def block_user(user_id: UUID) -> None:
    safety.block_user(get_current_user(), user_id)
    db.session.commit()


@blueprint.delete("/me/blocks/<uuid:user_id>")
@blueprint.response(204)
def unblock_user(user_id: UUID) -> None:
    safety.unblock_user(get_current_user(), user_id)
    db.session.commit()


@blueprint.post("/reports")
@blueprint.arguments(ReportRequestSchema)
@blueprint.response(204)
@limiter.limit("20 per day")
def create_report(body: Payload) -> None:
    safety.create_report(get_current_user(), **body)
    db.session.commit()
