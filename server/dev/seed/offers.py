from sqlalchemy import select

from dev.seed.clock import rewind_clock
from fanlight.core.database import db
from fanlight.models.accounts import User
from fanlight.models.homes import Home, HomeStatus
from fanlight.models.sales import Sale, SaleStep
from fanlight.services.home_status import set_home_status
from fanlight.services.offers import accept_offer, counter_offer, create_offer, reject_offer
from fanlight.services.pull_out_marks import create_mark
from fanlight.services.sales import set_conveyancer, set_sale_step


def seed_sales(users: dict[str, User], homes: dict[str, Home]) -> None:
    wharf, sold_home = homes["wharf"], homes["kipling"]
    with rewind_clock(days=120):
        accept_offer(sold_home.owner, create_offer(users["dan"], sold_home.id, 385_000_00).id)
    with rewind_clock(days=100):
        create_mark(sold_home.owner, sold_home.id, users["dan"].id, "Withdrew before exchange.")
    with rewind_clock(days=90):
        accept_offer(sold_home.owner, create_offer(users["owen"], sold_home.id, 380_000_00).id)
    with rewind_clock(days=20):
        set_home_status(sold_home.owner, sold_home.id, HomeStatus.SOLD)
        accept_offer(wharf.owner, create_offer(users["buyer"], wharf.id, 262_500_00).id)
    sale_id = db.session.scalars(select(Sale.id).filter_by(home_id=wharf.id)).one()
    with rewind_clock(days=17):
        set_conveyancer(users["buyer"], sale_id, "Harbourside Law")
        set_conveyancer(wharf.owner, sale_id, "Milsom & Gay Solicitors")
        set_sale_step(wharf.owner, sale_id, SaleStep.CONVEYANCERS_INSTRUCTED, True)
    with rewind_clock(days=4):
        set_sale_step(users["buyer"], sale_id, SaleStep.SEARCHES, True)


def seed_open_offers(users: dict[str, User], homes: dict[str, Home]) -> None:
    alder, fenwick, subscriber = homes["alder"], homes["fenwick"], users["subscriber"]
    with rewind_clock(days=4):
        reject_offer(alder.owner, create_offer(users["dan"], alder.id, 390_000_00).id)
    with rewind_clock(days=3):
        offer = create_offer(subscriber, alder.id, 405_000_00)
        cash_offer = create_offer(users["amara"], alder.id, 410_000_00, "Cash, and ready to go.")
        create_offer(users["amara"], homes["sion"].id, 1_100_000_00)
    with rewind_clock(days=2):
        offer = counter_offer(alder.owner, offer.id, 422_000_00)
        counter_offer(alder.owner, cash_offer.id, 420_000_00)
    with rewind_clock(minutes=900):
        fenwick_offer = create_offer(subscriber, fenwick.id, 350_000_00)
    with rewind_clock(minutes=240):
        counter_offer(fenwick.owner, fenwick_offer.id, 360_000_00, "We’d leave the appliances.")
    with rewind_clock(minutes=50):
        note = "This is as far as we can go. We can complete whenever suits you."
        counter_offer(subscriber, offer.id, 418_000_00, note)
