from enum import StrEnum, auto

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.models.homes import HomeChild

MAX_DOCUMENT_COUNT = 20


class DocumentVisibility(StrEnum):
    OWNER_ONLY = auto()
    VIEWERS = auto()


class Document(HomeChild):
    __tablename__ = "documents"
    __table_args__ = (UniqueConstraint("home_id", "client_id"),)

    file_handle: Mapped[str] = mapped_column(unique=True)
    client_id: Mapped[str | None]
    title: Mapped[str]
    size_bytes: Mapped[int]
    visible_to: Mapped[DocumentVisibility]
