"""Runs the API on loopback, in a thread or as the production command."""

import os
import socket
import subprocess
import sys
import threading
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any

import httpx
import uvicorn

from dev.harness.api_client import ApiClient, create_http_client
from dev.harness.polling import wait_until
from dev.mail_sink import MailSink, find_free_port
from dev.settings import (
    BACKEND_DIRECTORY,
    LOOPBACK,
    RELAXED_RATE_LIMITS,
    build_setting_values,
    build_settings,
)
from dosekin.cli import UVICORN_OPTIONS
from dosekin.main import create_app

SERVE_COMMAND = ("-m", "dosekin.cli", "serve")


@dataclass
class ServerProcess:
    api: ApiClient
    process_id: int
    port: int


@contextmanager
def run_mail_sink() -> Iterator[MailSink]:
    sink = MailSink()
    sink.start()
    try:
        yield sink
    finally:
        sink.stop()


@contextmanager
def run_server_thread(
    database_url: str, sink: MailSink, overrides: Mapping[str, object] = RELAXED_RATE_LIMITS
) -> Iterator[ApiClient]:
    app = create_app(build_settings(database_url, sink.port, **overrides))
    # `log_config=None` leaves the logging of the calling process as it is.
    options: dict[str, Any] = UVICORN_OPTIONS | {"log_config": None}
    server = uvicorn.Server(uvicorn.Config(app, **options))
    listener = socket.create_server((LOOPBACK, 0))
    base_url = f"http://{LOOPBACK}:{listener.getsockname()[1]}"
    thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
    thread.start()
    try:
        wait_until(lambda: server.started)
        with create_http_client(base_url) as http:
            yield ApiClient(http, sink)
    finally:
        server.should_exit = True
        thread.join()


def is_healthy(http: httpx.Client) -> bool:
    try:
        return http.get("/health").is_success
    except httpx.TransportError:
        return False


@contextmanager
def run_server_process(
    database_url: str, sink: MailSink, python_arguments: Sequence[str] = SERVE_COMMAND
) -> Iterator[ServerProcess]:
    """Run `python <python_arguments> --port <port>` with the settings in its environment."""
    port = find_free_port()
    values = build_setting_values(database_url, sink.port) | RELAXED_RATE_LIMITS
    environment = {name.upper(): str(value) for name, value in values.items() if value is not None}
    process = subprocess.Popen(
        [sys.executable, *python_arguments, "--port", str(port)],
        cwd=BACKEND_DIRECTORY,
        env=os.environ | environment,
    )
    try:
        with create_http_client(f"http://{LOOPBACK}:{port}") as http:
            wait_until(lambda: is_healthy(http))
            yield ServerProcess(ApiClient(http, sink), process.pid, port)
    finally:
        process.terminate()
        process.wait()
