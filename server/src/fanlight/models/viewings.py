from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.core.clock import get_now
from fanlight.models.accounts import PartyRole, User
from fanlight.models.homes import Home, HomeChild

MIN_DURATION_MINUTES = 15
MAX_DURATION_MINUTES = 120


class SlotStatus(StrEnum):
    OPEN = auto()
    BOOKED = auto()
    CANCELLED = auto()
    COMPLETED = auto()


RESERVED_STATUSES = (SlotStatus.BOOKED, SlotStatus.COMPLETED)


class ViewingRequestStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
    EXPIRED = auto()


class TimeInterval:
    """A half-open interval: it includes `starts_at` and excludes `ends_at`."""

    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]

    @property
    def duration_min(self) -> int:
        return (self.ends_at - self.starts_at) // timedelta(minutes=1)

    def has_overlap(self, starts_at: datetime, ends_at: datetime) -> bool:
        return self.starts_at < ends_at and starts_at < self.ends_at


class Slot(TimeInterval, HomeChild):
    __tablename__ = "slots"
    __table_args__ = (
        CheckConstraint(
            f"ends_at - starts_at BETWEEN interval '{MIN_DURATION_MINUTES} minutes'"
            f" AND interval '{MAX_DURATION_MINUTES} minutes'",
            "duration",
        ),
        CheckConstraint("status = 'cancelled' OR (status = 'open') = (booked_by IS NULL)", "buyer"),
        ExcludeConstraint(
            ("home_id", "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            where=text("status <> 'cancelled'"),
            name="ex_slots_home_overlap",
        ),
        ExcludeConstraint(
            ("booked_by", "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            where=text("status = 'booked'"),
            name="ex_slots_buyer_overlap",
        ),
        Index(None, "home_id", "starts_at"),
        Index(None, "booked_by", "starts_at", postgresql_where=text("booked_by IS NOT NULL")),
        Index(None, "reminder_due_at", postgresql_where=text("status = 'booked'")),
    )

    status: Mapped[SlotStatus] = mapped_column(default=SlotStatus.OPEN)
    booked_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    booked_at: Mapped[datetime | None]
    buyer_note: Mapped[str] = mapped_column(default="")
    reminder_due_at: Mapped[datetime | None]
    cancelled_by_role: Mapped[PartyRole | None]
    cancellation_reason: Mapped[str] = mapped_column(default="")
    # A changed booking inherits both, so that calendars move the event.
    calendar_uid: Mapped[UUID] = mapped_column(default=uuid4)
    calendar_sequence: Mapped[int] = mapped_column(default=0)

    home: Mapped[Home] = relationship()
    buyer: Mapped[User | None] = relationship()

    @property
    def current_status(self) -> SlotStatus:
        if self.status is SlotStatus.BOOKED and self.ends_at <= get_now():
            return SlotStatus.COMPLETED
        return self.status

    def get_buyer(self) -> User:
        if self.buyer is None:
            raise ValueError(f"slot_id={self.id} has never been booked")
        return self.buyer


class ViewingRequest(TimeInterval, HomeChild):
    """A time that a buyer suggests."""

    __tablename__ = "viewing_requests"
    __table_args__ = (
        Index(
            "uq_viewing_requests_pending",
            "home_id",
            "buyer_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "expires_at", postgresql_where=text("status = 'pending'")),
        Index(None, "home_id"),
    )

    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[ViewingRequestStatus] = mapped_column(default=ViewingRequestStatus.PENDING)
    expires_at: Mapped[datetime]

    buyer: Mapped[User] = relationship()
