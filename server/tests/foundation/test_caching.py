import pytest


@pytest.mark.parametrize("path", ["/sites", "/unknown"])
async def test_responses_are_not_cacheable_by_default(phone, path):
    response = await phone.request("GET", path)

    assert response.headers["Cache-Control"] == "no-store"
