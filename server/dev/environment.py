"""Fills in the variables that `config.settings` requires. Import it before the settings."""

import os
from pathlib import Path
from urllib.parse import urlsplit

import environ

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]
environ.Env.read_env(REPOSITORY_ROOT / "dev" / "defaults.env")

DATABASE_NAME = urlsplit(os.environ["DATABASE_URL"]).path.lstrip("/")
# Outside the checkout, as the database is, so that a new clone finds the files of its rows.
MEDIA_DIRECTORY = Path.home() / ".local" / "share" / "fareej" / DATABASE_NAME
API_ORIGIN = f"http://{os.environ['DEV_HOST']}:{os.environ['API_PORT']}"

DEFAULTS = {
    "SECRET_KEY": "development-only-key-development-only-key-development-only-key",
    "ALLOWED_HOSTS": f"localhost,127.0.0.1,{os.environ['DEV_HOST']}",
    "REDIS_PREFIX": DATABASE_NAME,
    "MEDIA_ROOT": str(MEDIA_DIRECTORY),
    "OIDC_ISSUER": f"{API_ORIGIN}/dev/oidc",
    "OIDC_CLIENT_ID": "fareej-development",
    "STRIPE_SECRET_KEY": "sk_test_development",
    "STRIPE_PUBLISHABLE_KEY": "pk_test_development",
    "STRIPE_WEBHOOK_SECRET": "whsec_development",
    "EMAIL_URL": "consolemail://",
    "DEFAULT_FROM_EMAIL": "Fareej <hello@fareej.example>",
}
for name, value in DEFAULTS.items():
    os.environ.setdefault(name, value)
