from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from purlbook.api.schemas import SINGLE_LINE, ApiModel, OptionalShortText
from purlbook.models.enums import Language
from purlbook.users.schemas import CurrentUser


def normalize_email(email: str) -> str:
    try:
        address = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        # The library's message can quote the address.
        raise ValueError("email must be a valid email address") from None
    return address.normalized.lower()


EmailAddress = Annotated[str, Field(max_length=254), SINGLE_LINE, AfterValidator(normalize_email)]


class CodeRequest(ApiModel):
    email: EmailAddress
    locale: Language = Language.EN


class VerifyRequest(CodeRequest):
    code: str = Field(pattern=r"^[0-9]{6}$")
    time_zone: OptionalShortText = Field(
        default=None, description="Ignored unless it is an IANA name, so it never blocks a sign-in."
    )


class SessionResponse(ApiModel):
    token: str
    user: CurrentUser
