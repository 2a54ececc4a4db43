from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.database import Base
from fanlight.core.integrations import SubscriptionPlan, SubscriptionStatus


class Subscription(Base):
    __tablename__ = "subscriptions"
    __table_args__ = (Index(None, "status", "current_period_end"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    plan: Mapped[SubscriptionPlan]
    status: Mapped[SubscriptionStatus]
    current_period_end: Mapped[datetime]
    # None when an operator granted the subscription.
    transaction_id: Mapped[str | None]


class Receipt(Base):
    """Binds a store transaction to the first account that presents it."""

    __tablename__ = "receipts"

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
