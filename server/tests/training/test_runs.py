from uuid import uuid4

import pytest


def build_run(**overrides):
    return {
        "id": str(uuid4()),
        "scenarioId": "lunchtime-alarm",
        "startedAt": "2027-01-09T11:14:00Z",
        "durationSec": 50,
        "correctSteps": 3,
        "totalSteps": 3,
        "score": 100,
        **overrides,
    }


@pytest.fixture
async def trainee(factory):
    return await factory.create_user()


async def upload_runs(client, user, *runs):
    return await client.post("/training/runs", json={"items": runs}, headers=user.headers)


async def list_best_runs(client, user):
    response = await client.get("/training/best-runs", headers=user.headers)
    return response.json()["items"]


async def test_user_without_a_site_stores_a_run(client, trainee):
    run = build_run()

    await upload_runs(client, trainee, run)

    assert await list_best_runs(client, trainee) == [{**run, "userId": str(trainee.id)}]


async def test_resent_run_keeps_its_first_values(client, trainee):
    run = build_run(score=67)
    await upload_runs(client, trainee, run)

    response = await upload_runs(client, trainee, {**run, "score": 100})

    assert response.status_code == 204
    assert [best["score"] for best in await list_best_runs(client, trainee)] == [67]


@pytest.mark.parametrize(
    "worse_fields", [{"score": 67, "durationSec": 10}, {"score": 100, "durationSec": 51}]
)
async def test_best_run_has_the_highest_score_then_the_shortest_time(client, trainee, worse_fields):
    expected = build_run(score=100, durationSec=50)

    await upload_runs(client, trainee, build_run(**worse_fields), expected)

    assert [best["id"] for best in await list_best_runs(client, trainee)] == [expected["id"]]


async def test_each_scenario_has_its_own_best_run(client, trainee):
    scenario_ids = ["charging-bay", "quiet-corridor"]

    await upload_runs(client, trainee, *(build_run(scenarioId=value) for value in scenario_ids))

    assert [best["scenarioId"] for best in await list_best_runs(client, trainee)] == scenario_ids


async def test_runs_of_two_users_are_separate_even_with_one_id(client, factory, trainee):
    other_user = await factory.create_user()
    run = build_run(score=100)
    await upload_runs(client, other_user, run)

    await upload_runs(client, trainee, {**run, "score": 33})

    assert [best["score"] for best in await list_best_runs(client, trainee)] == [33]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("score", 101),
        ("correctSteps", 4),
        ("totalSteps", 0),
        ("durationSec", -1),
        ("durationSec", 2**31),
        ("scenarioId", "lunch\x00time"),
        ("startedAt", "0001-01-01T00:00:00+09:00"),
        ("startedAt", "2027-01-09T11:14:00"),
    ],
)
async def test_invalid_run_rejects_the_whole_upload(client, trainee, field, value):
    response = await upload_runs(client, trainee, build_run(), build_run(**{field: value}))

    assert response.status_code == 422
    assert response.json()["fields"][0]["field"].endswith(field)
    assert await list_best_runs(client, trainee) == []


async def test_start_time_accepts_any_utc_offset(client, trainee):
    await upload_runs(client, trainee, build_run(startedAt="2027-01-09T23:00:00+23:00"))

    assert (await list_best_runs(client, trainee))[0]["startedAt"] == "2027-01-09T00:00:00Z"


@pytest.mark.parametrize(("run_count", "expected_status"), [(0, 422), (100, 204), (101, 422)])
async def test_upload_holds_1_to_100_runs(client, trainee, run_count, expected_status):
    response = await upload_runs(client, trainee, *(build_run() for _ in range(run_count)))

    assert response.status_code == expected_status
