from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest
from fanlight.queries import favourites as queries
from fanlight.queries.home_cards import HomeCardView
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import PageQuerySchema
from fanlight.schemas.home_cards import HomeCardPageSchema
from fanlight.services import favourites

blueprint = Blueprint("favourites", __name__)


@blueprint.get("/me/favourites")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, HomeCardPageSchema)
def list_favourites(page: PageRequest) -> Page[HomeCardView]:
    return queries.list_favourites(get_current_user(), page)


@blueprint.put("/homes/<uuid:home_id>/favourite")
@blueprint.response(204)
def add_favourite(home_id: UUID) -> None:
    favourites.add_favourite(get_current_user(), home_id)
    db.session.commit()


@blueprint.delete("/homes/<uuid:home_id>/favourite")
@blueprint.response(204)
def remove_favourite(home_id: UUID) -> None:
    favourites.remove_favourite(get_current_user(), home_id)
    db.session.commit()
