from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from fanlight.core.database import db
from fanlight.core.pagination import Page, PageRequest, fetch_page
from fanlight.models.accounts import User
from fanlight.models.homes import Home
from fanlight.models.pull_out_marks import PullOutMark
from fanlight.models.safety import Block, Report, ReportTarget
from fanlight.models.threads import Message

REPORTED_MESSAGE_COUNT = 50


def list_blocks(user: User, page: PageRequest) -> Page[Block]:
    statement = select(Block).options(joinedload(Block.blocked_user)).filter_by(blocker_id=user.id)
    return fetch_page(statement, (Block.created_at, Block.id), page)


def load_reported_content(report: Report) -> list[dict[str, object]]:
    """Return the rows that an operator needs to judge the report."""
    statements: dict[ReportTarget, Select[*tuple[Any, ...]]] = {
        ReportTarget.HOME: select(
            Home.owner_id, Home.status, Home.address_line, Home.town, Home.description
        ).filter_by(id=report.target_id),
        ReportTarget.USER: select(User.display_name, User.agency_name).filter_by(
            id=report.target_id
        ),
        ReportTarget.THREAD: select(Message.sender_id, Message.created_at, Message.body)
        .filter_by(thread_id=report.target_id)
        .order_by(Message.sequence.desc())
        .limit(REPORTED_MESSAGE_COUNT),
        ReportTarget.PULL_OUT_MARK: select(
            PullOutMark.home_id, PullOutMark.marked_by, PullOutMark.note
        ).filter_by(id=report.target_id),
    }
    return [dict(row) for row in db.session.execute(statements[report.target_type]).mappings()]


def list_open_reports() -> Sequence[Report]:
    statement = select(Report).filter_by(resolved_at=None).order_by(Report.created_at)
    return db.session.scalars(statement).all()
