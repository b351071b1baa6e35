import pytest
from uvicorn.config import STARTUP_FAILURE

from raseed.main import create_app
from raseed.settings import Settings, load_settings


@pytest.fixture(autouse=True)
def valid_environment(settings, tmp_path, monkeypatch):
    # Leaves the directory that may hold a developer's .env file.
    monkeypatch.chdir(tmp_path)


def read_start_up_error(capsys):
    with pytest.raises(SystemExit) as exit_info:
        create_app()
    assert exit_info.value.code == STARTUP_FAILURE
    return capsys.readouterr().err


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "SECRET_KEY", "STORAGE_DIRECTORY", "SMTP_HOST", "MAIL_FROM"]
)
def test_missing_setting_is_named(monkeypatch, capsys, name):
    monkeypatch.delenv(name)

    assert f"Setting {name} is missing" in read_start_up_error(capsys)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:hunter2@localhost/raseed"),
        ("DATABASE_URL", "postgresql://user:hunter2%zz@localhost/raseed"),
        ("DATABASE_URL", "postgresql://user:p@hunter2@localhost/raseed"),
        ("DATABASE_URL", "postgresql://user:p/hunter2@localhost/raseed"),
        ("REDIS_URL", "redis://localhost:hunter2"),
        ("SECRET_KEY", "hunter2"),
        ("SMTP_PORT", "hunter2"),
        ("SMTP_SECURITY", "hunter2"),
        ("MAIL_FROM", "hunter2"),
        ("SMS_GATEWAY_URL", "hunter2"),
        ("COMPANY_TIME_ZONE", "Asia/Jeddah"),
        ("COMPANY_TIME_ZONE", "Asia"),
        ("PHONE_REGION", "KSA"),
        ("STORAGE_DIRECTORY", "/dev/null/storage"),
    ],
)
def test_invalid_setting_is_named_without_its_secret(monkeypatch, capsys, name, value):
    monkeypatch.setenv(name, value)

    message = read_start_up_error(capsys)

    assert f"Setting {name} is invalid" in message
    assert "hunter2" not in message


@pytest.mark.parametrize(
    "url",
    [
        "postgresql://user:p%40ss%2F@localhost:5432/raseed?sslmode=require",
        "postgres:///raseed?host=/var/postgresql@15",
    ],
)
def test_valid_database_url_is_accepted(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    assert load_settings(Settings).database_url.get_secret_value() == url


def test_env_file_supplies_a_setting(tmp_path):
    (tmp_path / ".env").write_text("COMPANY_NAME=شركة البناء\nSMS_GATEWAY_URL=\n", encoding="utf-8")

    assert load_settings(Settings).company_name == "شركة البناء"


@pytest.mark.parametrize(
    "value", ["http://a.test, http://b.test/", '["http://a.test", "http://b.test"]']
)
def test_origins_are_a_comma_separated_or_json_list(monkeypatch, value):
    monkeypatch.setenv("CORS_ORIGINS", value)

    assert load_settings(Settings).cors_origins == ["http://a.test", "http://b.test"]
