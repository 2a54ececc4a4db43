from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.models.accounts import User
from fanlight.models.homes import HomeChild


class PriceView(StrEnum):
    TOO_HIGH = auto()
    FAIR = auto()
    LOW = auto()


class Feedback(HomeChild):
    __tablename__ = "feedback"
    __table_args__ = (
        CheckConstraint("rating BETWEEN 1 AND 5", "rating"),
        Index(None, "home_id", "created_at", "id"),
    )

    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slots.id"), unique=True)
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    rating: Mapped[int]
    price_view: Mapped[PriceView]
    comment: Mapped[str] = mapped_column(default="")
    # The public asking price when the feedback was written.
    asking_price: Mapped[int | None] = mapped_column(BigInteger)

    buyer: Mapped[User] = relationship()
