from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from purlbook.api.schemas import SINGLE_LINE, ApiModel
from purlbook.models.enums import Language
from purlbook.users.schemas import CurrentUser, TimeZoneName


def normalize_email(email: str) -> str:
    try:
        return validate_email(email.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        # The library's message can quote the address.
        raise ValueError("email must be a valid email address") from None


EmailAddress = Annotated[str, Field(max_length=254), SINGLE_LINE, AfterValidator(normalize_email)]


class CodeRequest(ApiModel):
    email: EmailAddress
    locale: Language = Language.EN


class VerifyRequest(CodeRequest):
    code: str = Field(pattern=r"^[0-9]{6}$")
    time_zone: TimeZoneName | None = None


class SessionResponse(ApiModel):
    token: str
    user: CurrentUser
