from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.models.homes import HomeChild


class PullOutMark(HomeChild):
    """A removed mark keeps its row, so that the seller cannot add it again."""

    __tablename__ = "pull_out_marks"
    __table_args__ = (UniqueConstraint("home_id", "buyer_id"),)

    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    marked_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    note: Mapped[str] = mapped_column(default="")
    is_disputed: Mapped[bool] = mapped_column(default=False)
    removed_at: Mapped[datetime | None]
