"""Matches new listings against saved searches, with the condition that Browse uses."""

from uuid import UUID

from sqlalchemy import Select, column, exists, func, select, true

from fanlight.core.database import db, get_row
from fanlight.models.homes import Home, HomeStatus
from fanlight.models.notifications import NotificationType
from fanlight.models.saved_searches import PendingSearchAlert, SavedSearch
from fanlight.models.subscriptions import Subscription
from fanlight.policies.home_access import build_block_condition, build_interest_condition
from fanlight.policies.subscriptions import build_plus_access_condition
from fanlight.queries.search_filters import FILTER_TYPES, SearchOperands, build_match_condition
from fanlight.services.notifications import notify_users


def send_next_search_alert() -> bool:
    """Process one pending listing. Return False when none is pending."""
    statement = select(PendingSearchAlert).limit(1).with_for_update(skip_locked=True)
    pending_alert = db.session.scalar(statement)
    if pending_alert is None:
        return False
    home = get_row(Home, pending_alert.home_id)
    availability = "off market" if home.status is HomeStatus.OFF_MARKET else "for sale"
    body = f"A {home.bedrooms} bed home in {home.town}, {availability}, matches your saved search."
    user_ids = _select_matching_user_ids(home)
    notify_users(user_ids, NotificationType.SEARCH_MATCH, body, home_id=home.id)
    db.session.delete(pending_alert)
    return True


def _select_matching_user_ids(home: Home) -> Select[UUID]:
    filters = (
        func.jsonb_to_record(SavedSearch.filters)
        .table_valued(*(column(name, sql_type) for name, sql_type in FILTER_TYPES.items()))
        .render_derived(with_types=True)
    )
    search: SearchOperands = {
        **dict(filters.columns.items()),
        "location_key": SavedSearch.location_key.expression,
        "user_id": SavedSearch.user_id.expression,
        "has_plus": exists().where(
            Subscription.user_id == SavedSearch.user_id, build_plus_access_condition()
        ),
    }
    return (
        select(SavedSearch.user_id)
        .join(filters, true())
        .join(Home, Home.id == home.id)
        .where(
            SavedSearch.location_key.in_(["", home.town_key, home.outward_postcode]),
            SavedSearch.user_id.not_in(home.seller_ids),
            build_match_condition(search),
            # Interested buyers have their own notification.
            ~build_interest_condition(SavedSearch.user_id),
            ~build_block_condition(SavedSearch.user_id),
        )
    )
