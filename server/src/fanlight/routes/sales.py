from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.queries.sales import SaleView, load_sale_view
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import Payload
from fanlight.schemas.sales import (
    ConveyancerUpdateSchema,
    SaleCancellationSchema,
    SaleSchema,
    StepUpdateSchema,
)
from fanlight.services import sales

blueprint = Blueprint("sales", __name__)


@blueprint.get("/sales/<uuid:sale_id>")
@blueprint.response(200, SaleSchema)
def get_sale(sale_id: UUID) -> SaleView:
    return load_sale_view(get_current_user(), sale_id)


@blueprint.patch("/sales/<uuid:sale_id>/steps")
@blueprint.arguments(StepUpdateSchema)
@blueprint.response(200, SaleSchema)
def set_sale_step(body: Payload, sale_id: UUID) -> SaleView:
    sales.set_sale_step(get_current_user(), sale_id, **body)
    db.session.commit()
    return load_sale_view(get_current_user(), sale_id)


@blueprint.put("/sales/<uuid:sale_id>/conveyancer")
@blueprint.arguments(ConveyancerUpdateSchema)
@blueprint.response(200, SaleSchema)
def set_conveyancer(body: Payload, sale_id: UUID) -> SaleView:
    """Set the conveyancer of the caller's side."""
    sales.set_conveyancer(get_current_user(), sale_id, **body)
    db.session.commit()
    return load_sale_view(get_current_user(), sale_id)


@blueprint.post("/homes/<uuid:home_id>/sale/cancel")
@blueprint.arguments(SaleCancellationSchema)
@blueprint.response(200, SaleSchema)
def cancel_sale(body: Payload, home_id: UUID) -> SaleView:
    sale = sales.cancel_sale(get_current_user(), home_id, **body)
    db.session.commit()
    return load_sale_view(get_current_user(), sale.id)
