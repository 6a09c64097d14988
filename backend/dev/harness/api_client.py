"""A signed-in device that calls the API over HTTP."""

from dataclasses import dataclass
from typing import Any

import httpx

from dev.harness.records import Json, create_id
from dev.mail_sink import MailSink


def create_http_client(base_url: str) -> httpx.Client:
    return httpx.Client(base_url=base_url, timeout=60, trust_env=False)


def create_email() -> str:
    return f"{create_id()}@example.com"


def read_json(response: httpx.Response) -> Any:
    return response.raise_for_status().json()


@dataclass
class Device:
    http: httpx.Client
    email: str
    user_id: str
    token: str
    # The family that the device created or joined last.
    family_id: str = ""

    def request(self, method: str, path: str, body: Any = None) -> httpx.Response:
        """`path` may contain the placeholder `{family_id}`."""
        headers = {"Authorization": f"Bearer {self.token}"}
        url = path.format(family_id=self.family_id)
        return self.http.request(method, url, json=body, headers=headers)

    def create_family(self, family_id: str | None = None) -> Json:
        self.family_id = family_id or create_id()
        body = {"id": self.family_id, "name": "Rao family", "country": "IN"}
        membership: Json = read_json(self.request("POST", "/families", body))
        return membership

    def create_invite(self, role: str = "editor") -> Json:
        body = {"familyId": self.family_id, "role": role}
        invite: Json = read_json(self.request("POST", "/invites", body))
        return invite

    def send_join(self, code: str) -> httpx.Response:
        return self.request("POST", "/invites/join", {"code": code})

    def join_family(self, owner: "Device", role: str = "editor") -> "Device":
        self.send_join(owner.create_invite(role)["code"]).raise_for_status()
        self.family_id = owner.family_id
        return self

    def send_sync(self, *changes: Json, cursor: str | None = None) -> httpx.Response:
        body = {"familyId": self.family_id, "cursor": cursor, "changes": changes}
        return self.request("POST", "/sync", body)

    def sync(self, *changes: Json, cursor: str | None = None) -> Json:
        page: Json = read_json(self.send_sync(*changes, cursor=cursor))
        return page

    def push(self, *changes: Json) -> Json:
        """Push `changes` and return the result of the last one."""
        result: Json = self.sync(*changes)["results"][-1]
        return result

    def pull_records(self) -> dict[str, Json]:
        """Pull every page and return the records by id."""
        pages = [self.sync()]
        while pages[-1]["hasMore"]:
            pages.append(self.sync(cursor=pages[-1]["cursor"]))
        return {item["record"]["id"]: item["record"] for page in pages for item in page["records"]}


@dataclass
class ApiClient:
    http: httpx.Client
    mail_sink: MailSink

    def send_code_request(self, email: str, **fields: str) -> httpx.Response:
        return self.http.post("/auth/code", json={"email": email, **fields})

    def request_code(self, email: str) -> str:
        self.send_code_request(email).raise_for_status()
        return str(self.mail_sink.find_code(email))

    def send_verify(self, email: str, code: str) -> httpx.Response:
        return self.http.post("/auth/verify", json={"email": email, "code": code})

    def sign_in(self, email: str | None = None) -> Device:
        email = email or create_email()
        session = read_json(self.send_verify(email, self.request_code(email)))
        return Device(self.http, email, session["user"]["id"], session["token"])

    def sign_in_as_owner(self) -> Device:
        owner = self.sign_in()
        owner.create_family()
        return owner
