import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from bongsu.schemas import ApiModel, Language, Text

MAX_DISPLAY_NAME_LENGTH = 60


def normalize_email(text: str) -> str:
    """Return the lower-case ASCII form of an address. Raise ValueError for an invalid one."""
    address = validate_email(
        unicodedata.normalize("NFKC", text).strip().lower(),
        allow_smtputf8=False,
        # The SMTP server decides what it can deliver, so DNS isn't asked and .test is accepted.
        check_deliverability=False,
        test_environment=True,
    )
    return str(address.ascii_email)


Email = Annotated[
    Text,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
TypedCode = Annotated[Text, Field(min_length=1, max_length=64)]
DisplayName = Annotated[Text, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]


class CodeRequest(ApiModel):
    email: Email
    language: Language | None = None


class CodeVerification(CodeRequest):
    code: TypedCode


class ProfileUpdate(ApiModel):
    display_name: DisplayName | None = None
    language: Language | None = None


class UserView(ApiModel):
    id: UUID
    email: str
    display_name: str
    language: Language
    created_at: datetime


class SignInView(ApiModel):
    token: str
    user: UserView
