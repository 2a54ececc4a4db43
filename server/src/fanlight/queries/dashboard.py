from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from fanlight.core.clock import get_now, get_uk_today
from fanlight.core.database import count_rows, db
from fanlight.models.accounts import User
from fanlight.models.feedback import Feedback
from fanlight.models.homes import Home, PageView
from fanlight.models.offers import Offer, OfferStatus
from fanlight.models.sales import Sale
from fanlight.models.viewings import Slot, SlotStatus
from fanlight.queries.seller_homes import SellerHomeRow, load_seller_homes

CHART_DAY_COUNT = 14


@dataclass(frozen=True)
class DailyCount:
    date: date
    count: int


@dataclass(frozen=True)
class DashboardView:
    record: SellerHomeRow
    daily_views: list[DailyCount]
    upcoming_viewing_count: int
    next_viewing_at: datetime | None
    feedback_count: int
    highest_offer: int | None
    latest_sale: Sale | None


def load_dashboard(user: User, home: Home) -> DashboardView:
    [seller_home] = load_seller_homes(user, [home.id])
    upcoming_viewing_count, next_viewing_at = db.session.execute(
        select(func.count(), func.min(Slot.starts_at)).where(
            Slot.home_id == home.id, Slot.status == SlotStatus.BOOKED, Slot.ends_at > get_now()
        )
    ).one()
    return DashboardView(
        record=seller_home,
        daily_views=_list_daily_views(home.id),
        upcoming_viewing_count=upcoming_viewing_count,
        next_viewing_at=next_viewing_at,
        feedback_count=count_rows(Feedback.home_id == home.id),
        highest_offer=db.session.scalar(
            select(func.max(Offer.amount)).filter_by(home_id=home.id, status=OfferStatus.PENDING)
        ),
        latest_sale=db.session.scalar(
            select(Sale).filter_by(home_id=home.id).order_by(Sale.created_at.desc()).limit(1)
        ),
    )


def _list_daily_views(home_id: UUID) -> list[DailyCount]:
    days = [get_uk_today() - timedelta(days=age) for age in reversed(range(CHART_DAY_COUNT))]
    rows = db.session.execute(
        select(PageView.day, func.count())
        .where(PageView.home_id == home_id, PageView.day >= days[0])
        .group_by(PageView.day)
    )
    count_by_day = dict(rows.all())
    return [DailyCount(day, count_by_day.get(day, 0)) for day in days]
