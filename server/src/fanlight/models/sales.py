from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import Home, HomeChild
from fanlight.models.offers import Offer


class SaleStatus(StrEnum):
    IN_PROGRESS = auto()
    COMPLETED = auto()
    FALLEN_THROUGH = auto()


class SaleStep(StrEnum):
    CONVEYANCERS_INSTRUCTED = auto()
    SEARCHES = auto()
    SURVEY = auto()
    MORTGAGE_OFFER = auto()
    EXCHANGE = auto()
    COMPLETION = auto()


@dataclass(frozen=True)
class StepProgress:
    step: SaleStep
    completed_at: datetime | None


class Sale(HomeChild):
    __tablename__ = "sales"
    __table_args__ = (
        Index(
            "uq_sales_in_progress",
            "home_id",
            unique=True,
            postgresql_where=text("status = 'in_progress'"),
        ),
        Index(None, "home_id", "created_at"),
    )

    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"), unique=True)
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[SaleStatus] = mapped_column(default=SaleStatus.IN_PROGRESS)
    # Maps each completed SaleStep to its ISO 8601 completion time.
    completed_steps: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    buyer_conveyancer: Mapped[str] = mapped_column(default="")
    seller_conveyancer: Mapped[str] = mapped_column(default="")
    pulled_out_role: Mapped[PartyRole | None]
    cancellation_reason: Mapped[str] = mapped_column(default="")
    closed_at: Mapped[datetime | None]

    home: Mapped[Home] = relationship()
    offer: Mapped[Offer] = relationship()
    buyer: Mapped[User] = relationship()

    @property
    def steps(self) -> list[StepProgress]:
        times = {name: datetime.fromisoformat(text) for name, text in self.completed_steps.items()}
        return [StepProgress(step, times.get(step)) for step in SaleStep]
