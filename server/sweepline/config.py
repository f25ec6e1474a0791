"""Server settings, read from environment variables."""

from pathlib import Path
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import AnyUrl, Field, HttpUrl, PositiveInt, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    gateway_api_key: SecretStr = Field(min_length=32)
    media_directory: Path = Path("media")
    push_webhook_url: HttpUrl | None = None
    sms_webhook_url: HttpUrl | None = None
    voice_webhook_url: HttpUrl | None = None
    webhook_api_key: SecretStr | None = None
    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    position_retention_days: PositiveInt | None = None


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
