"""The text of notifications, in each supported language."""

from typing import Any
from uuid import UUID

from bongsu.notifications.models import NotificationType
from bongsu.notifications.schemas import NotificationView
from bongsu.schemas import Language

CORRECTION = "correction"
# A test uses the fire channel, because it must show whether a fire would wake the user.
CRITICAL_TYPES = (NotificationType.FIRE, NotificationType.TEST)

ZONE_LABELS: dict[Language, str] = {"en": "Zone {number}", "ko": "{number}번 구역"}
# Title and body. The placeholders are the keys of the notification's data, and `location`.
TEMPLATES: dict[Language, dict[str, tuple[str, str]]] = {
    "en": {
        NotificationType.FIRE: ("Fire alarm: {siteName}", "{location}"),
        CORRECTION: (
            "Real fire: {siteName}",
            "{location}. Now confirmed as a real fire. Call 119.",
        ),
        NotificationType.FAULT: ("Detector fault: {siteName}", "{location}"),
        NotificationType.RECEIVER_OFFLINE: (
            "Receiver offline",
            "{siteName} has not reported for over 2 minutes. Its alarms can't reach this phone.",
        ),
        NotificationType.TEST: ("Test notification", "A fire alarm will reach you like this."),
    },
    "ko": {
        NotificationType.FIRE: ("화재 경보: {siteName}", "{location}"),
        CORRECTION: (
            "실제 화재: {siteName}",
            "{location}. 실제 화재로 확인되었습니다. 119에 신고하세요.",
        ),
        NotificationType.FAULT: ("감지기 고장: {siteName}", "{location}"),
        NotificationType.RECEIVER_OFFLINE: (
            "수신기 통신 끊김",
            "{siteName} 수신기의 신호가 2분 넘게 없습니다. 지금은 경보를 받을 수 없습니다.",
        ),
        NotificationType.TEST: ("테스트 알림", "화재 경보도 이렇게 도착합니다."),
    },
}


def format_location(*, floor: str, zone_name: str, zone_number: int, language: Language) -> str:
    zone_label = ZONE_LABELS[language].format(number=zone_number)
    return " · ".join(part for part in (floor, zone_name, zone_label) if part)


def render_notification(
    notification_id: UUID, notification_type: str, data: dict[str, Any], language: Language
) -> NotificationView:
    template_name, location = notification_type, ""
    if "alarmId" in data:
        location = format_location(
            floor=data["floor"],
            zone_name=data["zoneName"],
            zone_number=data["zoneNumber"],
            language=language,
        )
        if data["alarmId"] != str(notification_id):
            template_name = CORRECTION
    title, body = TEMPLATES[language][template_name]
    return NotificationView(
        notification_id=notification_id,
        type=notification_type,
        priority="critical" if notification_type in CRITICAL_TYPES else "normal",
        title=title.format(**data),
        body=body.format(**data, location=location),
        data=data,
    )
