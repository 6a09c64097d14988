"""Lets tests in other languages read a mailed code: `GET /codes/<address>` on loopback."""

import json
import threading
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any
from urllib.parse import unquote

from dev.mail_sink import MailSink
from dev.settings import LOOPBACK


def start_inbox(sink: MailSink, port: int) -> str:
    """Serve the inbox in a daemon thread and return its URL."""

    class InboxHandler(BaseHTTPRequestHandler):
        def do_GET(self) -> None:
            code = sink.find_code(unquote(self.path.removeprefix("/codes/")))
            self.send_response(HTTPStatus.OK if code else HTTPStatus.NOT_FOUND)
            self.send_header("Content-Type", "application/json")
            self.end_headers()
            self.wfile.write(json.dumps({"code": code}).encode())

        def log_message(self, format: str, *args: Any) -> None:
            """Suppress the access log."""

    server = ThreadingHTTPServer((LOOPBACK, port), InboxHandler)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    return f"http://{LOOPBACK}:{server.server_port}"
