"""Threads and their participants. Each function needs the home's lock."""

from uuid import UUID

from sqlalchemy import delete, literal, select
from sqlalchemy.dialects.postgresql import insert

from fanlight.core.clock import get_now
from fanlight.core.database import add_row, build_not_found_error, db, get_row, has_rows, lock_row
from fanlight.core.errors import ApiError, ErrorCode, require_allowed
from fanlight.models.accounts import User
from fanlight.models.homes import Home
from fanlight.models.interests import Interest
from fanlight.models.threads import Participant, ParticipantRole, Thread
from fanlight.models.viewings import ViewingRequest
from fanlight.policies.home_access import (
    is_blocked_from_home,
    is_seller,
    require_readable,
    require_seller,
)
from fanlight.policies.homes import check_edit, check_start_thread
from fanlight.policies.threads import require_participant


def open_thread(user: User, home_id: UUID, buyer_id: UUID | None = None) -> Thread:
    """Find or start the caller's thread.

    A seller passes `buyer_id` for a buyer's thread, or omits it for the owner and agent's thread.
    """
    home = lock_row(Home, home_id)
    if buyer_id is not None:
        require_seller(user, home)
        thread = _open_thread_with_buyer(home, buyer_id)
    elif is_seller(user, home):
        thread = _open_agent_thread(home)
    else:
        require_readable(user, home)
        thread = _open_buyer_thread(home, user)
    # An empty thread appears only in the inbox of the account that opened it.
    participant = require_participant(user, thread)
    participant.last_activity_at = participant.last_activity_at or get_now()
    return thread


def find_thread(home: Home, counterpart_id: UUID, role: ParticipantRole) -> Thread | None:
    return db.session.scalar(
        select(Thread).filter_by(
            home_id=home.id, counterpart_id=counterpart_id, counterpart_role=role
        )
    )


def create_thread(home: Home, counterpart_id: UUID, role: ParticipantRole) -> Thread:
    role_by_user_id = {home.owner_id: ParticipantRole.OWNER, counterpart_id: role}
    if home.agent_id:
        role_by_user_id.setdefault(home.agent_id, ParticipantRole.AGENT)
    thread = Thread(home_id=home.id, counterpart_id=counterpart_id, counterpart_role=role)
    thread.participants = [
        Participant(user_id=user_id, role=role) for user_id, role in role_by_user_id.items()
    ]
    return add_row(thread)


def add_agent_to_threads(home: Home, agent_id: UUID) -> None:
    agent_role = literal(ParticipantRole.AGENT.value).cast(Participant.role.type)
    rows = select(Thread.id, literal(agent_id), agent_role, Thread.last_message_at).where(
        Thread.home_id == home.id, Thread.counterpart_role == ParticipantRole.BUYER
    )
    statement = insert(Participant).from_select(
        ["thread_id", "user_id", "role", "last_activity_at"], rows
    )
    db.session.execute(statement.on_conflict_do_nothing())


def remove_agent_from_threads(home: Home, agent_id: UUID) -> None:
    # Locking the threads waits for messages that are being delivered to the agent.
    thread_ids = (
        select(Thread.id)
        .filter_by(home_id=home.id, counterpart_role=ParticipantRole.BUYER)
        .with_for_update(key_share=True)
    )
    statement = delete(Participant).filter_by(user_id=agent_id, role=ParticipantRole.AGENT)
    db.session.execute(statement.where(Participant.thread_id.in_(thread_ids)))


def _open_buyer_thread(home: Home, buyer: User) -> Thread:
    if thread := find_thread(home, buyer.id, ParticipantRole.BUYER):
        return thread
    refusal = check_start_thread(buyer, home, is_blocked_from_home(buyer.id, home))
    require_allowed(refusal, home_id=home.id, status=home.status)
    return create_thread(home, buyer.id, ParticipantRole.BUYER)


def _open_thread_with_buyer(home: Home, buyer_id: UUID) -> Thread:
    # A booking or an offer has already created the thread, to hold its card.
    has_made_contact = (
        find_thread(home, buyer_id, ParticipantRole.BUYER)
        or has_rows(Interest.home_id == home.id, Interest.buyer_id == buyer_id)
        or has_rows(ViewingRequest.home_id == home.id, ViewingRequest.buyer_id == buyer_id)
    )
    if not has_made_contact:
        raise build_not_found_error(User, buyer_id)
    return _open_buyer_thread(home, get_row(User, buyer_id))


def _open_agent_thread(home: Home) -> Thread:
    if home.agent_id is None:
        raise ApiError(ErrorCode.OWN_HOME, f"home_id={home.id} has no agent to message")
    if thread := find_thread(home, home.agent_id, ParticipantRole.AGENT):
        return thread
    require_allowed(check_edit(home), home_id=home.id, status=home.status)
    return create_thread(home, home.agent_id, ParticipantRole.AGENT)
