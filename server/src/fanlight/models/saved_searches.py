from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.core.database import Entity
from fanlight.models.accounts import User
from fanlight.models.homes import HomeChild


class SavedSearch(Entity):
    __tablename__ = "saved_searches"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # A town key, an outward postcode, or "" for any location.
    location_key: Mapped[str] = mapped_column(index=True)
    # The arguments of SearchFilters.
    filters: Mapped[dict[str, Any]] = mapped_column(JSONB)

    user: Mapped[User] = relationship()


class PendingSearchAlert(HomeChild):
    """A new listing that the worker has yet to match against saved searches."""

    __tablename__ = "pending_search_alerts"
