from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest, fetch_page
from fanlight.models.feedback import Feedback, PriceView
from fanlight.models.homes import Home


@dataclass(frozen=True)
class FeedbackPage(Page[Feedback]):
    average_rating: float | None
    too_high_count: int
    fair_count: int
    low_count: int


def list_feedback(home: Home, page: PageRequest) -> FeedbackPage:
    statement = select(Feedback).options(joinedload(Feedback.buyer)).filter_by(home_id=home.id)
    feedback_page = fetch_page(statement, (Feedback.created_at, Feedback.id), page)
    totals = db.session.execute(
        select(
            func.avg(Feedback.rating),
            func.count().filter(Feedback.price_view == PriceView.TOO_HIGH),
            func.count().filter(Feedback.price_view == PriceView.FAIR),
            func.count().filter(Feedback.price_view == PriceView.LOW),
        ).where(Feedback.home_id == home.id)
    ).one()
    return FeedbackPage(feedback_page.items, feedback_page.next_cursor, *totals)
