import asyncio

import pytest

from bongsu.alarms.tasks import escalate_fires


@pytest.fixture
def escalate_after(context, smtp):
    """Advance the clock, run the job, and return the mails that it sent."""

    async def _escalate_after(**duration):
        context.clock.advance(**duration)
        await escalate_fires(context)
        return smtp.receive_all()

    return _escalate_after


async def test_fire_is_not_mailed_before_60_seconds(escalate_after, fire):
    assert await escalate_after(seconds=59) == []


async def test_mail_names_the_site_address_and_zone(escalate_after, fire):
    [mail] = await escalate_after(seconds=60)

    assert mail["Subject"] == "[Bongsu] Fire alarm: Hanbit Tower"
    assert "12 Hanbit-ro, Mapo-gu, Seoul" in mail.get_content()
    assert "3F · Room 3 · Zone 3" in mail.get_content()


async def test_mail_is_in_the_members_language(escalate_after, phone, fire):
    await phone.request("PATCH", "/me", {"language": "ko"})

    [mail] = await escalate_after(seconds=60)

    assert mail["Subject"] == "[봉수] 화재 경보: Hanbit Tower"


@pytest.mark.parametrize(
    ("role", "notify_enabled", "expected_count"),
    [("member", True, 1), ("member", False, 0), ("manager", False, 1)],
)
async def test_recipients_are_unmuted_members_and_all_managers(
    escalate_after, gateway, create_phone, role, notify_enabled, expected_count
):
    await create_phone(role=role, notify_enabled=notify_enabled)
    await gateway.report_zone(3, "alarm")

    assert len(await escalate_after(seconds=60)) == expected_count


async def test_fire_is_mailed_once(escalate_after, fire):
    await escalate_after(seconds=60)

    assert await escalate_after(minutes=5) == []


async def test_concurrent_jobs_mail_each_member_once(context, smtp, phone, create_phone, fire):
    phones = [phone, *[await create_phone() for _ in range(24)]]
    context.clock.advance(seconds=60)

    await asyncio.gather(*(escalate_fires(context) for _ in range(3)))

    recipients = sorted(mail["To"] for mail in smtp.receive_all())
    assert recipients == sorted(member.user.email for member in phones)
    assert await phone.get_timeline_types(fire) == ["raised", "escalated"]


async def test_nonfire_is_not_mailed(escalate_after, nonfire):
    assert await escalate_after(seconds=60) == []


async def test_fault_is_not_mailed(escalate_after, gateway, phone):
    await gateway.report_zone(3, "fault")

    assert await escalate_after(seconds=60) == []


async def test_real_fire_is_mailed(escalate_after, phone, fire):
    await phone.confirm_alarm(fire, "real_fire")

    [mail] = await escalate_after(seconds=60)

    assert "A real fire has been confirmed." in mail.get_content()


async def test_corrected_fire_is_mailed(escalate_after, phone, nonfire):
    await escalate_after(seconds=60)

    await phone.correct_alarm(nonfire)

    assert len(await escalate_after(seconds=1)) == 1


async def test_fire_that_cleared_unconfirmed_is_mailed(escalate_after, gateway, fire):
    await gateway.report_zone(3, "normal")

    assert len(await escalate_after(seconds=60)) == 1


async def test_simultaneous_fires_share_one_mail(escalate_after, gateway, fire):
    await gateway.report_zone(4, "alarm")

    [mail] = await escalate_after(seconds=60)

    assert "Zone 3" in mail.get_content()
    assert "Zone 4" in mail.get_content()


async def test_mail_is_retried_after_an_smtp_failure(escalate_after, smtp, fire):
    smtp.is_failing = True
    await escalate_after(seconds=60)
    smtp.is_failing = False

    assert len(await escalate_after(seconds=30)) == 1


async def test_nonfire_confirmation_stops_the_retries(escalate_after, smtp, phone, fire):
    smtp.is_failing = True
    await escalate_after(seconds=60)
    smtp.is_failing = False

    await phone.confirm_alarm(fire)

    assert await escalate_after(seconds=30) == []
