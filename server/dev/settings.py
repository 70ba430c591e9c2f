"""The production settings, with fakes in place of the external services."""

import dev.environment  # noqa: F401

# isort: split
from corsheaders.defaults import default_headers

from config import settings as production
from config.settings import *  # noqa: F403

DEBUG = True
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev"]

SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
# `runserver` starts a thread per request, and a persistent connection would outlive it.
DATABASES = {"default": {**production.DATABASES["default"], "CONN_MAX_AGE": 0}}

# The browser preview is served from another port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [rf"^http://{host}:\d+$" for host in production.ALLOWED_HOSTS]
CORS_ALLOW_HEADERS = [*default_headers, "idempotency-key"]

# Every journey signs in from one address.
REST_FRAMEWORK = {
    **production.REST_FRAMEWORK,
    "DEFAULT_THROTTLE_RATES": {
        **production.REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"],
        "sign_in": "1000/minute",
    },
}

NOTIFIER = "dev.fakes.notifier.FakeNotifier"
PAYMENT_PROVIDER = "dev.fakes.payment_provider.FakePaymentProvider"
