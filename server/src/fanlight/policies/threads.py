from fanlight.core.database import build_not_found_error
from fanlight.core.errors import ErrorCode, Refusal
from fanlight.models.accounts import User
from fanlight.models.homes import HomeStatus
from fanlight.models.threads import Participant, ParticipantRole, Thread


def require_participant(user: User, thread: Thread) -> Participant:
    for participant in thread.participants:
        if participant.user_id == user.id:
            return participant
    raise build_not_found_error(Thread, thread.id)


def check_send_message(thread: Thread, is_blocked: bool) -> Refusal:
    if is_blocked:
        return ErrorCode.BLOCKED
    is_with_former_agent = (
        thread.counterpart_role is ParticipantRole.AGENT
        and thread.counterpart_id != thread.home.agent_id
    )
    has_deleted_account = any(participant.user.deleted_at for participant in thread.participants)
    if thread.home.status is HomeStatus.WITHDRAWN or is_with_former_agent or has_deleted_account:
        return ErrorCode.THREAD_READ_ONLY
    return None
