import pytest

from crisper.settings import load_settings


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://crisper:database-secret@localhost/crisper")
    monkeypatch.setenv("SECRET_KEY", "signing-secret-of-at-least-32-characters")


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY"])
def test_missing_variable_is_reported_by_name(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite:///crisper.db"),
        ("SECRET_KEY", "too-short"),
        ("PUBLIC_URL", "crisper.example.com"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("ADDRESS_RATE_LIMIT", "often"),
    ],
)
def test_invalid_variable_is_reported_by_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_settings()


def test_public_url_loses_its_trailing_slash(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://crisper.example.com/")

    assert load_settings().public_url == "https://crisper.example.com"


def test_settings_do_not_print_secrets():
    assert "-secret" not in repr(load_settings())
