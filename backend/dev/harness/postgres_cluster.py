"""A private PostgreSQL cluster on loopback, which can be crashed without affecting others."""

import os
import shutil
import subprocess
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from dev.databases import migrate_database
from dev.mail_sink import find_free_port
from dev.settings import LOOPBACK

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_program(name: str) -> Path:
    """Debian keeps the server programs off PATH, so `pg_config` locates them."""
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


class PostgresCluster:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._port = find_free_port()
        self.database_url = f"postgresql://postgres@{LOOPBACK}:{self._port}/postgres"

    def initialize(self) -> None:
        self._run("initdb", "--username=postgres", "--auth=trust", "--no-sync", "--encoding=UTF8")

    def start(self) -> None:
        options = f"-h {LOOPBACK} -p {self._port} -k {self._directory}"
        self._run("pg_ctl", "start", "--wait", "--log=server.log", f"--options={options}")

    def crash(self) -> None:
        """Stop without a checkpoint, so that the next start replays the write-ahead log."""
        if (self._directory / "data" / "postmaster.pid").exists():
            self._run("pg_ctl", "stop", "--wait", "--mode=immediate")

    def _run(self, program: str, *arguments: str) -> None:
        subprocess.run(
            [find_postgres_program(program), *arguments, "--pgdata=data"],
            cwd=self._directory,
            env={"LC_ALL": "C"},
            user=CLUSTER_USER,
            stdout=subprocess.DEVNULL,
            check=True,
        )


@contextmanager
def run_postgres_cluster() -> Iterator[PostgresCluster]:
    with tempfile.TemporaryDirectory(prefix="dosekin_cluster_") as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = PostgresCluster(Path(directory))
        cluster.initialize()
        cluster.start()
        try:
            migrate_database(cluster.database_url)
            yield cluster
        finally:
            cluster.crash()
