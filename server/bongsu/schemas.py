"""Types that the request and response schemas of all domains share."""

import re
import unicodedata
from datetime import date
from typing import Annotated, Generic, Literal, TypeVar

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_INT32 = 2**31 - 1
# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")

Item = TypeVar("Item")


def normalize_text(value: str) -> str:
    """Return `value` trimmed and in NFC. Raise ValueError if it cannot be stored."""
    if UNSTORABLE_CHARACTERS.search(value):
        raise ValueError("text must not contain NUL or a lone surrogate")
    return unicodedata.normalize("NFC", value).strip()


def _normalize_if_text(value: object) -> object:
    return normalize_text(value) if isinstance(value, str) else value


# Length constraints on this type count code points after normalization.
Text = Annotated[str, BeforeValidator(_normalize_if_text)]
Language = Literal["en", "ko"]
# The bounds keep time zone conversion and date arithmetic from overflowing.
CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2999, 12, 31))]


class ApiModel(BaseModel):
    """camelCase in JSON, snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None
