import pytest

from tests.accounts.conftest import issuer, issuer_server  # noqa: F401 (fixtures)
from tests.operations import create_records


@pytest.fixture
def records(community, issuer):  # noqa: F811
    return create_records(community)
