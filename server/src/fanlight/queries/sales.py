from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from fanlight.core.database import db, get_row
from fanlight.models.accounts import PartyRole, User
from fanlight.models.pull_out_marks import PullOutMark
from fanlight.models.sales import Sale
from fanlight.policies.home_access import require_party_role
from fanlight.policies.sales import SaleAction, list_sale_actions
from fanlight.queries.home_cards import HomeCardView, load_home_summary


@dataclass(frozen=True)
class SaleView:
    record: Sale
    home: HomeCardView
    amount: int
    my_role: PartyRole
    pull_out_mark: PullOutMark | None
    allowed_actions: list[SaleAction]


def load_sale_view(user: User, sale_id: UUID) -> SaleView:
    sale = get_row(Sale, sale_id)
    role = require_party_role(user, sale.home, sale, sale.buyer_id)
    mark = find_mark(sale)
    return SaleView(
        record=sale,
        home=load_home_summary(user, sale.home_id),
        amount=sale.offer.amount,
        my_role=role,
        pull_out_mark=mark if mark and not mark.removed_at else None,
        allowed_actions=list_sale_actions(sale, role, mark),
    )


def find_mark(sale: Sale) -> PullOutMark | None:
    statement = select(PullOutMark).filter_by(home_id=sale.home_id, buyer_id=sale.buyer_id)
    return db.session.scalar(statement)
