from flask_smorest import Blueprint

from fanlight.core.pagination import Page, PageRequest
from fanlight.queries import browse
from fanlight.queries.home_cards import HomeCardView
from fanlight.queries.locations import suggest_locations
from fanlight.queries.search_filters import SearchFilters
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import PageQuerySchema, Payload
from fanlight.schemas.browse import (
    HomeCountsSchema,
    LocationPageSchema,
    LocationQuerySchema,
    SearchFiltersSchema,
    SortQuerySchema,
)
from fanlight.schemas.home_cards import HomeCardPageSchema

blueprint = Blueprint("browse", __name__)


@blueprint.get("/homes")
@blueprint.arguments(SearchFiltersSchema(), location="query")
@blueprint.arguments(SortQuerySchema(), location="query")
@blueprint.arguments(PageQuerySchema(), location="query")
@blueprint.response(200, HomeCardPageSchema)
def list_homes(filters: SearchFilters, query: Payload, page: PageRequest) -> Page[HomeCardView]:
    return browse.list_homes(get_current_user(), filters, query["sort"], page)


@blueprint.get("/home-counts")
@blueprint.arguments(SearchFiltersSchema(), location="query")
@blueprint.arguments(SortQuerySchema(), location="query")
@blueprint.response(200, HomeCountsSchema)
def count_homes(filters: SearchFilters, query: Payload) -> browse.HomeCounts:
    return browse.count_homes(get_current_user(), filters, query["sort"])


@blueprint.get("/locations")
@blueprint.arguments(LocationQuerySchema(), location="query")
@blueprint.response(200, LocationPageSchema)
def list_locations(query: Payload) -> Page[str]:
    return Page(suggest_locations(get_current_user(), **query), None)
