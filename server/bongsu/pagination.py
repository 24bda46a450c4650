"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from functools import cache
from types import GenericAlias
from typing import Annotated, Any, TypeVar

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from bongsu.errors import InvalidRequestError
from bongsu.schemas import MAX_INT32, Text

PAGE_SIZE = 30

Model = TypeVar("Model")
Keys = Sequence[InstrumentedAttribute[Any]]

# A cursor is client input, so its values are restricted to what PostgreSQL accepts.
RESTRICTED_TYPES: dict[type, object] = {
    datetime: AwareDatetime,
    int: Annotated[int, Field(ge=-MAX_INT32, le=MAX_INT32)],
    str: Text,
}


@cache
def _get_cursor_adapter(key_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    value_types = tuple(RESTRICTED_TYPES.get(key_type, key_type) for key_type in key_types)
    cursor_type: Any = GenericAlias(tuple, value_types)
    return TypeAdapter(cursor_type)


def _encode_cursor(row: object, keys: Keys) -> str:
    return urlsafe_b64encode(to_json([getattr(row, key.key) for key in keys])).decode().rstrip("=")


def _decode_cursor(cursor: str, keys: Keys) -> tuple[Any, ...]:
    adapter = _get_cursor_adapter(tuple(key.type.python_type for key in keys))
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor + "=="))
    except ValueError:
        raise InvalidRequestError("cursor", "Value is not a nextCursor of this list") from None


def limit_to_page(
    statement: Select[Model], keys: Keys, cursor: str | None, page_size: int = PAGE_SIZE
) -> Select[Model]:
    """Select the page after `cursor`, and one more row, which shows that a next page exists."""
    if cursor:
        statement = statement.where(tuple_(*keys) < _decode_cursor(cursor, keys))
    return statement.order_by(*(key.desc() for key in keys)).limit(page_size + 1)


async def fetch_page(
    session: AsyncSession,
    statement: Select[Model],
    *,
    keys: Keys,
    cursor: str | None,
    page_size: int = PAGE_SIZE,
) -> tuple[list[Model], str | None]:
    """Return the rows after `cursor` in descending `keys` order, and the next page's cursor.

    `keys` must be unique in combination, so the last one is usually the primary key.
    """
    rows = list(await session.scalars(limit_to_page(statement, keys, cursor, page_size)))
    page = rows[:page_size]
    return page, _encode_cursor(page[-1], keys) if len(rows) > page_size else None
