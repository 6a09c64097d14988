import pytest

from dev.harness.polling import wait_until
from dev.harness.postgres_cluster import run_postgres_cluster
from dev.harness.records import build_change
from dev.harness.servers import run_server_thread
from tests.helpers import get_error, get_id, simulate_outage
from tests.live_socket import receive_close_code, receive_message, subscribe


@pytest.fixture(scope="module")
def cluster():
    with run_postgres_cluster() as private_cluster:
        yield private_cluster


@pytest.fixture
def api(cluster, mail_sink):
    with run_server_thread(cluster.database_url, mail_sink) as client:
        yield client


def test_reports_a_database_outage(api, cluster, owner):
    with simulate_outage(cluster.crash, cluster.start):
        responses = [api.http.get("/health"), owner.send_sync(), api.send_code_request(owner.email)]

    assert [get_error(response) for response in responses] == [(503, "database_unavailable")] * 3


def test_acknowledged_record_survives_a_database_crash(cluster, owner, dose):
    cluster.crash()
    cluster.start()

    wait_until(lambda: owner.send_sync().is_success)
    assert get_id(dose) in owner.pull_records()


def test_database_outage_closes_the_sockets(api, cluster, owner):
    with subscribe(api, owner) as socket, simulate_outage(cluster.crash, cluster.start):
        assert receive_close_code(socket) == 1013


def test_live_updates_resume_after_a_database_outage(api, cluster, owner):
    cluster.crash()
    cluster.start()
    wait_until(lambda: owner.send_sync().is_success)

    with subscribe(api, owner) as socket:
        owner.push(build_change("profile"))

        assert receive_message(socket)["familyId"] == owner.family_id
