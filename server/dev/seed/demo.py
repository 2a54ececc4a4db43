from datetime import timedelta

from sqlalchemy import delete, update

from dev.seed.accounts import SUBSCRIBER_KEYS, seed_accounts
from dev.seed.clock import rewind_clock
from dev.seed.homes import seed_homes
from dev.seed.offers import seed_open_offers, seed_sales
from dev.seed.threads import seed_threads
from dev.seed.viewings import seed_past_viewings, seed_upcoming_viewings
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.models.accounts import User
from fanlight.models.homes import LISTING_RANK_SEQUENCE, Home, HomeStatus
from fanlight.models.notifications import Notification
from fanlight.models.saved_searches import PendingSearchAlert
from fanlight.queries.search_filters import SearchFilters
from fanlight.services.agents import invite_agent
from fanlight.services.favourites import add_favourite
from fanlight.services.home_status import set_home_status
from fanlight.services.homes import record_page_view, update_home
from fanlight.services.interests import create_owner_update, register_interest
from fanlight.services.safety import block_user
from fanlight.services.saved_searches import create_saved_search

INTEREST_NOTES = {
    "subscriber": "We rent nearby and can wait for you.",
    "helen": "We’ve admired this house for years.",
}
DAILY_VIEW_COUNTS = (2, 3, 2, 5, 6, 5, 4, 3, 4, 8, 11, 9, 7, 8)


def seed_demo_data() -> None:
    users = seed_accounts()
    homes = seed_homes(users)
    _seed_interests(users, homes)
    with rewind_clock(days=14):
        set_home_status(users["owner"], homes["alder"].id, HomeStatus.ON_MARKET)
        set_home_status(users["ravi"], homes["weston"].id, HomeStatus.WITHDRAWN)
    _seed_saved_items(users, homes)
    seed_past_viewings(users, homes)
    with rewind_clock(days=4.1):
        update_home(users["owner"], homes["alder"].id, {"asking_price": 425_000_00})
    seed_sales(users, homes)
    seed_open_offers(users, homes)
    seed_upcoming_viewings(users, homes)
    seed_threads(users, homes)
    _seed_page_views(users, homes)
    invite_agent(users["ravi"], homes["fenwick"].id, str(users["agent"].email))
    block_user(users["buyer"], users["dan"].id)
    _rank_by_listing_time(homes)
    _clear_outboxes()


def _seed_interests(users: dict[str, User], homes: dict[str, Home]) -> None:
    for home_key, first_age_days, step_days in (
        ("alder", 190, 24),
        ("well", 100, 14),
        ("larch", 2, 0.2),
    ):
        for index, key in enumerate(SUBSCRIBER_KEYS):
            if users[key] is not homes[home_key].owner:
                with rewind_clock(days=first_age_days - index * step_days):
                    register_interest(users[key], homes[home_key].id, INTEREST_NOTES.get(key))
    with rewind_clock(days=1.5):
        body = "The roof is finished. We start on the kitchen next and will add photos as we go."
        create_owner_update(users["owner"], homes["well"].id, body)


def _seed_saved_items(users: dict[str, User], homes: dict[str, Home]) -> None:
    with rewind_clock(days=5):
        for key in ("buyer", "subscriber", "mei", "amara"):
            for home_key in ("alder", "fenwick", "sion"):
                add_favourite(users[key], homes[home_key].id)
        for home_key in ("fenwick", "sion"):
            add_favourite(users["owner"], homes[home_key].id)
        add_favourite(users["subscriber"], homes["well"].id)
        for key in ("owner", "buyer", "subscriber"):
            create_saved_search(users[key], SearchFilters(town="Bath", min_bedrooms=3))


def _seed_page_views(users: dict[str, User], homes: dict[str, Home]) -> None:
    visitors = [user for key, user in users.items() if key != "empty"]
    for age_days, view_count in enumerate(reversed(DAILY_VIEW_COUNTS)):
        with rewind_clock(days=age_days):
            for home_key in ("alder", "well", "wharf", "sion"):
                for user in visitors[-view_count:]:
                    record_page_view(user, homes[home_key])


def _rank_by_listing_time(homes: dict[str, Home]) -> None:
    """The history is not written in time order, so Browse's order is assigned afterwards."""
    for home in sorted(homes.values(), key=lambda home: home.listed_at or home.created_at):
        home.listing_rank = db.session.scalar(LISTING_RANK_SEQUENCE.next_value().select())


def _clear_outboxes() -> None:
    """Treat the history as delivered, and all but its last few hours as read."""
    db.session.execute(delete(PendingSearchAlert))
    db.session.execute(update(Notification).values(push_due_at=None, email_due_at=None))
    is_old = Notification.created_at < get_now() - timedelta(hours=5)
    db.session.execute(update(Notification).where(is_old).values(read_at=get_now()))
