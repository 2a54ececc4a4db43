from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.models.accounts import User
from fanlight.models.homes import HomeChild


class Interest(HomeChild):
    __tablename__ = "interests"
    __table_args__ = (
        UniqueConstraint("home_id", "buyer_id"),
        Index(None, "home_id", "created_at", "id"),
        Index(None, "buyer_id", "created_at", "id"),
    )

    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    note: Mapped[str] = mapped_column(default="")

    buyer: Mapped[User] = relationship()


class OwnerUpdate(HomeChild):
    __tablename__ = "owner_updates"
    __table_args__ = (Index(None, "home_id", "created_at"),)

    body: Mapped[str]
