from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sweepline.accounts.identifiers import Email, Identifier, Phone
from sweepline.accounts.passwords import ExistingPassword, NewPassword
from sweepline.codes import TypedCode
from sweepline.models.auth_token import PushPlatform
from sweepline.models.user import Language, Role
from sweepline.schemas import ApiModel, Name, NormalizedText


class UserProfile(ApiModel):
    id: UUID
    name: str
    phone: str | None
    email: str | None
    role: Role
    company_id: UUID | None
    company_name: str | None
    push_enabled: bool
    language: Language
    created_at: datetime


class SignInResult(ApiModel):
    token: str
    user: UserProfile


class Registration(ApiModel):
    name: Name
    identifier: Identifier
    password: NewPassword
    language: Language = Language.ENGLISH


class Credentials(ApiModel):
    identifier: Identifier
    password: ExistingPassword


class ProfileUpdate(ApiModel):
    """Omitted fields stay unchanged. A null `phone` or `email` removes it."""

    name: Name | None = None
    push_enabled: bool | None = None
    language: Language | None = None
    phone: Phone | None = None
    email: Email | None = None
    password: ExistingPassword | None = Field(
        default=None, description="The current password; required to change phone or email."
    )


class PasswordChange(ApiModel):
    current_password: ExistingPassword
    new_password: NewPassword


class PasswordResetRequest(ApiModel):
    identifier: Identifier


class PasswordResetConfirmation(ApiModel):
    identifier: Identifier
    code: TypedCode
    new_password: NewPassword


class AccountDeletion(ApiModel):
    password: ExistingPassword


class PushTokenRegistration(ApiModel):
    platform: PushPlatform
    token: Annotated[str, Field(min_length=1, max_length=512), NormalizedText]
