from uuid import uuid4

import pytest


async def test_a_created_code_enrolls_a_user(client, factory, site, run_json_command):
    user = await factory.create_user()
    options = ["--role", "member", "--can-reset"]
    issued = await run_json_command("enrollment-code", "create", site.slug, *options)

    await client.post("/sites/join", json={"code": issued["code"]}, headers=user.headers)

    [member] = (await run_json_command("member", "list", site.slug))["items"]
    assert (member["email"], member["role"], member["canReset"]) == (user.email, "member", True)


async def test_the_code_list_shows_only_the_end_of_a_code(site, run_command, run_json_command):
    code = (await run_json_command("enrollment-code", "create", site.slug))["code"]

    output = (await run_command("enrollment-code", "list", site.slug)).stdout

    assert (code[-3:] in output, code in output) == (True, False)


@pytest.mark.parametrize("key", ["id", "code"])
async def test_a_revoked_code_is_refused(client, factory, site, run_json_command, key):
    user = await factory.create_user()
    issued = await run_json_command("enrollment-code", "create", site.slug)

    await run_json_command("enrollment-code", "revoke", issued[key])

    response = await client.post("/sites/join", json={"code": issued["code"]}, headers=user.headers)
    assert response.json()["code"] == "expired_code"


async def test_a_new_gateway_key_replaces_the_previous_one(client, site, run_json_command):
    await run_json_command("gateway-key", "create", site.slug)

    response = await client.post(
        "/gateway/reports", json={"events": []}, headers=site.gateway_headers
    )
    assert response.status_code == 401


async def test_the_site_list_shows_the_link_state(factory, run_json_command):
    await factory.create_site(last_heartbeat=None)

    [item] = (await run_json_command("site", "list"))["items"]

    assert item["receiverState"] == "offline"


@pytest.mark.parametrize(
    ("member_fields", "expected_flags"),
    [
        ({}, []),
        ({"notify_enabled": False}, ["alerts_nobody"]),
        ({"role": "member"}, ["no_manager"]),
    ],
)
async def test_the_site_list_flags_missing_people(
    factory, site, run_json_command, member_fields, expected_flags
):
    await factory.create_member(site, **member_fields)

    [item] = (await run_json_command("site", "list"))["items"]

    assert item["flags"] == expected_flags


async def test_a_site_whose_members_signed_out_alerts_nobody(client, factory, site, run_command):
    manager = await factory.create_member(site)
    await client.post("/auth/sign-out", headers=manager.headers)

    assert "alerts_nobody" in (await run_command("site", "list")).stdout


async def test_removing_a_member_is_recorded(client, factory, site, run_json_command):
    manager = await factory.create_member(site)
    member = await factory.create_member(site, role="member", name="Lee")

    await run_json_command("member", "remove", site.slug, member.email.upper())

    response = await client.get(f"/sites/{site.id}/member-changes", headers=manager.headers)
    [change] = response.json()["items"]
    assert (change["type"], change["memberName"], change["actorName"]) == ("removed", "Lee", None)


async def test_removing_the_last_manager_warns(factory, site, run_command):
    manager = await factory.create_member(site)

    result = await run_command("member", "remove", site.slug, manager.email)

    assert (result.exit_code, "has no manager" in result.stderr) == (0, True)


async def test_a_closed_alarm_leaves_the_open_list(factory, site, run_json_command):
    closed_alarm = await factory.create_alarm(site, zone_number=1)
    open_alarm = await factory.create_alarm(site, zone_number=2)
    await factory.remove_zone(closed_alarm.zone_id)

    await run_json_command("alarm", "close", closed_alarm.id, "--reason", "Zone dismantled")

    items = (await run_json_command("alarm", "list", site.slug))["items"]
    assert [item["id"] for item in items] == [str(open_alarm.id)]


async def test_closing_an_alarm_records_the_reason(client, factory, site, run_json_command):
    manager = await factory.create_member(site)
    alarm = await factory.create_alarm(site)
    await factory.remove_zone(alarm.zone_id)

    await run_json_command("alarm", "close", alarm.id, "--reason", "회로 철거")

    response = await client.get(f"/alarms/{alarm.id}/timeline", headers=manager.headers)
    entry = response.json()["items"][-1]
    assert (entry["type"], entry["note"]) == ("closed", "회로 철거")


@pytest.mark.parametrize(
    ("command_line", "expected_message"),
    [
        ("gateway-key create unknown", "No site has the slug 'unknown'"),
        ("member remove {slug} lee@example.com", "'lee@example.com' is not a member"),
        ("enrollment-code revoke ZZZZZZZZZZ", "No such enrollment code"),
        ("enrollment-code create {slug} --role owner", "'owner' is not one of"),
        ("alarm close {unknown_id} --reason=gone", "does not exist"),
        ("alarm close {unknown_id} --reason=", "expected 1 to 500 characters"),
    ],
)
async def test_an_invalid_argument_is_explained(site, run_command, command_line, expected_message):
    result = await run_command(*command_line.format(slug=site.slug, unknown_id=uuid4()).split())

    assert result.exit_code != 0
    assert expected_message in result.stderr
