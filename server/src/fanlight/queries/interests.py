from dataclasses import dataclass
from enum import StrEnum, auto
from itertools import accumulate
from uuid import UUID

from sqlalchemy import Date, func, select
from sqlalchemy.orm import contains_eager

from fanlight.core.clock import UK_TIME_ZONE, get_uk_today
from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest, fetch_page
from fanlight.models.accounts import ChainPosition, Funding, User
from fanlight.models.homes import Home
from fanlight.models.interests import Interest
from fanlight.queries.dashboard import DailyCount
from fanlight.queries.home_cards import HomeCardView, load_home_cards


class InterestFilter(StrEnum):
    ALL = auto()
    READY_TO_BUY = auto()
    NO_PULL_OUTS = auto()


@dataclass(frozen=True)
class InterestSummary:
    total_count: int
    this_month_count: int
    # The running total at the end of each day that gained a buyer.
    growth: list[DailyCount]


def find_interest(user: User, home_id: UUID) -> Interest | None:
    return db.session.scalar(select(Interest).filter_by(home_id=home_id, buyer_id=user.id))


def list_interests(home: Home, page: PageRequest, buyer_filter: InterestFilter) -> Page[Interest]:
    statement = (
        select(Interest)
        .join(Interest.buyer)
        .options(contains_eager(Interest.buyer))
        .where(Interest.home_id == home.id)
    )
    if buyer_filter is InterestFilter.READY_TO_BUY:
        statement = statement.where(
            User.funding.in_([Funding.CASH, Funding.MORTGAGE_AGREED]),
            User.chain_position.is_distinct_from(ChainPosition.HOME_TO_SELL),
        )
    if buyer_filter is InterestFilter.NO_PULL_OUTS:
        statement = statement.where(User.pull_out_count == 0)
    return fetch_page(statement, (Interest.created_at, Interest.id), page)


def load_interest_summary(home: Home) -> InterestSummary:
    uk_day = func.timezone(UK_TIME_ZONE.key, Interest.created_at).cast(Date).label("day")
    rows = db.session.execute(
        select(uk_day, func.count())
        .where(Interest.home_id == home.id)
        .group_by("day")
        .order_by("day")
    )
    count_by_day = dict(rows.all())
    month_start = get_uk_today().replace(day=1)
    return InterestSummary(
        total_count=sum(count_by_day.values()),
        this_month_count=sum(count for day, count in count_by_day.items() if day >= month_start),
        growth=list(map(DailyCount, count_by_day, accumulate(count_by_day.values()))),
    )


def list_interest_homes(user: User, page: PageRequest) -> Page[HomeCardView]:
    statement = select(Interest.home_id).where(Interest.buyer_id == user.id)
    id_page = fetch_page(statement, (Interest.created_at, Interest.id), page)
    return Page(load_home_cards(user, id_page.items), id_page.next_cursor)
