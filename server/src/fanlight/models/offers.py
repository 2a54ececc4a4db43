from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.core.clock import get_now
from fanlight.core.money import MAX_PRICE, MIN_PRICE
from fanlight.models.accounts import ChainPosition, Funding, PartyRole, User
from fanlight.models.homes import Home, HomeChild


class OfferStatus(StrEnum):
    PENDING = auto()
    COUNTERED = auto()
    ACCEPTED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()


class Offer(HomeChild):
    """Every offer in a chain is `countered`, except the latest."""

    __tablename__ = "offers"
    __table_args__ = (
        CheckConstraint(f"amount BETWEEN {MIN_PRICE} AND {MAX_PRICE}", "amount"),
        Index(
            "uq_offers_pending",
            "home_id",
            "buyer_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "home_id", "updated_at"),
        Index(None, "buyer_id", "updated_at"),
    )

    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    chain_id: Mapped[UUID] = mapped_column(default=uuid4, index=True)
    chain_index: Mapped[int] = mapped_column(default=0)
    parent_offer_id: Mapped[UUID | None] = mapped_column(ForeignKey("offers.id"))
    from_role: Mapped[PartyRole]
    amount: Mapped[int] = mapped_column(BigInteger)
    note: Mapped[str] = mapped_column(default="")
    funding: Mapped[Funding | None]
    chain_position: Mapped[ChainPosition | None]
    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.PENDING)
    # True when a change of the home's status rejected the offer.
    is_auto_rejected: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    home: Mapped[Home] = relationship()
    buyer: Mapped[User] = relationship()
