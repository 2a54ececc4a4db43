from datetime import time, timedelta

from sqlalchemy import select

from dev.seed.clock import rewind_clock
from fanlight.core.clock import get_uk_today
from fanlight.core.database import db
from fanlight.models.accounts import User
from fanlight.models.feedback import PriceView
from fanlight.models.homes import Home, HomeStatus
from fanlight.models.viewings import Slot
from fanlight.policies.slot_series import SeriesRule, SlotTime
from fanlight.services.feedback import create_feedback
from fanlight.services.slots import create_series, create_slot
from fanlight.services.viewing_reminders import send_due_reminders
from fanlight.services.viewing_requests import create_viewing_request
from fanlight.services.viewings import book_slot

# Home, buyer, age in days, then the rating, price view and comment if the buyer left feedback.
PAST_VIEWINGS = [
    ("wharf", "buyer", 26, (5, PriceView.FAIR, "The balcony sold it to us.")),
    ("alder", "amara", 10, (4, PriceView.TOO_HIGH, "Lovely light in the front room.")),
    ("alder", "dan", 9, (3, PriceView.TOO_HIGH, "Parking was harder than we expected.")),
    ("alder", "subscriber", 8, (5, PriceView.FAIR, "Just what we hoped for. May we measure up?")),
    ("alder", "mei", 7, (4, PriceView.TOO_HIGH, "Beautiful kitchen, but the bathroom needs work.")),
    ("sion", "amara", 5, (5, PriceView.FAIR, "A wonderful garden, and so quiet.")),
    ("fenwick", "subscriber", 2, None),
    ("fenwick", "buyer", 1, None),
]
# Home, buyer, days ahead and start time.
BOOKINGS = [
    ("alder", "subscriber", 3, time(10, 0)),
    ("alder", "mei", 3, time(10, 45)),
    ("alder", "buyer", 3, time(12, 15)),
    ("sion", "subscriber", 3, time(10, 45)),
    ("royal", "owen", 3, time(10, 45)),
    ("orchard", "subscriber", 3, time(13, 45)),
    ("royal", "buyer", 7, time(11, 30)),
    ("fenwick", "owner", 7, time(10, 45)),
]


def seed_past_viewings(users: dict[str, User], homes: dict[str, Home]) -> None:
    for home_key, buyer_key, age_days, feedback in PAST_VIEWINGS:
        home, buyer = homes[home_key], users[buyer_key]
        slot_time = SlotTime(get_uk_today() - timedelta(days=age_days), time(17, 30), 30)
        with rewind_clock(days=age_days + 2):
            slot = book_slot(buyer, create_slot(home.owner, home.id, slot_time).id)
        with rewind_clock(days=age_days - 1):
            send_due_reminders()
            if feedback:
                create_feedback(buyer, slot.id, *feedback)


def seed_upcoming_viewings(users: dict[str, User], homes: dict[str, Home]) -> None:
    today = get_uk_today()
    rule = SeriesRule(
        start_date=today + timedelta(days=1),
        end_date=today + timedelta(days=24),
        weekdays=[(today + timedelta(days=offset)).isoweekday() for offset in (3, 7)],
        start_time=time(10, 0),
        end_time=time(14, 15),
        duration_min=30,
        gap_minutes=15,
    )
    with rewind_clock(minutes=48):
        for home in homes.values():
            if home.status is HomeStatus.ON_MARKET:
                create_series(home.owner, home.id, rule, dry_run=False)
        for home_key, buyer_key, day_offset, start_time in BOOKINGS:
            starts_at = SlotTime(today + timedelta(days=day_offset), start_time, 30).starts_at
            statement = select(Slot.id).filter_by(home_id=homes[home_key].id, starts_at=starts_at)
            book_slot(users[buyer_key], db.session.scalars(statement).one())
    evening = SlotTime(today + timedelta(days=5), time(18, 0), 30)
    with rewind_clock(minutes=46):
        create_viewing_request(users["amara"], homes["alder"].id, evening)
        create_viewing_request(users["subscriber"], homes["mansions"].id, evening)
