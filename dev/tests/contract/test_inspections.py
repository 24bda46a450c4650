from uuid import uuid4

import pytest

from dev.canvas import Canvas
from dev.seed.members import Rights
from dev.tests.scenario import get_error

CONTENT = {"date": "2025-03-01", "items": [{"label": "Exit lights", "result": "pass"}]}


async def create_inspection(scenario, **changes):
    body = {"id": str(uuid4()), "siteId": str(scenario.site.id), **CONTENT, **changes}
    return await scenario.manager.post("/inspections", json=body)


async def list_inspections(scenario):
    return (await scenario.manager.get(f"/inspections?siteId={scenario.site.id}")).json()["items"]


@pytest.fixture
async def inspection_path(scenario):
    return f"/inspections/{(await create_inspection(scenario)).json()['id']}"


async def test_a_resent_inspection_is_listed_once_with_its_performer(scenario):
    inspection_id = (await create_inspection(scenario)).json()["id"]

    await create_inspection(scenario, id=inspection_id)

    assert [item["performerName"] for item in await list_inspections(scenario)] == ["Kim"]


async def test_a_future_date_is_refused(scenario):
    response = await create_inspection(scenario, date="2999-01-01")

    assert get_error(response) == (422, "invalid_request")


async def test_the_performer_can_edit(scenario, inspection_path):
    await scenario.manager.put(inspection_path, json={**CONTENT, "note": "Edited"})

    assert (await scenario.manager.get(inspection_path)).json()["note"] == "Edited"


async def test_another_member_cannot_edit(scenario, inspection_path):
    member = await scenario.create_user(rights=Rights())

    assert get_error(await member.put(inspection_path, json=CONTENT)) == (403, "forbidden")


async def test_a_deleted_inspection_is_not_listed(scenario, inspection_path):
    await scenario.manager.delete(inspection_path)

    assert await list_inspections(scenario) == []


async def test_a_sixth_photo_is_refused(scenario, inspection_path):
    files = {"file": Canvas(8, 8, "#FFFFFF").encode_image("JPEG")}

    responses = [
        await scenario.manager.put(f"{inspection_path}/photos/{uuid4()}", files=files)
        for _ in range(6)
    ]

    assert len(responses[4].json()["photos"]) == 5
    assert get_error(responses[5]) == (422, "too_many_photos")
