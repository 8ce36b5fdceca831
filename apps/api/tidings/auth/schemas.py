from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from tidings.core.schemas import RequestSchema, ResponseSchema

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200
RESET_CODE_LENGTH = 8


def normalize_email(email: str) -> str:
    try:
        return validate_email(email.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        raise ValueError("Enter an email address, like name@example.com.") from None


def _remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


Email = Annotated[
    str, Field(min_length=1, max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)
]
Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
ResetCode = Annotated[
    str,
    Field(min_length=RESET_CODE_LENGTH, max_length=RESET_CODE_LENGTH),
    BeforeValidator(_remove_whitespace),
]


class LoginInput(RequestSchema):
    email: Email
    password: Password


class ResetCodeInput(RequestSchema):
    email: Email


class ResetPasswordInput(RequestSchema):
    email: Email
    code: ResetCode
    new_password: NewPassword


class ChangePasswordInput(RequestSchema):
    current_password: Password
    new_password: NewPassword


class EditorInput(RequestSchema):
    email: Email
    password: NewPassword


class EditorSession(ResponseSchema):
    access_token: str
