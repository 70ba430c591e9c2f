from copy import deepcopy

import pytest

from dev.fakes.identity_provider import build_configuration, build_key_set
from tests.accounts.helpers import CONFIGURATION_PATH


@pytest.fixture
def issuer_server(httpserver, settings):
    """A loopback server with no handlers, which the settings name as the issuer."""
    providers = deepcopy(settings.SOCIALACCOUNT_PROVIDERS)
    providers["openid_connect"]["APPS"][0]["settings"]["server_url"] = httpserver.url_for("/issuer")
    settings.SOCIALACCOUNT_PROVIDERS = providers
    return httpserver


@pytest.fixture
def issuer(issuer_server):
    """A loopback issuer that serves its configuration and keys."""
    configuration = build_configuration(issuer_server.url_for("/issuer"))
    issuer_server.expect_request(CONFIGURATION_PATH).respond_with_json(configuration)
    issuer_server.expect_request("/issuer/keys").respond_with_json(build_key_set())
    return issuer_server
