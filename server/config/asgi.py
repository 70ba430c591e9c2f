"""The WebSocket entry point. HTTP is served by `config.wsgi`."""

import os

import django
from channels.routing import ProtocolTypeRouter

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup()

from fareej.live.consumers import HintConsumer  # noqa: E402 (imports models, so follows setup)

application = ProtocolTypeRouter({"websocket": HintConsumer.as_asgi()})
