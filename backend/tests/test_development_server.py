import subprocess
import sys

import httpx
import pytest

from dev.demo_family import DEMO_EMAIL, DEMO_PROFILES
from dev.harness.api_client import Device, create_http_client
from dev.mail_sink import find_free_port
from dev.settings import BACKEND_DIRECTORY

COMMAND = [sys.executable, "-m", "dev", "--throwaway", "--port=0", "--inbox-port=0"]


@pytest.fixture
def printed_urls():
    """The inbox URL and the API URL of a running development server."""
    options = {"cwd": BACKEND_DIRECTORY, "stdout": subprocess.PIPE, "text": True}
    with subprocess.Popen(COMMAND, **options) as process:
        _login_line, *url_lines = [process.stdout.readline() for _ in range(3)]
        yield [line.split()[-1] for line in url_lines]
        process.terminate()


def test_demo_account_pulls_the_whole_demo_family(printed_urls):
    inbox_url, api_url = printed_urls
    with create_http_client(api_url) as http:
        http.post("/auth/code", json={"email": DEMO_EMAIL})
        code = httpx.get(inbox_url, trust_env=False).json()["code"]
        session = http.post("/auth/verify", json={"email": DEMO_EMAIL, "code": code}).json()
        device = Device(http, DEMO_EMAIL, session["user"]["id"], session["token"])
        device.family_id = device.request("GET", "/me").json()["memberships"][0]["family"]["id"]

        records = device.pull_records()

    dose_count = sum(len(series.ages_in_days) for item in DEMO_PROFILES for series in item.series)
    assert len(records) == 1 + len(DEMO_PROFILES) + dose_count


def test_reports_an_unreachable_database_in_one_line_without_the_password():
    url = f"postgresql://postgres:password@127.0.0.1:{find_free_port()}/dosekin"

    result = subprocess.run(
        COMMAND, cwd=BACKEND_DIRECTORY, env={"DATABASE_URL": url}, capture_output=True, text=True
    )

    [line] = result.stderr.splitlines()
    assert line.startswith("Cannot connect to PostgreSQL at postgresql://postgres:***@127.0.0.1")
