import pytest

from dev.factories.amenities import create_amenity
from dev.factories.homes import create_resident


@pytest.fixture
def amenity(community):
    """A padel court for one, with 60-minute slots at 06:00, 08:00 and so on until 22:00."""
    return create_amenity(community)


@pytest.fixture
def neighbour(community):
    return create_resident(community, full_name="Yusuf Ali")
