import pytest
import socketio

from dev.seed.members import Rights
from dev.tests.scenario import get_error


async def sign_in(scenario, email):
    client = scenario.create_client()
    await client.post("/auth/request", json={"email": email})
    body = {"email": email, "code": scenario.backend.mail_sink.messages[-1].login_code}
    return body, await client.post("/auth/verify", json=body)


async def join_site(scenario, client, **options):
    code = await scenario.backend.seeder.seed_enrollment_code(scenario.site.id, Rights(), **options)
    return await client.post("/sites/join", json={"code": f" {code[:5]}-{code[5:].lower()}"})


async def test_the_mailed_code_opens_a_session(scenario):
    _, response = await sign_in(scenario, "New.User@Example.com")

    profile = await scenario.create_client(response.json()["token"]).get("/me")

    assert profile.json()["displayName"] == "new.user"


async def test_a_login_code_works_once(scenario):
    body, _ = await sign_in(scenario, "once@example.com")

    response = await scenario.create_client().post("/auth/verify", json=body)

    assert get_error(response) == (400, "invalid_code")


async def test_an_invalid_field_is_named(scenario):
    response = await scenario.create_client().post("/auth/request", json={"email": "nobody"})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["fields"][0]["field"] == "email"


async def test_sign_out_revokes_the_token(scenario):
    await scenario.manager.post("/auth/sign-out")

    assert get_error(await scenario.manager.get("/sites")) == (401, "unauthorized")


async def test_the_socket_refuses_an_unknown_token(scenario):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await scenario.connect_socket(scenario.create_client("unknown"))


async def test_a_valid_enrollment_code_adds_a_normal_site(scenario):
    user = await scenario.create_user()

    await join_site(scenario, user)

    [site] = (await user.get("/sites")).json()["items"]
    assert (site["name"], site["receiverState"]) == ("Hanbit Tower", "normal")


async def test_an_unknown_enrollment_code_is_refused(scenario):
    response = await scenario.manager.post("/sites/join", json={"code": "AAAAAAAAAA"})

    assert get_error(response) == (404, "unknown_code")


async def test_an_expired_enrollment_code_is_refused(scenario):
    response = await join_site(scenario, await scenario.create_user(), is_expired=True)

    assert get_error(response) == (410, "expired_code")


async def test_a_member_cannot_join_again(scenario):
    assert get_error(await join_site(scenario, scenario.manager)) == (409, "already_joined")


async def test_a_site_is_hidden_from_a_user_who_has_not_joined(scenario):
    user = await scenario.create_user()

    assert get_error(await user.get(f"/sites/{scenario.site.id}/dashboard")) == (404, "not_found")
