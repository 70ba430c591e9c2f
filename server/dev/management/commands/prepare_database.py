import pkgutil
import shutil
from importlib import import_module
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection, transaction
from psycopg import sql

from dev.demo import features
from dev.demo.portfolio import create_portfolio
from dev.environment import MEDIA_DIRECTORY
from fareej.accounts.models import User
from fareej.notifications.models import Notification


class Command(BaseCommand):
    help = "Creates the database if it is missing, migrates it and seeds the demo data once."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Delete all data first.")
        parser.add_argument("--empty", action="store_true", help="Seed no demo data.")

    def handle(self, *args: Any, reset: bool, empty: bool, **options: Any) -> None:
        check_redis()
        create_database(should_reset=reset)
        if reset:
            shutil.rmtree(MEDIA_DIRECTORY, ignore_errors=True)
        call_command("migrate", verbosity=0)
        if not empty and not User.objects.exists():
            self.stdout.write("Seeding demo data.")
            seed_demo_data()


def check_redis() -> None:
    client = redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3)
    try:
        client.ping()
    except redis.RedisError as error:
        address = "{host}:{port}".format(**client.get_connection_kwargs())
        raise CommandError(f"Redis is not reachable at {address} (REDIS_URL).") from error


def create_database(*, should_reset: bool) -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    parameters.update(dbname="postgres", autocommit=True, connect_timeout=3)
    try:
        server = psycopg.connect(**parameters)
    except psycopg.OperationalError as error:
        address = f"{parameters.get('host')}:{parameters.get('port')}"
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise CommandError(
            f"PostgreSQL is not reachable at {address} (DATABASE_URL): {cause}"
        ) from error
    with server:
        if should_reset:
            server.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
            )
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@transaction.atomic
def seed_demo_data() -> None:
    """Call `seed(portfolio)` of each module in `dev.demo.features`, in alphabetical order."""
    portfolio = create_portfolio()
    for module in pkgutil.iter_modules(features.__path__):
        import_module(f"{features.__name__}.{module.name}").seed(portfolio)
    Notification.objects.update(next_attempt_at=None)
