from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.models.homes import HomeChild

MAX_PHOTO_COUNT = 30


class Photo(HomeChild):
    """Positions are contiguous from 0, which is the cover."""

    __tablename__ = "photos"
    __table_args__ = (
        UniqueConstraint("home_id", "position", deferrable=True, initially="DEFERRED"),
        CheckConstraint(f"position >= 0 AND position < {MAX_PHOTO_COUNT}", "position"),
    )

    file_handle: Mapped[str]
    client_id: Mapped[str | None]
    position: Mapped[int]
    width: Mapped[int]
    height: Mapped[int]
    blurred_data_uri: Mapped[str] = mapped_column(deferred=True)
    caption: Mapped[str] = mapped_column(default="")
    is_floor_plan: Mapped[bool] = mapped_column(default=False)
