from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.models.homes import HomeChild


class Favourite(HomeChild):
    __tablename__ = "favourites"
    __table_args__ = (
        UniqueConstraint("home_id", "user_id"),
        Index(None, "user_id", "created_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
