from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.core.database import Base, Entity
from fanlight.models.subscriptions import Subscription


class Funding(StrEnum):
    CASH = auto()
    MORTGAGE_AGREED = auto()
    MORTGAGE_NEEDED = auto()


class ChainPosition(StrEnum):
    FIRST_TIME_BUYER = auto()
    NOTHING_TO_SELL = auto()
    HOME_TO_SELL = auto()
    HOME_UNDER_OFFER = auto()


class PartyRole(StrEnum):
    BUYER = auto()
    SELLER = auto()


class User(Entity):
    """A deleted account keeps an anonymous row, so that other accounts' history stays whole."""

    __tablename__ = "users"

    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    is_agent: Mapped[bool] = mapped_column(default=False)
    agency_name: Mapped[str | None]
    push_token: Mapped[str | None] = mapped_column(index=True)
    funding: Mapped[Funding | None]
    chain_position: Mapped[ChainPosition | None]
    pull_out_count: Mapped[int] = mapped_column(default=0)
    muted_push_categories: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    muted_email_categories: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    subscription: Mapped[Subscription | None] = relationship()


class AuthSession(Entity):
    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship()


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
