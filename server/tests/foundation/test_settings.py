import httpx
import pytest
from pydantic import ValidationError

from bongsu.app import create_app
from bongsu.settings import Settings


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    monkeypatch.setenv("BONGSU_DATABASE_URL", "postgresql://bongsu:password@localhost/unused")
    monkeypatch.setenv("BONGSU_SECRET_KEY", "k" * 32)


def test_secret_key_has_no_default(monkeypatch):
    monkeypatch.delenv("BONGSU_SECRET_KEY")

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


def test_validation_error_reveals_no_secret(monkeypatch):
    monkeypatch.setenv("BONGSU_SECRET_KEY", "short-password")

    with pytest.raises(ValidationError) as error:
        Settings()

    assert "password" not in str(error.value)


def test_lists_are_comma_separated(monkeypatch):
    monkeypatch.setenv("BONGSU_TRUSTED_PROXIES", "10.0.0.0/8, 127.0.0.1")

    assert Settings().trusted_proxies == ["10.0.0.0/8", "127.0.0.1"]


def test_empty_variable_is_unset(monkeypatch):
    monkeypatch.setenv("BONGSU_PUSH_WEBHOOK_URL", "")

    assert Settings().push_webhook_url is None


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://a.test", True), ("http://b.test", False)]
)
async def test_cors_allows_only_the_named_origins(monkeypatch, origin, is_allowed):
    monkeypatch.setenv("BONGSU_CORS_ORIGINS", "http://a.test")

    async with httpx.AsyncClient(transport=httpx.ASGITransport(create_app())) as client:
        response = await client.get("http://testserver/sites", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) is is_allowed
