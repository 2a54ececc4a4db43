"""Matches new listings against saved searches, with the condition that Browse uses."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from fanlight.core.database import db, get_row, has_rows
from fanlight.models.accounts import User
from fanlight.models.homes import Home, HomeStatus
from fanlight.models.notifications import NotificationType
from fanlight.models.saved_searches import PendingSearchAlert, SavedSearch
from fanlight.policies.home_access import build_block_condition, build_interest_condition
from fanlight.queries.search_filters import SearchFilters, build_match_condition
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
    for user_id in _find_matching_user_ids(home):
        notify_users([user_id], NotificationType.SEARCH_MATCH, body, home_id=home.id)
    db.session.delete(pending_alert)
    return True


def _find_matching_user_ids(home: Home) -> set[UUID]:
    candidates = db.session.scalars(
        select(SavedSearch)
        .join(Home, Home.id == home.id)
        .options(joinedload(SavedSearch.user).joinedload(User.subscription))
        .where(
            SavedSearch.location_key.in_(["", home.town_key, home.outward_postcode]),
            SavedSearch.user_id.not_in(home.seller_ids),
            # Interested buyers have their own notification.
            ~build_interest_condition(SavedSearch.user_id),
            ~build_block_condition(SavedSearch.user_id),
        )
    ).all()
    return {search.user_id for search in candidates if _is_match(search, home)}


def _is_match(search: SavedSearch, home: Home) -> bool:
    condition = build_match_condition(search.user, SearchFilters(**search.filters))
    return has_rows(Home.id == home.id, condition)
