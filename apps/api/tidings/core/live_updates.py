"""Tells connected apps that public content has changed."""

from collections.abc import Callable

from flask import Flask, current_app
from redis import Redis, RedisError

REDIS_CHANNEL = "tidings-live-updates"

# Takes the name of a Socket.IO event and broadcasts it, without data.
LiveUpdateTransport = Callable[[str], None]


def init_live_updates(app: Flask, transport: LiveUpdateTransport) -> None:
    app.extensions["live_update_transport"] = transport


def emit_content_changed() -> None:
    broadcast_event: LiveUpdateTransport = current_app.extensions["live_update_transport"]
    broadcast_event("contentChanged")


def publish_to_redis(redis: Redis, event_name: str) -> None:
    """Pass `event_name` to the socket process. If Redis is down, the event is dropped."""
    try:
        redis.publish(REDIS_CHANNEL, event_name)
    except RedisError as error:
        current_app.logger.error("Cannot publish %s: %s", event_name, error)
