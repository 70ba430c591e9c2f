from dev.factories.people import create_user
from fareej.notifications.services.outbox import queue_push
from tests.helpers import ApiClient


def register_token(user, token):
    return ApiClient(user).put("/me/push-token", {"token": token})


def create_device_owners(count):
    """Create users whose tokens are "token-0", "token-1" and so on."""
    users = [create_user() for _ in range(count)]
    for index, user in enumerate(users):
        user.push_devices.create(token=f"token-{index}")
    return users


def queue_notice(*users, dedupe_key=""):
    queue_push(
        [user.id for user in users],
        title="Water off",
        body="From 10 to 12.",
        route="/news",
        dedupe_key=dedupe_key,
    )
