from uuid import UUID

from sqlalchemy import select, update

from fanlight.core.clock import get_now
from fanlight.core.database import add_row, build_not_found_error, db
from fanlight.core.errors import ApiError, ErrorCode, require_allowed
from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import HomeStatus
from fanlight.models.notifications import NotificationType
from fanlight.models.pull_out_marks import PullOutMark
from fanlight.models.safety import Report, ReportReason, ReportTarget
from fanlight.models.sales import Sale, SaleStatus
from fanlight.policies.home_access import is_seller
from fanlight.policies.sales import check_mark
from fanlight.queries.home_locks import lock_parent_home, lock_seller_home
from fanlight.queries.sales import find_mark
from fanlight.services.home_status import change_home_status
from fanlight.services.notifications import notify_users


def create_mark(user: User, home_id: UUID, buyer_id: UUID, note: str = "") -> PullOutMark:
    home = lock_seller_home(user, home_id)
    sale = db.session.scalar(
        select(Sale).filter_by(home_id=home.id, buyer_id=buyer_id).order_by(Sale.created_at.desc())
    )
    if sale is None:
        message = f"buyer_id={buyer_id} has had no accepted offer on home_id={home.id}"
        raise ApiError(ErrorCode.MARK_NOT_ALLOWED, message)
    require_allowed(check_mark(sale, find_mark(sale)), sale_id=sale.id, status=sale.status)
    if sale.status is SaleStatus.IN_PROGRESS:
        change_home_status(home, HomeStatus.ON_MARKET, user, PartyRole.BUYER)
    mark = add_row(PullOutMark(home_id=home.id, buyer_id=buyer_id, marked_by=user.id, note=note))
    body = "A seller has marked you as pulling out of a sale. If that's wrong, you can dispute it."
    _update_buyer_profile(mark, 1, body)
    return mark


def retract_mark(user: User, mark_id: UUID) -> None:
    home, _mark = lock_parent_home(PullOutMark, mark_id)
    # A mark's id is public but its home is not, so the error must not name the home.
    if not is_seller(user, home):
        raise build_not_found_error(PullOutMark, mark_id)
    remove_mark(mark_id)


def remove_mark(mark_id: UUID) -> None:
    _home, mark = lock_parent_home(PullOutMark, mark_id)
    if mark.removed_at is None:
        mark.removed_at = get_now()
        _update_buyer_profile(mark, -1, "A pull-out mark has been removed from your profile.")


def dispute_mark(user: User, mark_id: UUID, details: str) -> None:
    _home, mark = lock_parent_home(PullOutMark, mark_id)
    if mark.buyer_id != user.id or mark.removed_at:
        raise build_not_found_error(PullOutMark, mark_id)
    if mark.is_disputed:
        return
    mark.is_disputed = True
    report = Report(
        reporter_id=user.id,
        target_type=ReportTarget.PULL_OUT_MARK,
        target_id=mark.id,
        reason=ReportReason.INACCURATE,
        details=details,
    )
    add_row(report)


def _update_buyer_profile(mark: PullOutMark, count_change: int, body: str) -> None:
    statement = update(User).filter_by(id=mark.buyer_id)
    db.session.execute(statement.values(pull_out_count=User.pull_out_count + count_change))
    notify_users([mark.buyer_id], NotificationType.MARK_CHANGED, body, target_id=mark.buyer_id)
