"""Drives the WebSocket application over the real Redis channel layer."""

import json
from contextlib import asynccontextmanager

from asgiref.sync import async_to_sync, sync_to_async
from asgiref.testing import ApplicationCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from config.asgi import application
from fareej.core.hints import send_hint

TIMEOUT_SECONDS = 10
# Hints arrive in order, so this topic marks the end of a step's hints without a wait.
SENTINEL_TOPIC = "sentinel"


@asynccontextmanager
async def open_socket(first_message):
    """Connect, and send `first_message` unless it is None."""
    socket = ApplicationCommunicator(application, {"type": "websocket", "path": "/"})
    await socket.send_input({"type": "websocket.connect"})
    await socket.receive_output(TIMEOUT_SECONDS)
    if first_message is not None:
        await socket.send_input({"type": "websocket.receive", "text": first_message})
    try:
        yield socket
    finally:
        await socket.send_input({"type": "websocket.disconnect", "code": 1000})
        await socket.wait(TIMEOUT_SECONDS)


async def receive_event(socket):
    """Return the next hint's topic, or "closed <code>"."""
    output = await socket.receive_output(TIMEOUT_SECONDS)
    if output["type"] == "websocket.close":
        return f"closed {output['code']}"
    return json.loads(output["text"])["topic"]


@async_to_sync
async def collect_first_events(first_message, event_count=1):
    async with open_socket(first_message) as socket:
        return [await receive_event(socket) for _ in range(event_count)]


@async_to_sync
async def collect_events(user, *steps):
    """Return what the socket of `user` receives while each of `steps` is called in turn."""
    events = []
    async with open_socket(str(AccessToken.for_user(user))) as socket:
        assert await receive_event(socket) == "ready"
        for step in steps:
            await sync_to_async(step)()
            await sync_to_async(send_hint)(SENTINEL_TOPIC, user_ids=[user.id])
            while (event := await receive_event(socket)) != SENTINEL_TOPIC:
                events.append(event)
                if event.startswith("closed"):
                    return events
    return events
