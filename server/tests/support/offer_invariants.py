from sqlalchemy import select

from fanlight.models.homes import Home
from fanlight.models.offers import Offer
from fanlight.models.sales import Sale
from tests.support.factories import session


def assert_offer_invariants(home_id):
    status = session.scalar(select(Home.status).filter_by(id=home_id))
    pending_buyer_ids = session.scalars(
        select(Offer.buyer_id).filter_by(home_id=home_id, status="pending")
    ).all()
    sale_ids = session.scalars(
        select(Sale.id).filter_by(home_id=home_id, status="in_progress")
    ).all()
    assert len(pending_buyer_ids) == len(set(pending_buyer_ids))
    assert status == "on_market" or pending_buyer_ids == []
    assert len(sale_ids) <= (1 if status == "under_offer" else 0)
