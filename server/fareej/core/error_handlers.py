"""Gives every error one shape: `code`, `message` and `fieldErrors`."""

from typing import Any

from django.core.exceptions import ObjectDoesNotExist, RequestDataTooBig
from django.http import HttpRequest, JsonResponse
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from fareej.core.errors import DomainError

ERRORS_BY_STATUS = {
    400: ("bad_request", "We couldn't read that request."),
    401: ("not_signed_in", "Please sign in again."),
    403: ("forbidden", "Your account can't do this."),
    404: ("not_found", "This is no longer available."),
    405: ("method_not_allowed", "We couldn't read that request."),
    406: ("not_acceptable", "We couldn't read that request."),
    413: ("request_too_large", "That's more than we can take at once. Please shorten it."),
    415: ("unsupported_media_type", "We couldn't read that request."),
    429: ("too_many_requests", "That's a lot of attempts. Please wait a little and try again."),
    500: ("server_error", "The problem is on our side. Please try again."),
}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, DomainError):
        body = _build_body(exception.code, exception.message, exception.field_errors)
        return Response(body, status=exception.status_code)
    if isinstance(exception, ValidationError):
        return Response(_build_validation_body(exception.detail), status=400)
    if isinstance(exception, RequestDataTooBig):
        return Response(_build_body(*ERRORS_BY_STATUS[413]), status=413)
    if isinstance(exception, ObjectDoesNotExist):
        exception = NotFound()
    response = exception_handler(exception, context)
    if response is not None:
        response.data = _build_body(*ERRORS_BY_STATUS[response.status_code])
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(_build_body(*ERRORS_BY_STATUS[400]), status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(_build_body(*ERRORS_BY_STATUS[404]), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(_build_body(*ERRORS_BY_STATUS[500]), status=500)


def _build_body(
    code: str, message: str, field_errors: dict[str, str] | None = None
) -> dict[str, Any]:
    return {"code": code, "message": message, "fieldErrors": field_errors or {}}


def _build_validation_body(detail: Any) -> dict[str, Any]:
    errors_by_field = detail if isinstance(detail, dict) else {}
    field_errors = {
        field: _get_first_message(errors)
        for field, errors in errors_by_field.items()
        if field != api_settings.NON_FIELD_ERRORS_KEY
    }
    return _build_body("invalid", _get_first_message(detail), field_errors)


def _get_first_message(detail: Any) -> str:
    if isinstance(detail, dict):
        return _get_first_message(list(detail.values()))
    if isinstance(detail, list):
        return _get_first_message(next(item for item in detail if item))
    return str(detail)
