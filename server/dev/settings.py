from pathlib import Path
from typing import Self
from urllib.parse import urlsplit

from pydantic import model_validator
from pydantic_settings import SettingsConfigDict

from fanlight.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
VAR_DIRECTORY = SERVER_DIRECTORY / "var"
UNREACHABLE_RATE_LIMIT = "1000000/minute"


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    secret_key: str = "development-only-secret-key-never-deploy"
    database_url: str = "postgresql://localhost/fanlight"
    redis_url: str = "redis://localhost:6379/0"
    media_directory: Path = VAR_DIRECTORY / "dev" / "media"
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 1025
    smtp_use_tls: bool = False
    mail_sender: str = "hello@fanlight.example"
    request_rate_limit: str = UNREACHABLE_RATE_LIMIT
    sign_in_ip_rate_limit: str = UNREACHABLE_RATE_LIMIT
    message_rate_limit: str = UNREACHABLE_RATE_LIMIT

    dev_host: str = "127.0.0.1"
    dev_api_port: int = 8000
    # Names a stack that runs beside the default one, with its own database and files.
    dev_instance: str = ""
    dev_instance_redis_database: int = 1

    @property
    def state_directory(self) -> Path:
        return VAR_DIRECTORY / (self.dev_instance or "dev")

    @model_validator(mode="after")
    def isolate_instance(self) -> Self:
        if self.dev_instance:
            url = self.sqlalchemy_url
            instance_url = url.set(database=f"{url.database}_{self.dev_instance}")
            redis_path = f"/{self.dev_instance_redis_database}"
            self.database_url = instance_url.render_as_string(hide_password=False)
            self.redis_url = urlsplit(self.redis_url)._replace(path=redis_path).geturl()
            self.media_directory = self.state_directory / "media"
        return self
