from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.core.database import Entity
from fanlight.models.accounts import User


class ReportTarget(StrEnum):
    HOME = auto()
    USER = auto()
    THREAD = auto()
    PULL_OUT_MARK = auto()


class ReportReason(StrEnum):
    SCAM = auto()
    INACCURATE = auto()
    ABUSIVE = auto()
    OTHER = auto()


class Block(Entity):
    __tablename__ = "blocks"
    __table_args__ = (UniqueConstraint("blocker_id", "blocked_id"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)

    blocked_user: Mapped[User] = relationship(foreign_keys=[blocked_id])


class Report(Entity):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("resolved_at IS NULL")),)

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    target_type: Mapped[ReportTarget]
    target_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    details: Mapped[str] = mapped_column(default="")
    resolution: Mapped[str | None]
    resolved_at: Mapped[datetime | None]
