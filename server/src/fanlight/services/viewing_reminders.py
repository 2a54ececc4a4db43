from datetime import datetime, timedelta

from sqlalchemy import select

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.models.notifications import NotificationType
from fanlight.models.viewings import Slot, SlotStatus
from fanlight.services.notifications import notify_users
from fanlight.services.viewing_events import notify_viewing_parties

REMINDER_LEAD_TIMES = (timedelta(hours=24), timedelta(hours=3))
REMINDER_BATCH_SIZE = 200


def get_next_reminder_time(slot: Slot) -> datetime:
    """Return the next lead time that is still ahead, or the end, when feedback is requested."""
    due_times = (slot.starts_at - lead_time for lead_time in REMINDER_LEAD_TIMES)
    return next((due_at for due_at in due_times if due_at > get_now()), slot.ends_at)


def send_due_reminders() -> int:
    """Process one batch of bookings, and return its size."""
    now = get_now()
    slots = db.session.scalars(
        select(Slot)
        .where(Slot.status == SlotStatus.BOOKED, Slot.reminder_due_at <= now)
        .limit(REMINDER_BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    for slot in slots:
        if slot.ends_at <= now:
            _complete_viewing(slot)
            continue
        if now < slot.starts_at:
            notify_viewing_parties(slot, NotificationType.VIEWING_REMINDER)
        slot.reminder_due_at = get_next_reminder_time(slot)
    return len(slots)


def _complete_viewing(slot: Slot) -> None:
    slot.status = SlotStatus.COMPLETED
    slot.reminder_due_at = None
    notify_users(
        [slot.get_buyer().id],
        NotificationType.FEEDBACK_REQUESTED,
        "Tell the seller what you thought. Only they will see it.",
        home_id=slot.home_id,
        target_id=slot.id,
    )
