import json
from importlib import import_module

from django.db import transaction
from django.http import HttpRequest, JsonResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST
from djangorestframework_camel_case.util import camelize, underscoreize

from dev.demo.accounts import DEMO_ACCOUNTS


def list_demo_accounts(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"accounts": camelize([vars(account) for account in DEMO_ACCOUNTS])})


@csrf_exempt
@require_POST
@transaction.atomic
def run_scenario(request: HttpRequest, module_name: str, function_name: str) -> JsonResponse:
    """Call a function of `dev.scenarios` with the body as its keyword arguments."""
    scenario = getattr(import_module(f"dev.scenarios.{module_name}"), function_name)
    return JsonResponse(camelize(scenario(**underscoreize(json.loads(request.body)))))
