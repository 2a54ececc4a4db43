from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from fanlight.core.database import add_row, db, get_row
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.models.accounts import User
from fanlight.models.homes import Home
from fanlight.models.safety import Block, Report, ReportReason, ReportTarget
from fanlight.models.threads import Thread
from fanlight.policies.home_access import build_seller_condition, is_seller, require_listed
from fanlight.policies.threads import require_participant
from fanlight.queries.buyer_activity import list_active_home_ids
from fanlight.queries.home_locks import lock_homes
from fanlight.services.buyer_activity import end_buyer_activity


def block_user(user: User, blocked_id: UUID) -> None:
    """Block an account, and end the interests, viewings and offers between the two."""
    if blocked_id == user.id:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"user_id={user.id} cannot block itself")
    blocked = get_row(User, blocked_id)
    is_selling = build_seller_condition(user.id) & Home.id.in_(list_active_home_ids(blocked))
    is_buying = build_seller_condition(blocked.id) & Home.id.in_(list_active_home_ids(user))
    for home in lock_homes(is_selling | is_buying):
        end_buyer_activity(user, blocked if is_seller(user, home) else user, home)
    statement = insert(Block).values(blocker_id=user.id, blocked_id=blocked.id)
    db.session.execute(statement.on_conflict_do_nothing())


def unblock_user(user: User, blocked_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=user.id, blocked_id=blocked_id))


def create_report(
    user: User, target_type: ReportTarget, target_id: UUID, reason: ReportReason, details: str = ""
) -> None:
    if target_type is ReportTarget.HOME:
        require_listed(user, get_row(Home, target_id))
    elif target_type is ReportTarget.THREAD:
        require_participant(user, get_row(Thread, target_id))
    else:
        get_row(User, target_id)
    report = Report(reporter_id=user.id, target_type=target_type, target_id=target_id)
    report.reason, report.details = reason, details
    add_row(report)
