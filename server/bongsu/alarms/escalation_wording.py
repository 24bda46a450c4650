"""The text of the escalation e-mail, in each supported language."""

from collections.abc import Sequence
from zoneinfo import ZoneInfo

from bongsu.alarms.models import Alarm, AlarmOutcome
from bongsu.notifications.wording import format_location
from bongsu.schemas import Language
from bongsu.sites.models import Site

TEXTS: dict[Language, dict[str, str]] = {
    "en": {
        "subject": "[Bongsu] Fire alarm: {site_name}",
        "unconfirmed": "Nobody has confirmed this fire alarm as a non-fire.",
        "real_fire": "A real fire has been confirmed.",
        "action": "Open Bongsu for the location and the latest status. If in doubt, call 119.",
    },
    "ko": {
        "subject": "[봉수] 화재 경보: {site_name}",
        "unconfirmed": "이 화재 경보를 비화재보로 확인한 사람이 아직 없습니다.",
        "real_fire": "실제 화재로 확인되었습니다.",
        "action": "봉수 앱에서 위치와 현재 상태를 확인하세요. 화재가 의심되면 119에 신고하세요.",
    },
}


def render_escalation_mail(
    site: Site, alarms: Sequence[Alarm], language: Language
) -> tuple[str, str]:
    """Return the subject and the body."""
    texts = TEXTS[language]
    alarm_lines = []
    for alarm in sorted(alarms, key=lambda alarm: (alarm.occurred_at, alarm.zone.number)):
        zone = alarm.zone
        location = format_location(
            floor=zone.floor, zone_name=zone.name, zone_number=zone.number, language=language
        )
        local_time = alarm.occurred_at.astimezone(ZoneInfo(site.time_zone))
        alarm_lines.append(f"{local_time:%Y-%m-%d %H:%M:%S}  {location}")
    is_real_fire = any(alarm.outcome == AlarmOutcome.REAL_FIRE for alarm in alarms)
    paragraphs = (
        texts["real_fire" if is_real_fire else "unconfirmed"],
        f"{site.name}\n{site.address_text}",
        "\n".join(alarm_lines),
        texts["action"],
    )
    return texts["subject"].format(site_name=site.name), "\n\n".join(paragraphs)
