from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken

from fareej.notifications.models import Channel, Notification


class ApiClient(APIClient):
    """Calls `/api/v1` as `user`, with a token that is valid at the test's current time."""

    def __init__(self, user=None):
        super().__init__()
        self.user = user

    def generic(self, method, path, *args, **kwargs):
        if self.user:
            kwargs["HTTP_AUTHORIZATION"] = f"Bearer {AccessToken.for_user(self.user)}"
        return super().generic(method, f"/api/v1{path}", *args, **kwargs)


def get_values(response, field):
    """Return `field` of each row in a page."""
    return [row[field] for row in response.json()["results"]]


def get_queued_pushes(user):
    return list(user.notifications.filter(channel=Channel.PUSH).order_by("created_at"))


def get_push_titles(user):
    return [push.title for push in get_queued_pushes(user)]


def get_mail_subjects(user):
    mail = Notification.objects.filter(user=user, channel=Channel.MAIL).order_by("created_at")
    return [message.title for message in mail]


def run_concurrently(actions):
    """Start each action on its own thread and connection at once, and return their results.

    The test needs `@pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(actions))

    def run_action(action):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=30)
            return action()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
