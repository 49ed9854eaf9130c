import os
import subprocess
import sys

import pytest
from django.core.exceptions import ImproperlyConfigured

from config import celery_app
from config.settings.environment import BASE_DIR, get_secure_url

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ",
    "ALLOWED_HOSTS": "tarazu.example",
    "BUSINESS_NAME": "Tarazu",
    "SUPPORT_PHONE": "+918000000000",
    "SUPPORT_EMAIL": "support@tarazu.example",
    "DATABASE_URL": "postgres://127.0.0.1/tarazu",
    "REDIS_URL": "redis://127.0.0.1",
    "OBJECT_STORE_URL": "http://127.0.0.1:9000",
    "OBJECT_STORE_BUCKET": "tarazu",
    "OBJECT_STORE_ACCESS_KEY": "access",
    "OBJECT_STORE_SECRET_KEY": "secret",
    "SMS_SENDER": "tarazu.notifications.kannel.KannelSmsSender",
    "KANNEL_URL": "http://127.0.0.1:13013/cgi-bin/sendsms",
    "KANNEL_USERNAME": "tarazu",
    "KANNEL_PASSWORD": "secret",
    "KANNEL_SENDER_ID": "TARAZU",
}


def run_python(*arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=BASE_DIR,
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
    )


def test_default_settings_pass_the_deployment_checks():
    arguments = ["manage.py", "check", "--deploy", "--fail-level", "WARNING"]

    result = run_python(*arguments, environment=PRODUCTION_ENVIRONMENT)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "SMS_SENDER", "KANNEL_PASSWORD"])
def test_refuses_to_start_without_a_required_variable(name):
    environment = {key: value for key, value in PRODUCTION_ENVIRONMENT.items() if key != name}

    result = run_python("-c", "import config.settings", environment=environment)

    assert f"Set the {name} environment variable" in result.stderr


def test_refuses_a_support_number_that_cannot_be_dialled():
    environment = {**PRODUCTION_ENVIRONMENT, "SUPPORT_PHONE": ""}

    result = run_python("-c", "import config.settings", environment=environment)

    assert "SUPPORT_PHONE must be an E.164 number" in result.stderr


@pytest.mark.parametrize(
    "url",
    [
        "https://store.example",
        "rediss://redis.example",
        "postgres://db.example/tarazu?sslmode=verify-full",
        "postgres:///tarazu",
        "postgres://%2Fvar%2Frun%2Fpostgresql/tarazu",
        "redis://localhost:6379",
        "http://[::1]:9000",
    ],
)
def test_accepts_a_tls_or_local_url(url, monkeypatch):
    monkeypatch.setenv("DEPENDENCY_URL", url)

    assert get_secure_url("DEPENDENCY_URL") == url


@pytest.mark.parametrize(
    "url",
    [
        "",
        "store.example:9000",
        "http://store.example",
        "http://localhost.example",
        "redis://:password@192.0.2.1",
        "postgres://db.example/tarazu",
        "postgres://db.example/tarazu?sslmode=prefer",
        "postgres:///tarazu?host=db.example",
    ],
)
def test_refuses_a_remote_url_without_tls(url, monkeypatch):
    monkeypatch.setenv("DEPENDENCY_URL", url)

    with pytest.raises(ImproperlyConfigured, match="DEPENDENCY_URL must be a URL that uses TLS"):
        get_secure_url("DEPENDENCY_URL")


@pytest.mark.django_db
def test_every_scheduled_task_exists(settings):
    celery_app.loader.import_default_modules()

    scheduled_tasks = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_tasks - set(celery_app.tasks) == set()
