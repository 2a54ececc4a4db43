from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.models.accounts import User
from fanlight.models.homes import Home, HomeChild


class InviteStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    REVOKED = auto()
    RESIGNED = auto()


OPEN_INVITE_STATUSES = (InviteStatus.PENDING, InviteStatus.ACCEPTED)


class AgentInvite(HomeChild):
    __tablename__ = "agent_invites"
    __table_args__ = (
        Index(
            "uq_agent_invites_open",
            "home_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'accepted')"),
        ),
        Index(None, "home_id", "created_at"),
        Index(None, "agent_id", "status"),
    )

    agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[InviteStatus] = mapped_column(default=InviteStatus.PENDING)

    home: Mapped[Home] = relationship()
    agent: Mapped[User] = relationship()
