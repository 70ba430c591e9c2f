"""The hints that each API write publishes."""

from unittest.mock import AsyncMock, patch

import pytest

from dev.api_calls import CALL_BUILDERS
from dev.api_calls.base import load_operations
from fareej.core.hints import get_audience_group, get_staff_group, get_user_group
from tests.operations import apply_call, create_records, get_intended_caller, list_write_ids

OPERATIONS = load_operations()
# These change nothing that another user's screen shows live.
PRIVATE_WRITE_IDS = {
    "createSignInChallenge",
    "deleteAccount",
    "markAnnouncementRead",
    "markEnquiryRead",
    "payCharge",
    "previewSettlement",
    "refreshAccessToken",
    "registerPushToken",
    "signIn",
    "signOut",
    "submitFeedback",
    "updateMe",
    "uploadMedia",
}


@pytest.mark.parametrize("operation_id", sorted(set(list_write_ids()) - PRIVATE_WRITE_IDS))
def test_write_hints_the_customer_and_the_staff(
    community, operation_id, django_capture_on_commit_callbacks
):
    records = create_records(community)
    operation, call = OPERATIONS[operation_id], CALL_BUILDERS[operation_id](records)
    recipient_by_group = {
        get_user_group(records.owner.id): "customer",
        get_audience_group(community.id): "customer",
        get_staff_group(community.id): "staff",
    }

    with (
        patch("channels_redis.pubsub.RedisPubSubLoopLayer.group_send", AsyncMock()) as group_send,
        django_capture_on_commit_callbacks(execute=True),
    ):
        apply_call(operation, call, get_intended_caller(operation, records))

    recipients = {recipient_by_group[sent.args[0]] for sent in group_send.call_args_list}
    assert recipients == {"customer", "staff"}
