from dev import settings as development
from dev.settings import *  # noqa: F403

ROOT_URLCONF = "config.urls"
REST_FRAMEWORK = development.production.REST_FRAMEWORK
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
