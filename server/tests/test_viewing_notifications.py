from datetime import UTC, datetime, timedelta

import pytest
from icalendar import Calendar

from fanlight.tasks import jobs
from tests.support.factories import SlotFactory
from tests.support.responses import list_notification_types

VIEWING_START = datetime(2030, 7, 10, 13, tzinfo=UTC)


@pytest.fixture
def slot_id(sign_in, owner, buyer, home, clock):
    """Book a viewing at 14:00 UK time in July."""
    clock.move_to(datetime(2030, 7, 1, tzinfo=UTC))
    body = {"date": "2030-07-10", "startTime": "14:00", "durationMin": 30}
    slot = sign_in(owner).post(f"/homes/{home.id}/slots", json=body).json
    return sign_in(buyer).post(f"/slots/{slot['id']}/book").json["id"]


@pytest.fixture
def read_events(run_job, mail_store):
    def read_calendar_events(user):
        run_job(jobs.deliver_emails)
        attachments = (
            next(message.iter_attachments())
            for message in reversed(mail_store.list_messages(user.email))
        )
        return [
            Calendar.from_ical(attachment.get_content()).events[0] for attachment in attachments
        ]

    return read_calendar_events


def test_invitation_gives_a_summer_time_in_utc(slot_id, buyer, read_events):
    [event] = read_events(buyer)

    assert event["dtstart"].to_ical() == b"20300710T130000Z"


def test_seller_gets_the_invitation(slot_id, owner, read_events):
    assert [event["location"] for event in read_events(owner)] == ["14 Alder Road, Bath BA2 3QP"]


def test_change_updates_the_same_calendar_event(sign_in, slot_id, buyer, home, read_events):
    new_slot = SlotFactory(home=home)

    sign_in(buyer).post(f"/slots/{new_slot.id}/book", json={"replacesSlotId": slot_id})

    first, second = read_events(buyer)
    assert (second["uid"], second["sequence"]) == (first["uid"], 1)


def test_cancellation_cancels_the_same_calendar_event(sign_in, slot_id, buyer, read_events):
    sign_in(buyer).post(f"/slots/{slot_id}/cancel")

    first, second = read_events(buyer)
    assert (second["uid"], second["sequence"], second["status"]) == (first["uid"], 1, "CANCELLED")


@pytest.mark.parametrize(
    ("job_offset_hours", "expected_types"),
    [
        ([-25], []),
        ([-23.9, -23.8], ["viewing_reminder"]),
        ([-23.9, -2.9, -2.8], ["viewing_reminder", "viewing_reminder"]),
        ([-23.9, -2.9, 0.6, 0.7], ["feedback_requested", "viewing_reminder", "viewing_reminder"]),
        ([-1, -0.5], ["viewing_reminder"]),
        ([5], ["feedback_requested"]),
    ],
)
def test_each_due_reminder_is_sent_once(
    sign_in, slot_id, buyer, clock, run_job, job_offset_hours, expected_types
):
    for hours in job_offset_hours:
        clock.move_to(VIEWING_START + timedelta(hours=hours))
        run_job(jobs.send_viewing_reminders)

    assert list_notification_types(sign_in(buyer)) == [*expected_types, "viewing_booked"]
