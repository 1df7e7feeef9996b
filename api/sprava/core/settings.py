from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name."""

    database_pool_size: int = Field(default=32, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    public_url: BaseUrl
    media_directory: Path
    mail_server: str
    mail_port: int
    mail_use_tls: bool
    mail_default_sender: str
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    support_email: str
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
