from threading import Event

from werkzeug import Response

from dev.fakes.identity_provider import build_configuration
from tests.accounts.helpers import CONFIGURATION_PATH, sign_in


def assert_unavailable(response):
    assert (response.status_code, response.json()["code"]) == (503, "sign_in_unavailable")


def test_failing_provider_is_reported_as_unavailable(issuer_server):
    issuer_server.expect_request(CONFIGURATION_PATH).respond_with_data(status=500)

    assert_unavailable(sign_in())


def test_failing_key_endpoint_is_reported_as_unavailable(issuer_server):
    configuration = build_configuration(issuer_server.url_for("/issuer"))
    issuer_server.expect_request(CONFIGURATION_PATH).respond_with_json(configuration)
    issuer_server.expect_request("/issuer/keys").respond_with_data(status=502)

    assert_unavailable(sign_in())


def test_maintenance_page_is_reported_as_unavailable(issuer_server):
    issuer_server.expect_request(CONFIGURATION_PATH).respond_with_data("<h1>Back soon</h1>")

    assert_unavailable(sign_in())


def test_incomplete_configuration_is_reported_as_unavailable(issuer_server):
    issuer_server.expect_request(CONFIGURATION_PATH).respond_with_json({})

    assert_unavailable(sign_in())


def test_slow_provider_is_reported_as_unavailable(issuer_server, settings):
    settings.SOCIALACCOUNT_REQUESTS_TIMEOUT = 0.1
    sign_in_finished = Event()

    def respond_after_sign_in(request):
        sign_in_finished.wait(timeout=10)
        return Response()

    issuer_server.expect_request(CONFIGURATION_PATH).respond_with_handler(respond_after_sign_in)

    response = sign_in()
    was_provider_still_waiting = not issuer_server.log
    sign_in_finished.set()

    assert_unavailable(response)
    assert was_provider_still_waiting
