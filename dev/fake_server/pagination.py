from typing import TypeVar

from bongsu.alarms.schemas import AlarmView
from bongsu.errors import InvalidRequestError
from bongsu.inspections.schemas import InspectionView
from bongsu.schemas import Page

PAGE_SIZE = 30

Item = TypeVar("Item", AlarmView, InspectionView)


def build_page(items: list[Item], cursor: str | None) -> Page[Item]:
    """A cursor is the id of its page's first item."""
    ids = [str(item.id) for item in items]
    if cursor and cursor not in ids:
        raise InvalidRequestError("cursor", "is not a cursor of this list")
    start = ids.index(cursor) if cursor else 0
    end = start + PAGE_SIZE
    return Page(items=items[start:end], next_cursor=ids[end] if end < len(ids) else None)
