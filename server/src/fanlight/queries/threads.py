from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from fanlight.core.database import db, get_row
from fanlight.core.errors import Refusal
from fanlight.core.pagination import Page, PageRequest, fetch_page
from fanlight.models.accounts import User
from fanlight.models.threads import Message, Participant, ParticipantRole, Thread
from fanlight.policies.home_access import build_block_condition
from fanlight.policies.threads import check_send_message, require_participant
from fanlight.queries.home_cards import HomeCardView, load_home_summaries


class ThreadFilter(StrEnum):
    ALL = auto()
    UNREAD = auto()
    BUYING = auto()
    SELLING = auto()


@dataclass(frozen=True)
class MessageView:
    record: Message
    sender_name: str
    read_by: list[UUID]


@dataclass(frozen=True)
class ThreadView:
    record: Thread
    home: HomeCardView
    last_message: MessageView | None
    unread_count: int
    send_refusal: Refusal


def list_threads(user: User, page: PageRequest, thread_filter: ThreadFilter) -> Page[ThreadView]:
    statement = select(Participant.thread_id).where(Participant.user_id == user.id)
    if thread_filter is ThreadFilter.UNREAD:
        statement = statement.where(Participant.unread_count > 0)
    if thread_filter is ThreadFilter.BUYING:
        statement = statement.where(Participant.role == ParticipantRole.BUYER)
    if thread_filter is ThreadFilter.SELLING:
        statement = statement.where(Participant.role != ParticipantRole.BUYER)
    id_page = fetch_page(
        statement.where(Participant.last_activity_at.is_not(None)),
        (Participant.last_activity_at, Participant.thread_id),
        page,
    )
    return Page(_load_thread_views(user, id_page.items), id_page.next_cursor)


def load_thread_view(user: User, thread_id: UUID) -> ThreadView:
    return _load_thread_views(user, [get_row(Thread, thread_id).id])[0]


def list_messages(user: User, thread_id: UUID, page: PageRequest) -> Page[MessageView]:
    """List messages newest first."""
    thread = get_row(Thread, thread_id)
    require_participant(user, thread)
    statement = select(Message).options(joinedload(Message.sender)).filter_by(thread_id=thread_id)
    message_page = fetch_page(statement, (Message.sequence,), page)
    views = [build_message_view(thread, message) for message in message_page.items]
    return Page(views, message_page.next_cursor)


def build_message_view(thread: Thread, message: Message) -> MessageView:
    read_by = [
        participant.user_id
        for participant in thread.participants
        if participant.last_read_sequence >= message.sequence
    ]
    return MessageView(message, message.sender.display_name, read_by)


def _load_thread_views(user: User, thread_ids: Sequence[UUID]) -> list[ThreadView]:
    is_last_message = and_(Message.thread_id == Thread.id, Message.sequence == Thread.last_sequence)
    rows = db.session.execute(
        select(Thread, Message, build_block_condition(Thread.counterpart_id))
        .join(Thread.home)
        .outerjoin(Message, is_last_message)
        .options(
            contains_eager(Thread.home),
            selectinload(Thread.participants).joinedload(Participant.user),
            joinedload(Message.sender),
        )
        .where(Thread.id.in_(thread_ids))
    ).all()
    homes = load_home_summaries(user, {row[0].home_id for row in rows})
    views = {
        thread.id: ThreadView(
            record=thread,
            home=homes[thread.home_id],
            last_message=build_message_view(thread, message) if message else None,
            unread_count=require_participant(user, thread).unread_count,
            send_refusal=check_send_message(thread, is_blocked),
        )
        for thread, message, is_blocked in rows
    }
    return [views[thread_id] for thread_id in thread_ids]
