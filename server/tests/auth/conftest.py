import re

import pytest

EMAIL = "minji.kim@example.com"


@pytest.fixture
def request_code(client, smtp):
    """Request a code, and return the one in the mail."""

    async def _request_code(email=EMAIL):
        response = await client.post("/auth/request", json={"email": email})
        assert response.status_code == 204
        return re.search(r"\d{6}", (await smtp.receive()).get_content())[0]

    return _request_code


@pytest.fixture
def verify_code(client):
    async def _verify_code(code, email=EMAIL, **fields):
        return await client.post("/auth/verify", json={"email": email, "code": code, **fields})

    return _verify_code
