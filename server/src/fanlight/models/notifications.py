from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.core.database import Entity
from fanlight.models.accounts import User


class NotificationType(StrEnum):
    HOME_FOR_SALE = auto()
    HOME_STATUS_CHANGED = auto()
    OWNER_UPDATE = auto()
    PRICE_REDUCED = auto()
    SLOTS_ADDED = auto()
    SEARCH_MATCH = auto()
    INTEREST_REGISTERED = auto()
    VIEWING_BOOKED = auto()
    VIEWING_CHANGED = auto()
    VIEWING_CANCELLED = auto()
    VIEWING_REMINDER = auto()
    VIEWING_REQUESTED = auto()
    VIEWING_REQUEST_CLOSED = auto()
    FEEDBACK_REQUESTED = auto()
    FEEDBACK_RECEIVED = auto()
    OFFER_RECEIVED = auto()
    OFFER_ACCEPTED = auto()
    OFFER_CLOSED = auto()
    SALE_UPDATED = auto()
    SALE_CLOSED = auto()
    MARK_CHANGED = auto()
    AGENT_INVITED = auto()
    AGENT_CHANGED = auto()
    LISTING_CHANGED = auto()
    MESSAGE_RECEIVED = auto()
    SUBSCRIPTION_LAPSED = auto()
    LISTING_TAKEN_DOWN = auto()
    DATA_EXPORT = auto()


class Notification(Entity):
    """An Activity entry and an outbox row. A channel's due time is None once it is delivered.

    `text` never holds a home's address or asking price, because it outlives access to the home.
    """

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "push_due_at", postgresql_where=text("push_due_at IS NOT NULL")),
        Index(None, "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[NotificationType]
    # The account whose name starts the sentence. Storing the id keeps a deleted name out of it.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    home_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("homes.id", ondelete="SET NULL"), index=True
    )
    # The slot, offer, sale or thread that the notification opens.
    target_id: Mapped[UUID | None]
    read_at: Mapped[datetime | None]
    push_due_at: Mapped[datetime | None]
    email_due_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(foreign_keys=[user_id])
    actor: Mapped[User | None] = relationship(foreign_keys=[actor_id], lazy="selectin")

    @property
    def body(self) -> str:
        return f"{self.actor.display_name} {self.text}" if self.actor else self.text
