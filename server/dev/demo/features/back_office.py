from dev.demo.portfolio import Portfolio
from fareej.accounts.models import User

ADMINISTRATOR_USERNAME = "admin"
ADMINISTRATOR_PASSWORD = "fareej-development"


def seed(portfolio: Portfolio) -> None:
    User.objects.create_superuser(ADMINISTRATOR_USERNAME, ADMINISTRATOR_PASSWORD)
