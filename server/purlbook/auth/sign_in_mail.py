from purlbook.dependencies import Mail
from purlbook.models.enums import Language

SUBJECT_TEMPLATES = {
    Language.EN: "{code} is your Purlbook code",
    Language.KO: "Purlbook 로그인 코드 {code}",
}

TEXT_TEMPLATES = {
    Language.EN: (
        "Your Purlbook sign-in code is {code}\n\n"
        "It works once, for {lifetime_minutes} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    ),
    Language.KO: (
        "Purlbook 로그인 코드는 {code} 입니다.\n\n"
        "{lifetime_minutes}분 동안 한 번만 사용할 수 있어요.\n"
        "직접 요청하지 않았다면 이 메일은 무시해 주세요.\n"
    ),
}


def build_sign_in_mail(email: str, code: str, lifetime_minutes: int, locale: Language) -> Mail:
    return Mail(
        recipient=email,
        subject=SUBJECT_TEMPLATES[locale].format(code=code),
        text=TEXT_TEMPLATES[locale].format(code=code, lifetime_minutes=lifetime_minutes),
    )
