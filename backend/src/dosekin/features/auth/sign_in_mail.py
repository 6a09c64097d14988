"""The sign-in e-mail. The translations in `sign_in_mail.json` are model-labelled."""

import json
from pathlib import Path

from dosekin.core.mail import send_mail
from dosekin.core.settings import Settings

DEFAULT_LANGUAGE = "en"
TEMPLATES: dict[str, dict[str, str]] = json.loads(Path(__file__).with_suffix(".json").read_bytes())


async def send_sign_in_mail(settings: Settings, email: str, code: str, language: str) -> None:
    primary_language = language.partition("-")[0].lower()
    template = TEMPLATES.get(primary_language, TEMPLATES[DEFAULT_LANGUAGE])
    await send_mail(settings, email, template["subject"], template["body"].format(code=code))
