from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.core.database import Base, Entity
from fanlight.models.accounts import User
from fanlight.models.homes import Home, HomeChild


class ParticipantRole(StrEnum):
    BUYER = auto()
    OWNER = auto()
    AGENT = auto()


class MessageKind(StrEnum):
    TEXT = auto()
    VIEWING = auto()
    OFFER = auto()


class Participant(Base):
    __tablename__ = "participants"
    __table_args__ = (
        Index(None, "user_id", "last_activity_at", "thread_id"),
        Index("ix_participants_unread", "user_id", postgresql_where=text("unread_count > 0")),
    )

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    role: Mapped[ParticipantRole]
    last_read_sequence: Mapped[int] = mapped_column(default=0)
    last_read_at: Mapped[datetime | None]
    unread_count: Mapped[int] = mapped_column(default=0)
    # Stored per participant, so that one index orders an inbox. None omits the thread from it.
    last_activity_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()


class Thread(HomeChild):
    """Joins a home's sellers with one buyer, or its owner with one agent."""

    __tablename__ = "threads"
    __table_args__ = (UniqueConstraint("home_id", "counterpart_id", "counterpart_role"),)

    counterpart_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    counterpart_role: Mapped[ParticipantRole]
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]

    home: Mapped[Home] = relationship()
    participants: Mapped[list[Participant]] = relationship(order_by=Participant.role)

    @property
    def participant_ids(self) -> list[UUID]:
        return [participant.user_id for participant in self.participants]


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    # Contiguous from 1 within a thread.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str | None]
    kind: Mapped[MessageKind] = mapped_column(default=MessageKind.TEXT)
    body: Mapped[str]
    # A card's second line, and the id of its slot or offer.
    card_detail: Mapped[str | None]
    card_target_id: Mapped[UUID | None]

    sender: Mapped[User] = relationship()
