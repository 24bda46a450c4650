"""Signatures and keyed hashes. Each is bound to a purpose and is valid for no other."""

import hmac
import unicodedata
from datetime import datetime

import jwt

from bongsu.settings import Settings

ALGORITHM = "HS256"


def normalize_code(text: str) -> str:
    """Remove the case, spaces, hyphens and full-width forms of a typed or pasted code."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text))).upper()


def hash_secret(settings: Settings, *, purpose: str, value: str) -> str:
    return hmac.digest(_derive_key(settings, purpose), value.encode(), "sha256").hex()


def sign_token(
    settings: Settings, *, purpose: str, subject: str, expires_at: datetime | None
) -> str:
    claims: dict[str, str | int] = {"sub": subject}
    if expires_at is not None:
        claims["exp"] = int(expires_at.timestamp())
    return jwt.encode(claims, _load_signing_key(settings, purpose), ALGORITHM)


def verify_token(settings: Settings, token: str, *, purpose: str, now: datetime) -> str | None:
    """Return the subject of `token`, or None when it is invalid for `purpose` or has expired."""
    try:
        # PyJWT compares `exp` with the system time, so it is compared with `now` below.
        claims = jwt.decode(
            token, _load_signing_key(settings, purpose), [ALGORITHM], options={"verify_exp": False}
        )
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        return None
    if "exp" in claims and claims["exp"] <= now.timestamp():
        return None
    return str(claims["sub"])


def _load_signing_key(settings: Settings, purpose: str) -> jwt.Key:
    return jwt.Key.load(_derive_key(settings, purpose), ALGORITHM)


def _derive_key(settings: Settings, purpose: str) -> bytes:
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")
