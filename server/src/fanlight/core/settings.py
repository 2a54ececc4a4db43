from pathlib import Path
from typing import TypeVar

from flask import current_app
from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


class Settings(DatabaseSettings):
    """Read from the environment. `.env.example` documents each value."""

    secret_key: str = Field(min_length=32)
    redis_url: str = Field(pattern=r"^rediss?://")
    media_directory: Path
    smtp_host: str
    smtp_port: int = 587
    smtp_use_tls: bool = True
    smtp_username: str = ""
    smtp_password: str = ""
    mail_sender: str
    database_pool_size: int = 10
    trusted_proxy_count: int = 0
    request_rate_limit: str = "1200/minute"
    sign_in_ip_rate_limit: str = "60/hour"
    message_rate_limit: str = "200/minute"


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
