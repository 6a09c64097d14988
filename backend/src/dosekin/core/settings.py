from typing import Annotated, Literal

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

Secret = Annotated[SecretStr, Field(min_length=32)]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations and maintenance commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: PositiveInt = 5


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    token_secret: Secret
    maintainer_token: Secret

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    # Requests allowed in each window of `rate_limits.WINDOW`.
    code_limit_per_address: PositiveInt = 5
    code_limit_per_client: PositiveInt = 30
    verify_limit_per_client: PositiveInt = 60
    join_limit_per_user: PositiveInt = 10
    join_limit_per_client: PositiveInt = 30
