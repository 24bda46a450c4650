"""The report's text and date formats in each language."""

from bongsu.schemas import Language

Translations = dict[str, str]

TRANSLATIONS: dict[Language, Translations] = {
    "en": {
        "record_title": "Fire safety inspection record",
        "month_title": "Fire safety inspections, {0:%B} {0.year}",
        "date_format": "{0.day} {0:%B} {0.year}",
        "time_format": "{0.day} {0:%b} {0.year}, {0:%H:%M}",
        "date": "Inspection date",
        "performer": "Performed by",
        "created_at": "Filed",
        "edited_at": "Last edited",
        "not_edited": "Not edited",
        "pass": "Pass",
        "fail": "Fail",
        "na": "N/A",
        "records": "Inspections",
        "no_records": "No inspection was recorded in this month.",
        "failed_items": "Failed items",
        "checklist": "Checklist",
        "number": "No.",
        "section": "Category",
        "item": "Item",
        "result": "Result",
        "action": "Action taken",
        "note": "Note",
        "photos": "Photos",
        "record_id": "Record {0}",
        "generated_at": "Made with Bongsu on {0} ({1})",
        "disclaimer": (
            "This is the site's own inspection log. "
            "It is not an official form and does not replace the statutory self-inspection."
        ),
    },
    "ko": {
        "record_title": "소방 점검 기록",
        "month_title": "{0.year}년 {0.month}월 소방 점검 기록",
        "date_format": "{0.year}년 {0.month}월 {0.day}일",
        "time_format": "{0.year}. {0.month}. {0.day}. {0:%H:%M}",
        "date": "점검일",
        "performer": "점검자",
        "created_at": "등록",
        "edited_at": "최종 수정",
        "not_edited": "수정 없음",
        "pass": "양호",
        "fail": "불량",
        "na": "해당없음",
        "records": "점검 기록",
        "no_records": "이 달에는 점검 기록이 없습니다.",
        "failed_items": "지적사항",
        "checklist": "점검 항목",
        "number": "번호",
        "section": "구분",
        "item": "항목",
        "result": "결과",
        "action": "조치사항",
        "note": "메모",
        "photos": "사진",
        "record_id": "기록 번호 {0}",
        "generated_at": "봉수에서 {0}에 만든 문서 ({1})",
        "disclaimer": (
            "건물에서 직접 작성한 점검 기록입니다. "
            "법정 서식이 아니며 소방시설 자체점검을 대신하지 않습니다."
        ),
    },
}
