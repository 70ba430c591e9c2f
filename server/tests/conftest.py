from datetime import UTC, datetime

import pytest
import time_machine
from hypothesis import settings as hypothesis_settings

from dev.factories.homes import create_community, create_lease, create_unit
from dev.factories.people import create_staff, create_user

# Monday 11 January 2027, 12:00 in Dubai.
NOW = datetime(2027, 1, 11, 8, tzinfo=UTC)

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clock():
    """Start each test at `NOW`. Move it with `clock.move_to` or `clock.shift`."""
    with time_machine.travel(NOW) as traveller:
        yield traveller


@pytest.fixture(autouse=True)
def _isolate_storage(db, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def community():
    return create_community(name="Creek Residences")


@pytest.fixture
def other_community():
    return create_community(name="Ghaf Gardens")


@pytest.fixture
def lease(community):
    """An active lease on B-1204 from 3 October 2026, at AED 120,000, with no charges."""
    return create_lease(create_unit(community))


@pytest.fixture
def resident(lease):
    return lease.user


@pytest.fixture
def prospect():
    return create_user(full_name="Arjun Menon")


@pytest.fixture
def staff(community):
    return create_staff(community)
