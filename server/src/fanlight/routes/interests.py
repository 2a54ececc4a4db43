from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest
from fanlight.models.interests import Interest, OwnerUpdate
from fanlight.queries import interests as queries
from fanlight.queries.home_cards import HomeCardView
from fanlight.queries.home_locks import get_seller_home
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import PageQuerySchema, Payload
from fanlight.schemas.home_cards import HomeCardPageSchema
from fanlight.schemas.interests import (
    InterestPageSchema,
    InterestQuerySchema,
    InterestRequestSchema,
    InterestSchema,
    InterestSummarySchema,
    OwnerUpdateRequestSchema,
    OwnerUpdateSchema,
)
from fanlight.services import interests

blueprint = Blueprint("interests", __name__)


@blueprint.put("/homes/<uuid:home_id>/interest")
@blueprint.arguments(InterestRequestSchema)
@blueprint.response(200, InterestSchema)
def register_interest(body: Payload, home_id: UUID) -> Interest:
    interest = interests.register_interest(get_current_user(), home_id, **body)
    db.session.commit()
    return interest


@blueprint.delete("/homes/<uuid:home_id>/interest")
@blueprint.response(204)
def withdraw_interest(home_id: UUID) -> None:
    interests.withdraw_interest(get_current_user(), home_id)
    db.session.commit()


@blueprint.get("/homes/<uuid:home_id>/interests")
@blueprint.arguments(InterestQuerySchema, location="query")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, InterestPageSchema)
def list_interests(query: Payload, page: PageRequest, home_id: UUID) -> Page[Interest]:
    home = get_seller_home(get_current_user(), home_id)
    return queries.list_interests(home, page, query["filter"])


@blueprint.get("/homes/<uuid:home_id>/interest-summary")
@blueprint.response(200, InterestSummarySchema)
def get_interest_summary(home_id: UUID) -> queries.InterestSummary:
    return queries.load_interest_summary(get_seller_home(get_current_user(), home_id))


@blueprint.get("/me/interests")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, HomeCardPageSchema)
def list_interest_homes(page: PageRequest) -> Page[HomeCardView]:
    return queries.list_interest_homes(get_current_user(), page)


@blueprint.post("/homes/<uuid:home_id>/updates")
@blueprint.arguments(OwnerUpdateRequestSchema)
@blueprint.response(201, OwnerUpdateSchema)
def create_owner_update(body: Payload, home_id: UUID) -> OwnerUpdate:
    owner_update = interests.create_owner_update(get_current_user(), home_id, **body)
    db.session.commit()
    return owner_update
