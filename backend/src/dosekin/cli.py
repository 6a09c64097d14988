"""The `dosekin` command."""

import argparse
import asyncio
import sys
from typing import Any, TypeVar

import uvicorn
from pydantic import ValidationError

from dosekin.core.database import Database
from dosekin.core.log_config import LOG_CONFIG
from dosekin.core.settings import DatabaseSettings, Settings
from dosekin.jobs.recovery import prepare_restored_database

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)

UVICORN_OPTIONS: dict[str, Any] = {
    "log_config": LOG_CONFIG,
    "access_log": False,
    "server_header": False,
    "timeout_graceful_shutdown": 10,
    # Live messages are tiny, and a compression context would dominate each socket's memory.
    "ws_per_message_deflate": False,
    "ws_max_size": 4096,
}


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    try:
        return settings_type()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        sys.exit("Invalid environment variables:\n  " + "\n  ".join(problems))


def serve_api(arguments: argparse.Namespace) -> None:
    load_settings(Settings)
    uvicorn.run(
        "dosekin.main:create_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        **UVICORN_OPTIONS,
    )


async def recover_database(arguments: argparse.Namespace) -> None:
    database = Database(load_settings(DatabaseSettings))
    await prepare_restored_database(database, expire_sessions=arguments.expire_sessions)
    await database.close_idle_connections()
    print("Every family has a new sync epoch. The API can be started.")


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="dosekin")
    commands = parser.add_subparsers(dest="command", required=True)
    serve = commands.add_parser("serve", help="run the API")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)
    serve.add_argument("--workers", type=int, default=1)
    recover = commands.add_parser("recover", help="prepare a restored backup for serving")
    recover.add_argument(
        "--expire-sessions", action="store_true", help="make every device sign in again"
    )
    return parser


def main() -> None:
    arguments = build_parser().parse_args()
    if arguments.command == "serve":
        serve_api(arguments)
    else:
        asyncio.run(recover_database(arguments))


if __name__ == "__main__":
    main()
