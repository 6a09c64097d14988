from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from dosekin.core.schemas import WITHOUT_NUL, ApiModel, LanguageTag, Timestamp
from dosekin.features.account.schemas import User


def normalize_email(email: str) -> str:
    result = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    return str(result.ascii_email).lower()


EmailAddress = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class CodeRequest(ApiModel):
    email: EmailAddress
    language: LanguageTag | None = None


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(max_length=32, pattern=WITHOUT_NUL)]


class SessionToken(ApiModel):
    token: str
    expires_at: Timestamp


class SignInResponse(SessionToken):
    user: User
