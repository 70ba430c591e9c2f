import asyncio
import time
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from fareej.accounts.models import Role, User
from fareej.communities.selectors import get_staff_community_ids
from fareej.core.hints import get_audience_group, get_staff_group, get_user_group
from fareej.leases.selectors import get_audience_community_ids

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class HintConsumer(AsyncJsonWebsocketConsumer):
    """Forwards hints to one signed-in user until their access token expires.

    The client's first message is its access token, which keeps the token out of URLs and logs.
    The server answers `{"topic": "ready"}`.
    """

    user_id: UUID | None = None

    async def connect(self) -> None:
        self.joined_groups: set[str] = set()
        self.close_timer = asyncio.create_task(
            self.close_after_delay(AUTHENTICATION_TIMEOUT_SECONDS)
        )
        await self.accept()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.user_id is not None:
            return
        try:
            token = AccessToken(text_data or "")  # type: ignore[arg-type]  # The library's annotation omits str.
        except TokenError:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        self.user_id = UUID(token["user_id"])
        self.close_timer.cancel()
        self.close_timer = asyncio.create_task(self.close_after_delay(token["exp"] - time.time()))
        await self.refresh_groups()
        await self.send_topic("ready")

    async def hint(self, event: dict[str, str]) -> None:
        # A change to a user's role, assignments or leases sends that user a hint.
        if self.user_id and event["group"] == get_user_group(self.user_id):
            await self.refresh_groups()
        if event["group"] in self.joined_groups:
            await self.send_topic(event["topic"])

    async def disconnect(self, code: int) -> None:
        self.close_timer.cancel()
        await self.set_groups(set())

    async def send_topic(self, topic: str) -> None:
        if self.joined_groups:
            await self.send_json({"topic": topic})

    async def refresh_groups(self) -> None:
        assert self.user_id is not None
        await self.set_groups(await database_sync_to_async(load_groups)(self.user_id))
        if not self.joined_groups:
            await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def set_groups(self, groups: set[str]) -> None:
        for group in groups - self.joined_groups:
            await self.channel_layer.group_add(group, self.channel_name)
        for group in self.joined_groups - groups:
            await self.channel_layer.group_discard(group, self.channel_name)
        self.joined_groups = groups

    async def close_after_delay(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(UNAUTHORIZED_CLOSE_CODE)


def load_groups(user_id: UUID) -> set[str]:
    """Return the groups whose hints `user_id` may receive: none for a deleted account."""
    user = User.objects.filter(id=user_id, is_active=True).first()
    if user is None:
        return set()
    if user.role == Role.STAFF:
        community_groups = map(get_staff_group, get_staff_community_ids(user))
    else:
        community_groups = map(get_audience_group, get_audience_community_ids(user))
    return {get_user_group(user.id), *community_groups}
