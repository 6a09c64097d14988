import pytest

from dosekin.cli import load_settings
from dosekin.core.settings import Settings


@pytest.mark.parametrize("variable", ["DATABASE_URL", "TOKEN_SECRET", "MAINTAINER_TOKEN"])
def test_refuses_to_start_without_a_secret(monkeypatch, variable):
    monkeypatch.delenv(variable, raising=False)

    with pytest.raises(SystemExit, match=f"{variable}: Field required"):
        load_settings(Settings)
