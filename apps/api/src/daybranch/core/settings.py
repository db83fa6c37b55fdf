from ipaddress import IPv4Network, IPv6Network
from typing import Annotated, Literal

from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_BYTES = 32


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class Settings(DatabaseSettings):
    """The server's configuration, read from environment variables of the same names."""

    secret_key: Annotated[SecretStr, Field(min_length=MIN_SECRET_KEY_BYTES)]
    public_url: str
    cors_origin_regex: str | None = None
    """Matches the origins that may call the API in addition to that of `public_url`."""

    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    file_storage_url: str
    self_service_upgrade: bool
    signup_rate_limit: Annotated[str, Field(pattern=r"^\d+/(second|minute|hour|day)$")] = "20/hour"
    subscription_allowed_networks: Annotated[tuple[IPv4Network | IPv6Network, ...], NoDecode] = ()
    """The non-public networks that a calendar subscription may contact."""

    @field_validator("subscription_allowed_networks", mode="before")
    @classmethod
    def split_networks(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, value: str) -> str:
        return str(HttpUrl(value)).rstrip("/")
