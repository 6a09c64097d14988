"""Rewrites `openapi.json`: `python -m dev.openapi`."""

import json
from typing import Any

from dev.settings import BACKEND_DIRECTORY, DEFAULT_DATABASE_URL, build_settings
from dosekin.features.live.schemas import LiveChange, LiveHello, LiveReady
from dosekin.main import create_app

OPENAPI_PATH = BACKEND_DIRECTORY / "openapi.json"


def build_document() -> dict[str, Any]:
    document = create_app(build_settings(DEFAULT_DATABASE_URL, smtp_port=0)).openapi()
    # OpenAPI cannot describe a WebSocket route, but the app needs the types of its messages.
    for message in (LiveHello, LiveReady, LiveChange):
        schema = message.model_json_schema(mode="serialization")
        document["components"]["schemas"][message.__name__] = schema
    return document


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_document(), indent=2) + "\n", encoding="utf-8")
