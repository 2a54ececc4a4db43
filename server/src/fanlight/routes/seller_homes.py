from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.pagination import Page, PageRequest
from fanlight.queries import seller_homes
from fanlight.queries.dashboard import DashboardView, load_dashboard
from fanlight.queries.home_locks import get_seller_home
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import PageQuerySchema, Payload
from fanlight.schemas.seller_homes import (
    DashboardSchema,
    SellerHomePageSchema,
    SellerHomeQuerySchema,
)

blueprint = Blueprint("seller_homes", __name__)


@blueprint.get("/me/homes")
@blueprint.arguments(SellerHomeQuerySchema, location="query")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, SellerHomePageSchema)
def list_seller_homes(query: Payload, page: PageRequest) -> Page[seller_homes.SellerHomeRow]:
    return seller_homes.list_seller_homes(get_current_user(), page, **query)


@blueprint.get("/homes/<uuid:home_id>/dashboard")
@blueprint.response(200, DashboardSchema)
def get_dashboard(home_id: UUID) -> DashboardView:
    return load_dashboard(get_current_user(), get_seller_home(get_current_user(), home_id))
