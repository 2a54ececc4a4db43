import json
from datetime import UTC

from flask_mail import Attachment
from icalendar import Calendar, Event

from fanlight.core.clock import get_now
from fanlight.core.database import get_row
from fanlight.core.mail import send_mail
from fanlight.core.settings import get_settings
from fanlight.models.accounts import User
from fanlight.models.notifications import Notification, NotificationType
from fanlight.models.viewings import Slot
from fanlight.policies.home_access import can_read_address
from fanlight.policies.notifications import RULES, build_link
from fanlight.queries.data_export import load_data_export

CALENDAR_TYPES = (
    NotificationType.VIEWING_BOOKED,
    NotificationType.VIEWING_CHANGED,
    NotificationType.VIEWING_CANCELLED,
)


def send_notification_email(notification: Notification) -> None:
    user = notification.user
    if user.email is None:
        return
    paragraphs = [f"Hello {user.display_name},", notification.body]
    attachments = []
    if notification.type in CALENDAR_TYPES and notification.target_id:
        slot = get_row(Slot, notification.target_id)
        is_cancellation = notification.type is NotificationType.VIEWING_CANCELLED
        address = _find_address(user, slot)
        paragraphs += [address] if address else []
        attachments.append(_build_invitation(slot, user.email, address, is_cancellation))
    if notification.type is NotificationType.DATA_EXPORT:
        content = json.dumps(load_data_export(user), default=str, indent=2, ensure_ascii=False)
        attachments.append(Attachment("fanlight-data.json", "application/json", content.encode()))
    paragraphs.append(f"Open Fanlight: {build_link(notification)}")
    send_mail(user.email, RULES[notification.type].title, "\n\n".join(paragraphs), attachments)


def _find_address(user: User, slot: Slot) -> str | None:
    home = slot.home
    if not can_read_address(user, home):
        return None
    return f"{home.address_line}, {home.town} {home.postcode}"


def _build_invitation(
    slot: Slot, email: str, address: str | None, is_cancellation: bool
) -> Attachment:
    method = "CANCEL" if is_cancellation else "REQUEST"
    event = Event()
    event.add("uid", f"{slot.calendar_uid}@fanlight")
    event.add("sequence", slot.calendar_sequence + (1 if is_cancellation else 0))
    event.add("status", "CANCELLED" if is_cancellation else "CONFIRMED")
    event.add("summary", "Home viewing")
    event.add("dtstamp", get_now())
    event.add("dtstart", slot.starts_at.astimezone(UTC))
    event.add("dtend", slot.ends_at.astimezone(UTC))
    event.add("organizer", f"mailto:{get_settings().mail_sender}")
    event.add("attendee", f"mailto:{email}")
    if address:
        event.add("location", address)
    calendar = Calendar()
    calendar.add("prodid", "-//Fanlight//Viewings//EN")
    calendar.add("version", "2.0")
    calendar.add("method", method)
    calendar.add_component(event)
    content_type = f"text/calendar; charset=utf-8; method={method}"
    return Attachment("viewing.ics", content_type, calendar.to_ical())
