import enum
from datetime import datetime
from typing import Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import ColumnElement, DateTime, Enum, MetaData, Text, exists, func, select
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from fanlight.core.clock import get_now
from fanlight.core.errors import ApiError, ErrorCode


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(enum.StrEnum, values_callable=lambda members: list(map(str, members))),
    }


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


EntityT = TypeVar("EntityT", bound=Entity)

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def get_row(model: type[EntityT], row_id: UUID) -> EntityT:
    """Read the row's current values, replacing any that the session loaded earlier."""
    row = db.session.get(model, row_id, populate_existing=True)
    if row is None:
        raise build_not_found_error(model, row_id)
    return row


def lock_row(model: type[EntityT], row_id: UUID) -> EntityT:
    """Read the row FOR NO KEY UPDATE, which does not block inserts that reference it."""
    row = db.session.get(model, row_id, populate_existing=True, with_for_update={"key_share": True})
    if row is None:
        raise build_not_found_error(model, row_id)
    return row


def add_row(row: EntityT) -> EntityT:
    db.session.add(row)
    db.session.flush()
    return row


def count_rows(*conditions: ColumnElement[bool]) -> int:
    return db.session.execute(select(func.count()).where(*conditions)).scalar_one()


def has_rows(*conditions: ColumnElement[bool]) -> bool:
    return db.session.execute(select(exists().where(*conditions))).scalar_one()


def build_not_found_error(model: type[Entity], row_id: UUID) -> ApiError:
    """Return the one error for absent and hidden rows, so that they are indistinguishable."""
    return ApiError(ErrorCode.NOT_FOUND, f"{model.__name__} id={row_id} was not found")
