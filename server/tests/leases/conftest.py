import pytest

from dev.factories.applications import create_application, create_approved_lease
from dev.factories.homes import create_unit


@pytest.fixture
def unit(community):
    """B-1204, at AED 120,000 in up to 4 instalments, available from today."""
    return create_unit(community)


@pytest.fixture
def application(unit, prospect):
    """The prospect's application for B-1204 from 25 January 2027."""
    return create_application(unit, user=prospect)


@pytest.fixture
def approved_lease(unit, prospect):
    """The prospect's lease on B-1204 from 25 January 2027, with the deposit due by 18 January."""
    return create_approved_lease(unit, user=prospect)
