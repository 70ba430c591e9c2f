"""Starts the server in a subprocess, with the production settings and no development defaults."""

import json
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": "3kP9xQ7vLm2RtY8wZb5NcF1hJ6sDa4GeU0oXiVyTqWnBlCrEzM",
    "ALLOWED_HOSTS": "testserver",
    "DATABASE_URL": "postgres://127.0.0.1:1/unused",
    "REDIS_URL": "redis://127.0.0.1:1/0",
    "MEDIA_ROOT": "/nonexistent/media",
    "OIDC_ISSUER": "https://127.0.0.1:1",
    "OIDC_CLIENT_ID": "fareej",
    "STRIPE_SECRET_KEY": "sk_test_unused",
    "STRIPE_PUBLISHABLE_KEY": "pk_test_unused",
    "STRIPE_WEBHOOK_SECRET": "whsec_unused",
    "EMAIL_URL": "smtp://127.0.0.1:1",
    "DEFAULT_FROM_EMAIL": "hello@fareej.example",
}

INSPECTION_SCRIPT = """
import json, sys
from config.wsgi import application
from config import asgi, celery_app
from django.conf import settings
from django.core.management import get_commands
from django.urls import get_resolver
from django.utils.module_loading import import_string

celery_app.loader.import_default_modules()
print(json.dumps({
    "route_prefixes": [str(route.pattern).split("/")[0] for route in get_resolver().url_patterns],
    "providers": [
        import_string(path).__name__ for path in (settings.NOTIFIER, settings.PAYMENT_PROVIDER)
    ],
    "commands": list(get_commands()),
    "packages": [name.split(".")[0] for name in sys.modules],
    "is_debug": settings.DEBUG,
}))
"""


def run_python(*arguments, variables=REQUIRED_VARIABLES):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=variables,
        capture_output=True,
        text=True,
        timeout=120,
    )


@pytest.fixture(scope="module")
def production():
    process = run_python("-c", INSPECTION_SCRIPT)
    assert process.returncode == 0, process.stderr
    return json.loads(process.stdout)


def test_deployment_check_has_no_warning():
    process = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert process.stdout == "System check identified no issues (0 silenced).\n", process.stderr


def test_only_production_routes_exist(production):
    assert set(production["route_prefixes"]) == {"admin", "api", "health"}


def test_no_development_module_is_imported(production):
    assert {"corsheaders", "dev", "tests"}.isdisjoint(production["packages"])


def test_real_providers_are_used(production):
    assert production["providers"] == ["ExpoNotifier", "StripeProvider"]


def test_demo_accounts_cannot_be_seeded(production):
    assert "prepare_database" not in production["commands"]


def test_debug_mode_is_off(production):
    assert production["is_debug"] is False


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_stops_start_up(name):
    variables = {key: value for key, value in REQUIRED_VARIABLES.items() if key != name}

    process = run_python("-m", "config.wsgi", variables=variables)

    assert f"Set the {name} environment variable" in process.stderr


def test_blank_secret_stops_start_up():
    variables = REQUIRED_VARIABLES | {"STRIPE_WEBHOOK_SECRET": ""}

    process = run_python("-m", "config.wsgi", variables=variables)

    assert "Set the STRIPE_WEBHOOK_SECRET environment variable" in process.stderr
