"""Settings from environment variables or `.env`. Each process requires only those that it uses."""

import re
import sys
from email.utils import parseaddr
from pathlib import Path
from typing import Annotated, Literal, NoReturn, TypeVar
from zoneinfo import ZoneInfo

import phonenumbers
import psycopg
from psycopg.conninfo import conninfo_to_dict
from pydantic import Field, HttpUrl, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from redis.asyncio.connection import parse_url

# `uvicorn --workers` endlessly restarts a process that exits with any other status.
START_UP_FAILURE_STATUS = 3

# After an unencoded @ or /, libpq would read the rest of the password as a host or database name.
_DATABASE_URL_PATTERN = re.compile(r"postgres(ql)?://([^@/]*@)?[^@?]*(\?.*)?")


class DatabaseSettings(BaseSettings):
    """Settings of migrations and of `raseed api-keys`."""

    model_config = SettingsConfigDict(
        env_file=".env",
        env_file_encoding="utf-8",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: SecretStr) -> SecretStr:
        message = (
            "expected a URL such as postgresql://user:password@host/database; "
            "percent-encode the password (@ is %40, / is %2F, % is %25)"
        )
        if not _DATABASE_URL_PATTERN.fullmatch(url.get_secret_value()):
            raise ValueError(message)
        try:
            conninfo_to_dict(url.get_secret_value())
        except psycopg.ProgrammingError:
            # libpq's own message quotes the URL, password included.
            raise ValueError(message) from None
        return url


class WorkerSettings(DatabaseSettings):
    """Settings of the extraction worker."""

    redis_url: SecretStr = SecretStr("redis://localhost:6379/0")
    storage_directory: Path
    company_name: str = "Raseed"
    company_tax_no: str | None = None

    @field_validator("redis_url")
    @classmethod
    def validate_redis_url(cls, url: SecretStr) -> SecretStr:
        message = "expected a URL such as redis://host:6379/0"
        if not url.get_secret_value().startswith(("redis://", "rediss://")):
            raise ValueError(message)
        try:
            parse_url(url.get_secret_value())
        except ValueError:
            raise ValueError(message) from None
        return url

    @property
    def redis_namespace(self) -> str:
        """Prefix of the queue and channel names, so that installations can share one Redis."""
        database_name = conninfo_to_dict(self.database_url.get_secret_value()).get("dbname", "")
        return f"raseed.{database_name}"


class Settings(WorkerSettings):
    """Settings of the API."""

    secret_key: SecretStr = Field(min_length=32)
    # Connections per API process: eight processes stay within PostgreSQL's default of 100.
    database_pool_size: int = Field(default=10, ge=1)

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    sms_gateway_url: HttpUrl | None = None
    sms_gateway_token: SecretStr | None = None

    cors_origins: Annotated[list[str], NoDecode] = []
    company_time_zone: ZoneInfo = ZoneInfo("Asia/Riyadh")
    phone_region: str = "SA"

    @field_validator("mail_from")
    @classmethod
    def validate_mail_from(cls, sender: str) -> str:
        if "@" not in parseaddr(sender)[1]:
            raise ValueError("expected an address such as Finance <finance@example.com>")
        return sender

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        """Accept a comma-separated list, with or without the brackets and quotes of JSON."""
        if isinstance(origins, list):
            return origins
        return [origin for part in origins.split(",") if (origin := part.strip('[]" /'))]

    @field_validator("phone_region")
    @classmethod
    def validate_phone_region(cls, region: str) -> str:
        if region.upper() not in phonenumbers.SUPPORTED_REGIONS:
            raise ValueError("expected a two-letter ISO 3166 country code such as SA")
        return region.upper()


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the name (never the value) of each bad setting."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            f"Setting {str(detail['loc'][0]).upper()} is "
            + (
                "missing: set it in the environment or in .env"
                if detail["type"] == "missing"
                else f"invalid: {detail['msg'].removeprefix('Value error, ')}"
            )
            for detail in error.errors()
        ]
        abort_start_up("\n".join(lines))


def abort_start_up(message: str) -> NoReturn:
    print(message, file=sys.stderr)
    sys.exit(START_UP_FAILURE_STATUS)
