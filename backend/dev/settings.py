"""Development values. Nothing in `src/` has a default for them."""

import os
from pathlib import Path

from dosekin.core.settings import Settings

BACKEND_DIRECTORY = Path(__file__).parents[1]
DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/dosekin_dev"
LOOPBACK = "127.0.0.1"
TOKEN_SECRET = "development-token-secret-not-for-production"
MAINTAINER_TOKEN = "development-maintainer-token-not-for-production"
RELAXED_RATE_LIMITS = {name: 1_000_000 for name in Settings.model_fields if "_limit_per_" in name}


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_setting_values(database_url: str, smtp_port: int) -> dict[str, object]:
    return {
        "database_url": database_url,
        "token_secret": TOKEN_SECRET,
        "maintainer_token": MAINTAINER_TOKEN,
        "smtp_host": LOOPBACK,
        "smtp_port": smtp_port,
        "smtp_security": "none",
        "smtp_username": None,
        "smtp_password": None,
        "mail_sender": "Dosekin <sign-in@dosekin.example>",
    }


def build_settings(database_url: str, smtp_port: int, **overrides: object) -> Settings:
    return Settings.model_validate(build_setting_values(database_url, smtp_port) | overrides)
