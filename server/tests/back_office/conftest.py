import pytest
from django.test import Client

from fareej.accounts.models import User
from tests.back_office.helpers import PASSWORD


@pytest.fixture
def administrator():
    return User.objects.create_superuser("admin", PASSWORD)


@pytest.fixture
def browser(administrator):
    client = Client()
    client.force_login(administrator)
    return client
