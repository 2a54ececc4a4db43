from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import ColumnElement, Select, cast, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from fanlight.core.database import db
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.core.settings import get_settings

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")
SortKey = Sequence[InstrumentedAttribute[Any] | ColumnElement[Any]]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(values: Sequence[str | int | None], scope: str) -> str:
    """Sign `values`, so that a cursor is valid only for the ordering named by `scope`."""
    return URLSafeSerializer(get_settings().secret_key, salt=f"cursor:{scope}").dumps(values)


def decode_cursor(cursor: str, scope: str) -> list[Any]:
    serializer = URLSafeSerializer(get_settings().secret_key, salt=f"cursor:{scope}")
    try:
        return list(serializer.loads(cursor))
    except BadData as error:
        raise ApiError(ErrorCode.VALIDATION_FAILED, "cursor is malformed", "cursor") from error


def fetch_page(
    statement: Select[ItemT], sort_key: SortKey, page: PageRequest, *, descending: bool = True
) -> Page[ItemT]:
    """Fetch one keyset page. `sort_key` must be unique and contain no NULL."""
    scope = f"{[column.key for column in sort_key]}:{descending}"
    if page.cursor is not None:
        pairs = zip(decode_cursor(page.cursor, scope), sort_key, strict=True)
        boundary = tuple_(*(cast(literal(value), column.type) for value, column in pairs))
        key = tuple_(*sort_key)
        statement = statement.where(key < boundary if descending else key > boundary)
    ordering = [column.desc() if descending else column.asc() for column in sort_key]
    rows = db.session.execute(
        statement.add_columns(*sort_key).order_by(*ordering).limit(page.limit + 1)
    ).all()
    items = [row[0] for row in rows[: page.limit]]
    if len(rows) <= page.limit:
        return Page(items, None)
    return Page(items, encode_cursor([str(value) for value in rows[page.limit - 1][1:]], scope))
