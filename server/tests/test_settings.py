import pytest
from pydantic import ValidationError

from dev.databases import SERVER_DIRECTORY
from purlbook.database import build_engine_url
from purlbook.settings import Settings

EXAMPLE_PATH = SERVER_DIRECTORY / ".env.example"


def load_example_settings(**changes):
    return Settings(_env_file=EXAMPLE_PATH, **{"secret_key": "k" * 32, **changes})


@pytest.mark.parametrize("name", Settings.model_fields)
def test_example_file_lists_setting(name):
    assert f"\n{name.upper()}=" in EXAMPLE_PATH.read_text()


def test_secret_key_has_no_default(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match=r"1 validation error for Settings\nsecret_key"):
        Settings(_env_file=EXAMPLE_PATH)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("secret_key", "too short"),
        ("smtp_security", "ssl"),
        ("mail_from", "Purlbook"),
        ("trusted_proxy_count", -1),
    ],
)
def test_invalid_setting_is_named(name, value):
    with pytest.raises(ValidationError, match=name):
        load_example_settings(**{name: value})


def test_validation_error_does_not_quote_secret():
    with pytest.raises(ValidationError) as error:
        load_example_settings(secret_key="merino")

    assert "merino" not in str(error.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg2"])
def test_database_url_selects_psycopg2(scheme):
    assert build_engine_url(f"{scheme}://localhost/purlbook").drivername == "postgresql+psycopg2"
