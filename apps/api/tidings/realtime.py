"""Production entry for the socket process, which relays live updates from Redis to open apps.

It is separate from the API because each idle connection would occupy one of the API's threads.
Flask-SocketIO's message queue is not used: every API process would have to import Socket.IO.
"""

from flask import Flask
from flask_socketio import SocketIO
from redis import Redis, RedisError

from tidings.core.live_updates import REDIS_CHANNEL
from tidings.core.logs import configure_logging
from tidings.core.settings import load_settings

# Apps send only handshakes and heartbeats.
MAX_MESSAGE_BYTES = 1024
RECONNECT_DELAY_SECONDS = 1

# A subscription is idle between edits, so TCP keepalive detects a lost server, not a timeout.
redis = Redis.from_url(
    load_settings().redis_url, decode_responses=True, socket_keepalive=True, socket_timeout=None
)
app = Flask(__name__)
socketio = SocketIO(  # type: ignore[call-arg]  # The type stubs omit `transports`.
    app,
    async_mode="gevent",
    # Long polling would need sticky sessions at the proxy.
    transports=["websocket"],
    # Connections carry no credentials and messages no data, so any origin may connect.
    cors_allowed_origins="*",
    max_http_buffer_size=MAX_MESSAGE_BYTES,
)


def relay_events() -> None:
    while True:
        try:
            with redis.pubsub(ignore_subscribe_messages=True) as subscription:
                subscription.subscribe(REDIS_CHANNEL)
                for message in subscription.listen():
                    socketio.emit(message["data"])
        except RedisError as error:
            app.logger.error("Cannot subscribe to %s: %s", REDIS_CHANNEL, error)
            socketio.sleep(RECONNECT_DELAY_SECONDS)


configure_logging()
socketio.start_background_task(relay_events)
