"""Runs the API for development: `python -m dev`."""

import argparse
import asyncio
import signal
import socket
import sys
from contextlib import ExitStack, suppress

import email_validator
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from pydantic import TypeAdapter

from dev.databases import create_database_if_missing, create_temporary_database, migrate_database
from dev.demo_family import DEMO_EMAIL, seed_demo_family
from dev.inbox import start_inbox
from dev.mail_sink import MailSink
from dev.settings import (
    BACKEND_DIRECTORY,
    LOOPBACK,
    RELAXED_RATE_LIMITS,
    build_settings,
    get_database_url,
)
from dosekin.cli import UVICORN_OPTIONS
from dosekin.core.database import Database
from dosekin.core.settings import Settings
from dosekin.features.voices.routes import publish_voices
from dosekin.features.voices.schemas import VoiceList
from dosekin.main import create_app

ALL_INTERFACES = "0.0.0.0"
VOICES_PATH = BACKEND_DIRECTORY.parent / "dataset" / "voices" / "voices.json"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description="Run the development API.")
    parser.add_argument("--port", type=int, default=8000, help="API port; 0 picks a free one")
    parser.add_argument("--inbox-port", type=int, default=8025, help="0 picks a free one")
    parser.add_argument(
        "--throwaway",
        action="store_true",
        help="for tests: a temporary database, relaxed rate limits, and loopback only",
    )
    return parser.parse_args()


def prepare_database(stack: ExitStack, arguments: argparse.Namespace) -> str:
    if arguments.throwaway:
        name_suffix = f"port_{arguments.port}" if arguments.port else ""
        return stack.enter_context(create_temporary_database(name_suffix=name_suffix))
    create_database_if_missing(get_database_url())
    migrate_database(get_database_url())
    return get_database_url()


async def seed_database(settings: Settings) -> None:
    database = Database(settings)
    async with database.begin() as db:
        await seed_demo_family(db, settings)
        if VOICES_PATH.exists():
            await publish_voices(TypeAdapter(VoiceList).validate_json(VOICES_PATH.read_bytes()), db)
    await database.close_idle_connections()


def serve_api(settings: Settings, listener: socket.socket) -> None:
    app = CORSMiddleware(
        create_app(settings),
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    uvicorn.Server(uvicorn.Config(app, **UVICORN_OPTIONS)).run([listener])


def print_code(recipient: str, code: str | None) -> None:
    print(f"Sign-in code for {recipient}: {code}", flush=True)


def run_server(stack: ExitStack, arguments: argparse.Namespace) -> None:
    sink = MailSink(print_code)
    host = LOOPBACK if arguments.throwaway else ALL_INTERFACES
    try:
        listener = stack.enter_context(socket.create_server((host, arguments.port)))
        inbox_url = start_inbox(sink, arguments.inbox_port)
    except OSError:
        sys.exit(
            f"Port {arguments.port} or {arguments.inbox_port} is in use: "
            "stop the other server, or pass --port and --inbox-port."
        )
    overrides = RELAXED_RATE_LIMITS if arguments.throwaway else {}
    settings = build_settings(prepare_database(stack, arguments), sink.port, **overrides)
    asyncio.run(seed_database(settings))
    sink.start()
    stack.callback(sink.stop)
    print(f"Test login: {DEMO_EMAIL} (its sign-in code is printed here)")
    print(f"Inbox: {inbox_url}/codes/{DEMO_EMAIL}")
    print(f"API ready: http://{LOOPBACK}:{listener.getsockname()[1]}", flush=True)
    serve_api(settings, listener)


def main() -> None:
    # Accepts reserved domains such as `.test`, which only the mail sink can deliver to.
    email_validator.TEST_ENVIRONMENT = True
    # SIGTERM unwinds the stack as Ctrl-C does, so a temporary database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), ExitStack() as stack:
        run_server(stack, parse_arguments())


if __name__ == "__main__":
    main()
