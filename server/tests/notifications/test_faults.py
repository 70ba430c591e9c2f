import multiprocessing
import os
import signal
from datetime import timedelta

import pytest
from django.core.cache import cache
from django.db import connection

from fareej.news.services.notifications import push_new_announcements
from fareej.notifications.expo_notifier import ExpoNotifier
from fareej.notifications.services.delivery import deliver_pushes
from tests.helpers import ApiClient
from tests.notifications.helpers import create_device_owners, queue_notice, register_token

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(params=["closed_port", "unresponsive_port"])
def _redis_outage(request, settings):
    address = f"redis://127.0.0.1:{request.getfixturevalue(request.param)}"
    layer = settings.CHANNEL_LAYERS["default"]
    settings.CHANNEL_LAYERS = {"default": {**layer, "CONFIG": {"hosts": [address]}}}


def publish_notice(staff, community):
    body = {"communityId": community.id, "kind": "notice", "title": "Water off", "body": "At 10."}
    return ApiClient(staff).post("/staff/announcements", body)


def deliver_until_killed():
    """Send the first batch, then kill this process while the second is claimed."""
    send_batch = ExpoNotifier.send_batch

    def send_first_batch(notifier, messages):
        ExpoNotifier.send_batch = lambda *_: os.kill(os.getpid(), signal.SIGKILL)
        return send_batch(notifier, messages)

    ExpoNotifier.send_batch = send_first_batch
    deliver_pushes()


@pytest.mark.usefixtures("_redis_outage")
def test_write_succeeds_while_redis_is_down(staff, community):
    assert publish_notice(staff, community).status_code == 201


@pytest.mark.usefixtures("_redis_outage")
def test_write_during_a_redis_outage_is_pushed_when_the_jobs_resume(
    push_service, staff, community, resident, clock
):
    register_token(resident, "phone")
    publish_notice(staff, community)

    clock.shift(timedelta(days=3))
    push_new_announcements()
    deliver_pushes()

    assert push_service.accepted_tokens == ["phone"]


def test_everyone_is_notified_after_a_worker_is_killed_during_a_fan_out(
    push_service, clock, request
):
    request.addfinalizer(cache.clear)
    queue_notice(*create_device_owners(230))
    # A forked process must open its own database connection.
    connection.close()
    worker = multiprocessing.get_context("fork").Process(target=deliver_until_killed)
    worker.start()
    worker.join()
    assert (worker.exitcode, len(push_service.accepted_tokens)) == (-signal.SIGKILL, 100)

    clock.shift(timedelta(seconds=61))
    deliver_pushes()

    assert sorted(push_service.accepted_tokens) == sorted(f"token-{index}" for index in range(230))
