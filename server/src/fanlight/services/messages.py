"""Messages and read state. The thread's lock orders them, and no home lock is taken."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from fanlight.core.clock import get_now
from fanlight.core.database import add_row, db, lock_row
from fanlight.core.errors import ApiError, ErrorCode, require_allowed
from fanlight.models.accounts import User
from fanlight.models.notifications import NotificationType
from fanlight.models.threads import Message, Participant, Thread
from fanlight.policies.home_access import is_blocked_from_home
from fanlight.policies.threads import check_send_message, require_participant
from fanlight.services.notifications import announce_action, mark_notifications_read

BURST_GAP = timedelta(hours=1)


def send_message(
    user: User, thread_id: UUID, body: str, client_id: str
) -> tuple[Thread, Message, bool]:
    """Return the thread, the message, and whether it is new rather than a retry of `client_id`."""
    thread = lock_row(Thread, thread_id)
    sender = require_participant(user, thread)
    stored = db.session.scalar(select(Message).filter_by(sender_id=user.id, client_id=client_id))
    if stored and stored.thread_id != thread.id:
        message = f"clientId={client_id} belongs to a message in another thread"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, "clientId")
    if stored:
        return thread, stored, False
    is_blocked = is_blocked_from_home(thread.counterpart_id, thread.home)
    require_allowed(check_send_message(thread, is_blocked), thread_id=thread.id)

    recipients = [participant for participant in thread.participants if participant is not sender]
    _notify_burst_start(user, thread, recipients)
    for recipient in recipients:
        recipient.unread_count += 1
    created = append_message(thread, Message(sender_id=user.id, body=body, client_id=client_id))
    _advance_read_position(thread, sender)
    return thread, created, True


def mark_thread_read(user: User, thread_id: UUID) -> tuple[Thread, Participant]:
    thread = lock_row(Thread, thread_id)
    reader = require_participant(user, thread)
    _advance_read_position(thread, reader)
    mark_notifications_read(user, target_id=thread.id)
    return thread, reader


def append_message(thread: Thread, message: Message) -> Message:
    thread.last_sequence += 1
    thread.last_message_at = get_now()
    for participant in thread.participants:
        participant.last_activity_at = thread.last_message_at
    message.thread_id = thread.id
    message.sequence = thread.last_sequence
    return add_row(message)


def _advance_read_position(thread: Thread, participant: Participant) -> None:
    if participant.last_read_sequence < thread.last_sequence:
        participant.last_read_sequence = thread.last_sequence
        participant.last_read_at = get_now()
        participant.unread_count = 0


def _notify_burst_start(sender: User, thread: Thread, recipients: list[Participant]) -> None:
    """A burst ends when its recipient reads the thread, or after BURST_GAP without a message."""
    is_after_gap = thread.last_message_at is None or get_now() - thread.last_message_at > BURST_GAP
    user_ids = [item.user_id for item in recipients if is_after_gap or item.unread_count == 0]
    if user_ids:
        announce_action(
            sender,
            user_ids,
            NotificationType.MESSAGE_RECEIVED,
            "sent you a message.",
            home_id=thread.home_id,
            target_id=thread.id,
        )
