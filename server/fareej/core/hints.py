"""Live updates. A hint names a topic that changed and carries no data; the app refetches."""

import asyncio
import logging
from collections.abc import Iterable
from functools import cache
from threading import Thread
from typing import Literal
from uuid import UUID

from channels.layers import get_channel_layer
from django.db import transaction
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.5

Topic = Literal[
    "account",
    "amenities",
    "announcements",
    "charges",
    "documents",
    "enquiries",
    "leases",
    "tickets",
]


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_staff_group(community_id: UUID) -> str:
    return f"staff.{community_id}"


def get_audience_group(community_id: UUID) -> str:
    return f"audience.{community_id}"


def send_hint(
    topic: Topic,
    *,
    user_ids: Iterable[UUID] = (),
    staff_of: Iterable[UUID] = (),
    audience_of: Iterable[UUID] = (),
) -> None:
    """Publish `topic` after the transaction commits.

    `staff_of` and `audience_of` take community ids.
    """
    groups = [
        *map(get_user_group, user_ids),
        *map(get_staff_group, staff_of),
        *map(get_audience_group, audience_of),
    ]
    transaction.on_commit(lambda: _publish_hint(topic, groups))


def _publish_hint(topic: Topic, groups: list[str]) -> None:
    asyncio.run_coroutine_threadsafe(_send_to_groups(topic, groups), _get_event_loop()).result()


@cache
def _get_event_loop() -> asyncio.AbstractEventLoop:
    """Return this process's loop for publishing, which keeps its Redis connection open.

    `async_to_sync` would start a loop and connect to Redis for every hint.
    """
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="hints", daemon=True).start()
    return loop


async def _send_to_groups(topic: Topic, groups: list[str]) -> None:
    layer = get_channel_layer()
    assert layer is not None
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            for group in groups:
                await layer.group_send(group, {"type": "hint", "topic": topic, "group": group})
    except (OSError, RedisError) as error:
        logger.warning("Hint for topic %s was not published: %r", topic, error)
