import pytest

from dev.factories.tenancy import create_ending_lease, create_offer, create_renewal


@pytest.fixture
def ending_lease(community):
    """An active lease on B-1204 at AED 120,000 that ends in 89 days, on 10 April 2027."""
    return create_ending_lease(community, days_left=89)


@pytest.fixture
def offered_lease(ending_lease):
    """`ending_lease` with an offer of AED 124,000."""
    return create_offer(ending_lease).lease


@pytest.fixture
def renewal(ending_lease):
    """The pending renewal of `ending_lease`, at AED 124,000 in 4 instalments."""
    return create_renewal(ending_lease)
