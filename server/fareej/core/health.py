"""Health checks for load balancers and monitors. Each answers 200 or 503."""

from datetime import timedelta

from django.core.cache import cache
from django.db import DatabaseError
from django.http import HttpRequest, JsonResponse
from django.views.decorators.cache import never_cache

from fareej.accounts.models import User

HEARTBEAT_KEY = "job_heartbeat"
HEARTBEAT_INTERVAL = timedelta(seconds=30)
HEARTBEAT_LIFETIME = timedelta(minutes=3)


def record_heartbeat() -> None:
    cache.set(HEARTBEAT_KEY, True, HEARTBEAT_LIFETIME.total_seconds())


@never_cache
def check_api(request: HttpRequest) -> JsonResponse:
    """Pass if PostgreSQL answers. Requests succeed without Redis, so it is not checked."""
    try:
        User.objects.exists()
    except DatabaseError:
        return _build_response(is_healthy=False)
    return _build_response(is_healthy=True)


@never_cache
def check_jobs(request: HttpRequest) -> JsonResponse:
    """Pass if a heartbeat recently went from beat, through Redis, to a worker."""
    try:
        return _build_response(is_healthy=HEARTBEAT_KEY in cache)
    except DatabaseError:
        return _build_response(is_healthy=False)


def _build_response(*, is_healthy: bool) -> JsonResponse:
    if is_healthy:
        return JsonResponse({"status": "ok"})
    return JsonResponse({"status": "unavailable"}, status=503)
