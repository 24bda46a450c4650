import asyncio
import unicodedata
from collections import Counter
from uuid import UUID

import pytest

from bongsu.alarms.errors import AlarmNotOpenError, ZoneStillListedError
from bongsu.alarms.service import close_alarm
from tests.support.actors import read_error, read_json


async def close_as_provider(context, alarm):
    async with context.session_factory.begin() as session:
        await close_alarm(
            session, alarm_id=UUID(alarm["id"]), reason="Zone demolished", now=context.clock.now()
        )


async def test_confirmation_records_outcome_note_and_member(phone, fire):
    alarm = read_json(await phone.confirm_alarm(fire, "nonfire_other", note=" Steam "))

    assert alarm["status"] == "confirmed"
    assert (alarm["outcome"], alarm["note"]) == ("nonfire_other", "Steam")
    assert (alarm["confirmedBy"], alarm["confirmedByName"]) == (str(phone.user.id), "Kim")


async def test_late_confirmation_names_the_first_member(create_phone, nonfire):
    late_phone = await create_phone(name="Lee")

    response = await late_phone.confirm_alarm(nonfire, "real_fire")

    assert response.status_code == 409
    assert response.json() == {
        "code": "already_confirmed",
        "detail": "Already confirmed by Kim",
        "confirmedByName": "Kim",
    }


async def test_20_concurrent_confirmations_have_one_winner(create_phone, fire):
    phones = [await create_phone(name=f"Member {number}") for number in range(20)]

    responses = await asyncio.gather(*(phone.confirm_alarm(fire) for phone in phones))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 19}
    assert len({response.json()["confirmedByName"] for response in responses}) == 1


async def test_cleared_alarm_accepts_one_confirmation_and_stays_cleared(gateway, phone, fire):
    await gateway.report_zone(3, "normal")

    alarm = read_json(await phone.confirm_alarm(fire))

    assert (alarm["status"], alarm["outcome"]) == ("cleared", "nonfire_fault")
    assert read_error(await phone.confirm_alarm(fire)) == (409, "already_confirmed")


@pytest.mark.parametrize("note", ["🔥" * 500, unicodedata.normalize("NFD", "한" * 500)])
async def test_note_limit_counts_composed_code_points(phone, fire, note):
    alarm = read_json(await phone.confirm_alarm(fire, note=note))

    assert alarm["note"] == unicodedata.normalize("NFC", note)


@pytest.mark.parametrize("note", ["a" * 501, "a\x00b"], ids=["too long", "NUL"])
async def test_invalid_note_changes_nothing(phone, fire, note):
    response = await phone.confirm_alarm(fire, note=note)

    assert [error["field"] for error in response.json()["fields"]] == ["note"]
    assert (await phone.get_alarm(fire))["status"] == "active"


async def test_confirmer_name_outlives_the_account(phone, create_phone, fire):
    member = await create_phone(name="Lee", role="member")
    await member.confirm_alarm(fire)

    await member.request("DELETE", "/me")

    alarm = await phone.get_alarm(fire)
    assert (alarm["confirmedBy"], alarm["confirmedByName"]) == (None, "Lee")


async def test_any_member_can_correct_a_nonfire(create_phone, nonfire):
    member = await create_phone(name="Lee", role="member")

    alarm = read_json(await member.correct_alarm(nonfire, note="Smoke in the corridor"))

    assert (alarm["outcome"], alarm["note"]) == ("real_fire", "Smoke in the corridor")
    assert (alarm["confirmedByName"], alarm["correctedByName"]) == ("Kim", "Lee")


async def test_unconfirmed_alarm_cannot_be_corrected(phone, fire):
    assert read_error(await phone.correct_alarm(fire)) == (409, "alarm_not_correctable")


async def test_closed_alarm_cannot_be_corrected(gateway, phone, nonfire):
    await gateway.report_zone(3, "normal")

    assert read_error(await phone.correct_alarm(nonfire)) == (409, "alarm_not_correctable")


async def test_concurrent_corrections_have_one_winner(phone, nonfire):
    responses = await asyncio.gather(*(phone.correct_alarm(nonfire) for _ in range(10)))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 9}


@pytest.fixture
async def removed_zone(factory, fire):
    await factory.remove_zone(UUID(fire["zoneId"]))


async def test_provider_cannot_close_the_alarm_of_a_listed_zone(context, fire):
    with pytest.raises(ZoneStillListedError):
        await close_as_provider(context, fire)


@pytest.mark.usefixtures("removed_zone")
async def test_provider_closes_an_alarm_with_a_reason(context, phone, fire):
    await close_as_provider(context, fire)

    last_entry = (await phone.get_timeline(fire))[-1]
    assert (last_entry["type"], last_entry["note"]) == ("closed", "Zone demolished")
    assert await phone.get_receiver_state() == "normal"


@pytest.mark.usefixtures("removed_zone")
async def test_zone_that_still_alarms_reopens_after_a_close(context, gateway, phone, fire):
    await close_as_provider(context, fire)

    await gateway.report_zone(3, "alarm")

    assert await phone.get_receiver_state() == "fire"


async def test_provider_cannot_close_a_closed_alarm(context, gateway, fire):
    await gateway.report_zone(3, "normal")

    with pytest.raises(AlarmNotOpenError):
        await close_as_provider(context, fire)
