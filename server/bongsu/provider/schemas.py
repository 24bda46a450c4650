from typing import Annotated
from uuid import UUID

from pydantic import AnyUrl, BaseModel, BeforeValidator, Field, UrlConstraints

from bongsu.schemas import ApiModel, Text


class LocalizedText(BaseModel, extra="forbid"):
    en: Annotated[Text, Field(min_length=1, max_length=200)]
    ko: Annotated[Text, Field(min_length=1, max_length=200)]


def expand_plain_text(value: object) -> object:
    """Use a plain string for both languages."""
    return {"en": value, "ko": value} if isinstance(value, str) else value


class LinkDefinition(BaseModel, extra="forbid"):
    url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["https", "http", "tel", "mailto"], max_length=2000)
    ]
    title: Annotated[LocalizedText, BeforeValidator(expand_plain_text)]
    description: Annotated[LocalizedText | None, BeforeValidator(expand_plain_text)] = None


class LinksFile(BaseModel, extra="forbid"):
    links: Annotated[list[LinkDefinition], Field(max_length=100)]


class ProviderLinkView(ApiModel):
    id: UUID
    title: str
    description: str
    url: str
