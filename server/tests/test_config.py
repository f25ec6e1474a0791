import pytest
from pydantic import ValidationError

from sweepline.config import Settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://sweepline:database-password@localhost/sweepline",
    "JWT_SECRET": "j" * 32,
    "GATEWAY_API_KEY": "g" * 32,
}


@pytest.fixture(autouse=True)
def _set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_required_variable_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize("name", ["JWT_SECRET", "GATEWAY_API_KEY"])
def test_short_secret_is_refused_without_being_printed(monkeypatch, name):
    monkeypatch.setenv(name, "changeme")

    with pytest.raises(ValidationError, match="at least 32") as error:
        Settings()

    assert "changeme" not in str(error.value)


def test_empty_optional_variable_is_unset(monkeypatch):
    monkeypatch.setenv("POSITION_RETENTION_DAYS", "")

    assert Settings().position_retention_days is None


def test_repr_contains_no_secret():
    assert not any(value in repr(Settings()) for value in REQUIRED_VARIABLES.values())
