from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest
from fanlight.models.saved_searches import SavedSearch
from fanlight.queries import saved_searches as queries
from fanlight.queries.search_filters import SearchFilters
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import PageQuerySchema
from fanlight.schemas.browse import SearchFiltersSchema
from fanlight.schemas.saved_searches import SavedSearchPageSchema, SavedSearchSchema
from fanlight.services import saved_searches

blueprint = Blueprint("saved_searches", __name__)


@blueprint.get("/me/saved-searches")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, SavedSearchPageSchema)
def list_saved_searches(page: PageRequest) -> Page[SavedSearch]:
    return queries.list_saved_searches(get_current_user(), page)


@blueprint.post("/me/saved-searches")
@blueprint.arguments(SearchFiltersSchema)
@blueprint.response(201, SavedSearchSchema)
def create_saved_search(filters: SearchFilters) -> SavedSearch:
    search = saved_searches.create_saved_search(get_current_user(), filters)
    db.session.commit()
    return search


@blueprint.delete("/me/saved-searches/<uuid:search_id>")
@blueprint.response(204)
def delete_saved_search(search_id: UUID) -> None:
    saved_searches.delete_saved_search(get_current_user(), search_id)
    db.session.commit()
