"""Production entry for the socket process, which relays live updates from Redis to open apps.

It is separate from the API because each idle connection would occupy one of the API's threads.
"""

from flask import Flask
from flask_socketio import SocketIO

from tidings.core.live_updates import REDIS_CHANNEL
from tidings.core.logs import configure_logging
from tidings.core.settings import load_settings

# Apps send only handshakes and heartbeats.
MAX_MESSAGE_BYTES = 1024

app = Flask(__name__)
SocketIO(  # type: ignore[call-arg]  # The type stubs omit `transports`.
    app,
    async_mode="gevent",
    message_queue=load_settings().redis_url,
    channel=REDIS_CHANNEL,
    # Long polling would need sticky sessions at the proxy.
    transports=["websocket"],
    # Connections carry no credentials and messages no data, so any origin may connect.
    cors_allowed_origins="*",
    max_http_buffer_size=MAX_MESSAGE_BYTES,
)
configure_logging()
