"""Production settings. A missing required variable stops start-up."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from django.core.exceptions import ImproperlyConfigured

from config.openapi import SPECTACULAR_SETTINGS as SPECTACULAR_SETTINGS

django_stubs_ext.monkeypatch()
env = environ.Env()


def get_required_variable(name: str) -> str:
    """Return the variable `name`. A blank value counts as missing."""
    value: str = env.str(name, default="")
    if not value.strip():
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


BASE_DIR = Path(__file__).resolve().parent.parent
SECRET_KEY = get_required_variable("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
LANGUAGE_CODE = "en-gb"
USE_I18N = False
TIME_ZONE = "Asia/Dubai"
APPEND_SLASH = False

INSTALLED_APPS = [
    "fareej.back_office",
    "django.contrib.admin.apps.SimpleAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "allauth",
    "allauth.account",
    "allauth.socialaccount",
    "allauth.socialaccount.providers.openid_connect",
    "django_filters",
    "drf_spectacular",
    "rest_framework",
    "rest_framework_simplejwt.token_blacklist",
    "fareej.accounts",
    "fareej.amenities",
    "fareej.communities",
    "fareej.core",
    "fareej.dashboard",
    "fareej.decisions",
    "fareej.documents",
    "fareej.enquiries",
    "fareej.feedback",
    "fareej.leases",
    "fareej.media",
    "fareej.move_outs",
    "fareej.news",
    "fareej.notifications",
    "fareej.payments",
    "fareej.renewals",
    "fareej.tickets",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "allauth.account.middleware.AccountMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

# Transport security. The reverse proxy terminates TLS and sets the forwarding headers.
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health/"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
SESSION_COOKIE_AGE = 12 * 60 * 60
CSRF_COOKIE_SECURE = True
DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024

# PostgreSQL and Redis
DATABASES = {"default": {**env.db("DATABASE_URL"), "CONN_MAX_AGE": 600, "CONN_HEALTH_CHECKS": True}}
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 5,
    # Compiling a query or starting parallel workers takes longer than any of the API's queries.
    # The default `random_page_cost` of 4 assumes spinning disks, and favours table scans.
    "options": "-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1",
    **DATABASES["default"].get("OPTIONS", {}),
}
# Rate limits use this cache. It is in PostgreSQL so that requests do not depend on Redis.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.db.DatabaseCache",
        "LOCATION": "cache",
        "OPTIONS": {"MAX_ENTRIES": 10_000},
    }
}
REDIS_URL = get_required_variable("REDIS_URL")
# Installations that share a Redis server need different prefixes.
REDIS_PREFIX = env.str("REDIS_PREFIX", default="fareej")
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": REDIS_PREFIX},
    }
}
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_PREFIX}:"}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

# Files
STATIC_URL = "/static/"
STATIC_ROOT = env.str("STATIC_ROOT", default=str(BASE_DIR / "staticfiles"))
S3_BUCKET = env.str("S3_BUCKET", default="")
MEDIA_ROOT = "" if S3_BUCKET else get_required_variable("MEDIA_ROOT")
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
if S3_BUCKET:
    from botocore.config import Config

    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            # Two attempts end within the app's 15-second timeout.
            "client_config": Config(
                connect_timeout=2, read_timeout=5, retries={"total_max_attempts": 2}
            ),
        },
    }

# API
REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["fareej.core.permissions.HasProfile"],
    "DEFAULT_RENDERER_CLASSES": ["fareej.core.json_renderer.JsonRenderer"],
    "DEFAULT_PARSER_CLASSES": ["fareej.core.json_parser.JsonParser"],
    "DEFAULT_PAGINATION_CLASS": "fareej.core.pagination.PagePagination",
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_SCHEMA_CLASS": "fareej.core.schema.ErrorAwareSchema",
    "DEFAULT_THROTTLE_RATES": {
        "back_office_sign_in": "20/hour",
        "sign_in": "60/minute",
        "upload": "120/hour",
    },
    "EXCEPTION_HANDLER": "fareej.core.error_handlers.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "TIME_INPUT_FORMATS": ["%H:%M", "%H:%M:%S"],
    "URL_FORMAT_OVERRIDE": None,
}

# Sign-in
OIDC_ISSUER = get_required_variable("OIDC_ISSUER")
OIDC_CLIENT_ID = get_required_variable("OIDC_CLIENT_ID")
SOCIALACCOUNT_REQUESTS_TIMEOUT = 3
SOCIALACCOUNT_PROVIDERS = {
    "openid_connect": {
        "APPS": [
            {
                "provider_id": "oidc",
                "client_id": OIDC_CLIENT_ID,
                "settings": {"server_url": OIDC_ISSUER.rstrip("/")},
            }
        ]
    }
}
ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*"]
REST_AUTH = {
    "USE_JWT": True,
    "SESSION_LOGIN": False,
    "TOKEN_MODEL": None,
}
# Refresh tokens do not rotate, so a lost refresh response cannot sign the user out.
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

# Payments
PAYMENT_PROVIDER = "fareej.payments.stripe_provider.StripeProvider"
STRIPE_API_URL = env.str("STRIPE_API_URL", default="https://api.stripe.com")
STRIPE_SECRET_KEY = get_required_variable("STRIPE_SECRET_KEY")
STRIPE_PUBLISHABLE_KEY = get_required_variable("STRIPE_PUBLISHABLE_KEY")
STRIPE_WEBHOOK_SECRET = get_required_variable("STRIPE_WEBHOOK_SECRET")

# Push and mail
NOTIFIER = "fareej.notifications.expo_notifier.ExpoNotifier"
EXPO_ACCESS_TOKEN = env.str("EXPO_ACCESS_TOKEN", default="")
globals().update(env.email("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = get_required_variable("DEFAULT_FROM_EMAIL")

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "fareej.core.log_redaction.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "WARNING"}},
}
