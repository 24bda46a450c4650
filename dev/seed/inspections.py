"""The content of the sample inspection records."""

from bongsu.inspections.schemas import InspectionItem
from bongsu.schemas import Language

LABELS_BY_LANGUAGE = {
    "en": (
        "Receiver is on, with every switch in its normal position",
        "Standby battery passes its test",
        "Extinguisher gauges are in the green",
        "Fire pump is set to automatic",
        "Fire doors close by themselves",
        "Escape routes are clear",
        "Exit lights are lit",
    ),
    "ko": (
        "수신기 전원 및 스위치 정상 위치",
        "예비전원 시험 정상",
        "소화기 압력 정상",
        "소방펌프 자동 운전 상태",
        "방화문 자동 폐쇄",
        "피난통로 적치물 없음",
        "유도등 점등 상태",
    ),
}
REPAIR_BY_LANGUAGE = {
    "en": "Replaced the exit light at the stairs.",
    "ko": "계단 유도등을 교체했습니다.",
}


def build_inspection_items(language: Language, *, has_failure: bool) -> list[InspectionItem]:
    items = [InspectionItem(label=label, result="pass") for label in LABELS_BY_LANGUAGE[language]]
    if has_failure:
        items[-1].result = "fail"
        items[-1].action = REPAIR_BY_LANGUAGE[language]
    return items
