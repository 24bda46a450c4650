from dataclasses import dataclass
from datetime import datetime, timedelta
from urllib.parse import quote

from bongsu.auth.tokens import sign_token, verify_token
from bongsu.settings import Settings

TOKEN_PURPOSE = "file"
# Counted from the start of the hour, so that a refetch doesn't make a phone reload its images.
URL_LIFETIME = timedelta(hours=2)


@dataclass(frozen=True)
class UrlSigner:
    settings: Settings
    now: datetime

    def build_file_url(self, key: str) -> str:
        expires_at = self.now.replace(minute=0, second=0, microsecond=0) + URL_LIFETIME
        token = sign_token(self.settings, purpose=TOKEN_PURPOSE, subject=key, expires_at=expires_at)
        return f"{self.settings.public_url}/files/{quote(key)}?token={token}"

    def is_token_valid(self, key: str, token: str) -> bool:
        return verify_token(self.settings, token, purpose=TOKEN_PURPOSE, now=self.now) == key
