"""The e-mails about signing in, in each language."""

from typing import NamedTuple

from bongsu.schemas import Language


class MailTemplate(NamedTuple):
    subject: str
    body: str


LOGIN_CODE_TEMPLATES: dict[Language, MailTemplate] = {
    "en": MailTemplate(
        subject="{code} is your Bongsu sign-in code",
        body=(
            "Your Bongsu sign-in code is {code}\n\n"
            "Enter it in the app within {minute_count} minutes. It works once.\n\n"
            "Don't share it with anyone, not even your monitoring provider. "
            "If you didn't ask for it, you can ignore this e-mail.\n"
        ),
    ),
    "ko": MailTemplate(
        subject="[봉수] 로그인 인증번호 {code}",
        body=(
            "봉수 로그인 인증번호: {code}\n\n"
            "{minute_count}분 안에 앱에 입력해 주세요. 한 번만 사용할 수 있습니다.\n\n"
            "관제 업체를 포함해 누구에게도 알려 주지 마세요. "
            "직접 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.\n"
        ),
    ),
}

SESSION_EXPIRY_TEMPLATES: dict[Language, MailTemplate] = {
    "en": MailTemplate(
        subject="Open Bongsu to keep receiving fire alarms",
        body=(
            "A phone that is signed in to your Bongsu account hasn't connected for "
            "{idle_day_count} days. It will be signed out within a week, and after that "
            "it won't receive fire alarms.\n\n"
            "To stay signed in, open Bongsu on that phone while it is online.\n\n"
            "If you no longer use that phone, you don't need to do anything.\n"
        ),
    ),
    "ko": MailTemplate(
        subject="[봉수] 화재 경보를 계속 받으려면 앱을 열어 주세요",
        body=(
            "봉수 계정에 로그인된 휴대폰이 {idle_day_count}일 동안 접속하지 않았습니다. "
            "일주일 안에 자동으로 로그아웃되며, 그 뒤로는 화재 경보를 받을 수 없습니다.\n\n"
            "로그인을 유지하려면 인터넷에 연결된 상태에서 그 휴대폰으로 봉수를 열어 주세요.\n\n"
            "더 이상 사용하지 않는 휴대폰이라면 따로 하실 일은 없습니다.\n"
        ),
    ),
}
