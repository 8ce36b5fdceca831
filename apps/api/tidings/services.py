"""The collaborators that differ between production and development."""

from collections.abc import Mapping
from dataclasses import dataclass

from flask_socketio import SocketIO
from socketio import RedisManager

from tidings.core.live_updates import REDIS_CHANNEL
from tidings.core.mail import MailTransport
from tidings.core.redis_options import REQUEST_REDIS_OPTIONS
from tidings.core.smtp import deliver_over_smtp
from tidings.imports.sources.fetcher import FeedFetcher, FeedTransport


@dataclass(frozen=True)
class Services:
    celery_config: Mapping[str, object]
    mail_transport: MailTransport
    socketio: SocketIO
    feed_transport: FeedTransport


def create_production_services(redis_url: str) -> Services:
    celery_config = {
        "broker_url": redis_url,
        # A worker reconnects for as long as an outage lasts.
        "broker_connection_max_retries": None,
        # A request does not retry: periodic tasks find its work in the database.
        "broker_transport_options": {**REQUEST_REDIS_OPTIONS, "max_retries": 0},
        "task_publish_retry": False,
    }
    # This instance only publishes; the process in tidings.realtime holds the connections.
    publisher = RedisManager(
        redis_url, REDIS_CHANNEL, write_only=True, redis_options=REQUEST_REDIS_OPTIONS
    )
    # message_queue makes Flask-SocketIO initialize without an application.
    socketio = SocketIO(message_queue=redis_url, client_manager=publisher, async_mode="threading")
    return Services(celery_config, deliver_over_smtp, socketio, FeedFetcher().fetch_feed)
