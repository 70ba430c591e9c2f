import socket

import pytest

from fareej.notifications.expo_notifier import ExpoNotifier
from fareej.notifications.services import delivery
from tests.notifications.push_service import PushService


@pytest.fixture
def push_service(httpserver, monkeypatch):
    """Deliver pushes through `ExpoNotifier` to a loopback server."""
    service = PushService(httpserver)
    monkeypatch.setattr(delivery, "get_notifier", lambda: ExpoNotifier(service.base_url))
    return service


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def unresponsive_port():
    """A loopback port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        yield server_socket.getsockname()[1]
