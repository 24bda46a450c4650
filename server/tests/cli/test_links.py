import pytest

LINKS_TOML = """
[[links]]
url = "https://example.com/inspection"
title = { en = "Book an inspection", ko = "점검 예약" }
description = { en = "Yearly checks", ko = "연간 점검" }

[[links]]
url = "tel:02-555-0100"
title = "24h"
"""


@pytest.fixture
def set_links(run_command, tmp_path):
    async def _set_links(toml):
        (tmp_path / "links.toml").write_text(toml, "utf-8")
        return await run_command("links", "set", tmp_path / "links.toml")

    return _set_links


@pytest.mark.parametrize(
    ("parameters", "expected_texts"),
    [
        ({"language": "en"}, [("Book an inspection", "Yearly checks"), ("24h", "")]),
        ({}, [("점검 예약", "연간 점검"), ("24h", "")]),
    ],
)
async def test_links_are_served_in_the_requested_or_the_users_language(
    client, factory, set_links, parameters, expected_texts
):
    user = await factory.create_user(language="ko")
    await set_links(LINKS_TOML)

    response = await client.get("/provider-links", params=parameters, headers=user.headers)

    items = response.json()["items"]
    assert [(item["title"], item["description"]) for item in items] == expected_texts


async def test_setting_links_replaces_the_previous_ones(set_links, run_json_command):
    await set_links(LINKS_TOML)

    await set_links('[[links]]\nurl = "mailto:help@example.com"\ntitle = "Help"')

    items = (await run_json_command("links", "list"))["items"]
    assert [item["url"] for item in items] == ["mailto:help@example.com"]


@pytest.mark.parametrize("url", ["javascript:void(0)", "example.com"])
async def test_an_unsupported_url_is_refused(set_links, url):
    result = await set_links(LINKS_TOML.replace("tel:02-555-0100", url))

    assert "links, entry 2, url" in result.stderr
