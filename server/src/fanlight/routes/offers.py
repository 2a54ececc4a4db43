from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest
from fanlight.queries import offers as queries
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import PageQuerySchema, Payload
from fanlight.schemas.offers import (
    OfferChainSchema,
    OfferPageSchema,
    OfferQuerySchema,
    OfferRequestSchema,
    OfferSchema,
)
from fanlight.services import offers

blueprint = Blueprint("offers", __name__)


@blueprint.get("/me/offers")
@blueprint.arguments(OfferQuerySchema, location="query")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, OfferPageSchema)
def list_offers(query: Payload, page: PageRequest) -> Page[queries.OfferView]:
    """List the latest offer of each chain."""
    return queries.list_latest_offers(get_current_user(), page, **query)


@blueprint.get("/offers/<uuid:offer_id>")
@blueprint.response(200, OfferSchema)
def get_offer(offer_id: UUID) -> queries.OfferView:
    user = get_current_user()
    return queries.load_offer_view(user, queries.get_offer(user, offer_id))


@blueprint.get("/offers/<uuid:offer_id>/chain")
@blueprint.response(200, OfferChainSchema)
def get_offer_chain(offer_id: UUID) -> queries.OfferChain:
    user = get_current_user()
    return queries.load_offer_chain(user, queries.get_offer(user, offer_id))


@blueprint.post("/homes/<uuid:home_id>/offers")
@blueprint.arguments(OfferRequestSchema)
@blueprint.response(201, OfferSchema)
def create_offer(body: Payload, home_id: UUID) -> queries.OfferView:
    offer = offers.create_offer(get_current_user(), home_id, **body)
    db.session.commit()
    return queries.load_offer_view(get_current_user(), offer)


@blueprint.post("/offers/<uuid:offer_id>/counter")
@blueprint.arguments(OfferRequestSchema)
@blueprint.response(201, OfferSchema)
def counter_offer(body: Payload, offer_id: UUID) -> queries.OfferView:
    offer = offers.counter_offer(get_current_user(), offer_id, **body)
    db.session.commit()
    return queries.load_offer_view(get_current_user(), offer)


@blueprint.post("/offers/<uuid:offer_id>/accept")
@blueprint.response(200, OfferSchema)
def accept_offer(offer_id: UUID) -> queries.OfferView:
    offer = offers.accept_offer(get_current_user(), offer_id)
    db.session.commit()
    return queries.load_offer_view(get_current_user(), offer)


@blueprint.post("/offers/<uuid:offer_id>/reject")
@blueprint.response(200, OfferSchema)
def reject_offer(offer_id: UUID) -> queries.OfferView:
    offer = offers.reject_offer(get_current_user(), offer_id)
    db.session.commit()
    return queries.load_offer_view(get_current_user(), offer)


@blueprint.post("/offers/<uuid:offer_id>/withdraw")
@blueprint.response(200, OfferSchema)
def withdraw_offer(offer_id: UUID) -> queries.OfferView:
    offer = offers.withdraw_offer(get_current_user(), offer_id)
    db.session.commit()
    return queries.load_offer_view(get_current_user(), offer)
