from uuid import uuid4

import pytest
import socketio
from redis import Redis

from production_tests.api_client import build_event
from production_tests.polling import TIMEOUT_SECONDS, wait_until
from tidings.core.live_updates import REDIS_CHANNEL


def wait_for_subscription(deployment):
    with Redis.from_url(deployment.redis_url) as redis:
        wait_until(lambda: redis.pubsub_channels(REDIS_CHANNEL), "the socket process to subscribe")


@pytest.fixture
def socket_client(deployment):
    with socketio.SimpleClient(request_timeout=TIMEOUT_SECONDS) as client:
        url = f"http://127.0.0.1:{deployment.realtime.port}"
        client.connect(url, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
        wait_for_subscription(deployment)
        yield client


def test_edit_reaches_a_socket_client(editor_client, socket_client):
    editor_client.put(f"/events/{uuid4()}", json=build_event("Harbor Fireworks"))

    assert socket_client.receive(TIMEOUT_SECONDS) == ["contentChanged"]


def test_edit_reaches_a_socket_client_after_a_redis_restart(
    deployment, editor_client, socket_client
):
    deployment.redis.restart()
    wait_for_subscription(deployment)

    editor_client.put(f"/events/{uuid4()}", json=build_event("Harbor Fireworks"))

    assert socket_client.receive(TIMEOUT_SECONDS) == ["contentChanged"]
