from datetime import timedelta

import pytest
from django.db import transaction

from fareej.notifications.expo_notifier import ExpoNotifier
from fareej.notifications.models import Notification, PushDevice
from fareej.notifications.notifier import NotifierError
from fareej.notifications.services import delivery
from fareej.notifications.services.delivery import deliver_pushes, read_push_receipts
from tests.helpers import run_concurrently
from tests.notifications.helpers import create_device_owners, queue_notice, register_token


def get_stored_tokens():
    return sorted(PushDevice.objects.values_list("token", flat=True))


def test_push_goes_to_each_of_the_users_devices(push_service, resident):
    register_token(resident, "phone")
    register_token(resident, "tablet")
    queue_notice(resident)

    deliver_pushes()

    assert sorted(push_service.accepted_tokens) == ["phone", "tablet"]


def test_token_registered_twice_gets_one_push(push_service, resident):
    register_token(resident, "phone")
    register_token(resident, "phone")
    queue_notice(resident)

    deliver_pushes()

    assert push_service.accepted_tokens == ["phone"]


def test_phone_gets_no_push_for_its_previous_account(push_service, resident, prospect):
    register_token(resident, "phone")
    queue_notice(resident)
    register_token(prospect, "phone")

    deliver_pushes()

    assert push_service.accepted_tokens == []


def test_user_without_a_device_causes_no_request(push_service, resident):
    queue_notice(resident)

    deliver_pushes()

    assert push_service.requests == []


def test_sent_push_is_not_sent_again(push_service, clock):
    queue_notice(*create_device_owners(1))
    deliver_pushes()

    clock.shift(timedelta(days=1))
    deliver_pushes()

    assert push_service.accepted_tokens == ["token-0"]


def test_dedupe_key_gives_one_push(push_service):
    [user] = create_device_owners(1)
    for _ in range(2):
        queue_notice(user, dedupe_key="reminder")
        deliver_pushes()

    assert push_service.accepted_tokens == ["token-0"]


def test_rolled_back_action_sends_nothing(push_service):
    [user] = create_device_owners(1)
    with transaction.atomic():
        queue_notice(user)
        transaction.set_rollback(True)

    deliver_pushes()

    assert push_service.accepted_tokens == []


def test_one_run_sends_a_fan_out_in_batches(push_service):
    queue_notice(*create_device_owners(130))

    deliver_pushes()

    assert [len(request.get_json()) for request in push_service.requests] == [100, 30]


def test_push_goes_out_when_the_service_recovers(push_service, clock):
    queue_notice(*create_device_owners(1))
    push_service.failure_status = 503
    deliver_pushes()

    push_service.failure_status = None
    clock.shift(timedelta(seconds=31))
    deliver_pushes()

    assert push_service.accepted_tokens == ["token-0"]


def test_retry_delay_doubles(push_service, clock):
    queue_notice(*create_device_owners(1))
    push_service.failure_status = 503
    request_counts = []

    for elapsed_seconds in (0, 20, 11, 50, 11):
        clock.shift(timedelta(seconds=elapsed_seconds))
        deliver_pushes()
        request_counts.append(len(push_service.requests))

    assert request_counts == [1, 1, 2, 2, 3]


def test_push_is_abandoned_after_12_attempts(push_service, clock):
    queue_notice(*create_device_owners(1))
    push_service.failure_status = 503

    for _ in range(14):
        deliver_pushes()
        clock.shift(timedelta(days=1))

    assert len(push_service.requests) == 12


def test_only_the_throttled_push_is_retried(push_service, clock):
    queue_notice(*create_device_owners(2))
    push_service.ticket_errors_by_token["token-1"] = "MessageRateExceeded"
    deliver_pushes()

    push_service.ticket_errors_by_token.clear()
    clock.shift(timedelta(seconds=31))
    deliver_pushes()

    assert push_service.accepted_tokens == ["token-0", "token-1"]


def test_dead_token_in_a_ticket_is_removed(push_service):
    queue_notice(*create_device_owners(2))
    push_service.ticket_errors_by_token["token-0"] = "DeviceNotRegistered"

    deliver_pushes()

    assert get_stored_tokens() == ["token-1"]


@pytest.mark.parametrize(
    ("elapsed_minutes", "error_code", "expected_tokens"),
    [
        (16, "DeviceNotRegistered", ["token-1"]),
        (14, "DeviceNotRegistered", ["token-0", "token-1"]),
        (16, "InvalidCredentials", ["token-0", "token-1"]),
    ],
)
def test_dead_token_in_a_receipt_is_removed_after_15_minutes(
    push_service, clock, elapsed_minutes, error_code, expected_tokens
):
    queue_notice(*create_device_owners(2))
    push_service.receipt_errors_by_token["token-0"] = error_code
    deliver_pushes()

    clock.shift(timedelta(minutes=elapsed_minutes))
    read_push_receipts()

    assert get_stored_tokens() == expected_tokens


def test_receipts_are_read_again_after_a_failure(push_service, clock):
    queue_notice(*create_device_owners(1))
    push_service.receipt_errors_by_token["token-0"] = "DeviceNotRegistered"
    deliver_pushes()
    clock.shift(timedelta(minutes=16))
    push_service.failure_status = 503
    with pytest.raises(NotifierError):
        read_push_receipts()

    push_service.failure_status = None
    read_push_receipts()

    assert get_stored_tokens() == []


def test_second_worker_does_not_send_during_a_slow_request(push_service, monkeypatch):
    queue_notice(*create_device_owners(130))
    send_batch = ExpoNotifier.send_batch
    request_counts_after_second_run = []

    def run_second_worker_then_send(notifier, messages):
        monkeypatch.setattr(ExpoNotifier, "send_batch", send_batch)
        deliver_pushes()
        request_counts_after_second_run.append(len(push_service.requests))
        return send_batch(notifier, messages)

    monkeypatch.setattr(ExpoNotifier, "send_batch", run_second_worker_then_send)
    deliver_pushes()

    assert request_counts_after_second_run == [0]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_workers_send_each_push_once(push_service):
    queue_notice(*create_device_owners(20))

    run_concurrently([deliver_pushes] * 4)

    assert len(push_service.accepted_tokens) == 20


def test_notifications_are_deleted_after_90_days(resident, clock):
    queue_notice(resident)
    clock.shift(timedelta(days=2))
    queue_notice(resident)
    clock.shift(timedelta(days=89))

    delivery.delete_old_notifications()

    assert Notification.objects.count() == 1
