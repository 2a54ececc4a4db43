from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select

from fanlight.core.database import db, get_row, lock_row
from fanlight.models.accounts import User
from fanlight.models.homes import Home, HomeChild
from fanlight.policies.home_access import require_readable, require_seller

ChildT = TypeVar("ChildT", bound=HomeChild)


def get_readable_home(user: User, home_id: UUID) -> Home:
    home = get_row(Home, home_id)
    require_readable(user, home)
    return home


def get_seller_home(user: User, home_id: UUID) -> Home:
    home = get_row(Home, home_id)
    require_seller(user, home)
    return home


def lock_readable_home(user: User, home_id: UUID) -> Home:
    home = lock_row(Home, home_id)
    require_readable(user, home)
    return home


def lock_seller_home(user: User, home_id: UUID) -> Home:
    home = lock_row(Home, home_id)
    require_seller(user, home)
    return home


def lock_homes(condition: ColumnElement[bool]) -> Sequence[Home]:
    """Lock in id order, so that two callers cannot deadlock."""
    statement = select(Home).where(condition).order_by(Home.id).with_for_update(key_share=True)
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def lock_parent_home(model: type[ChildT], row_id: UUID) -> tuple[Home, ChildT]:
    """Lock a row's home, then read the row again, as it may have changed during the wait."""
    home = lock_row(Home, get_row(model, row_id).home_id)
    return home, get_row(model, row_id)
