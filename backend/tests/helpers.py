from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from dev.settings import MAINTAINER_TOKEN

MAINTAINER_HEADERS = {"Authorization": f"Bearer {MAINTAINER_TOKEN}"}


def get_error(response):
    return response.status_code, response.json().get("code")


def get_id(change):
    return change["record"]["id"]


def get_rejection(result):
    return result["status"], result["code"], result["field"]


def get_roles(members):
    return {member["userId"]: member["role"] for member in members}


def run_in_parallel(function, arguments):
    """Call `function` once per argument, with all calls starting at the same moment."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


@contextmanager
def simulate_outage(stop, start):
    stop()
    try:
        yield
    finally:
        start()


def read_database_text(sql):
    """Return the content of every table as one string."""
    tables = sql.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").fetchall()
    return "".join(
        sql.execute(f"SELECT coalesce(string_agg(t::text, ''), '') FROM {table} t").fetchone()[0]
        for (table,) in tables
    )
