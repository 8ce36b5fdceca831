"""Tells connected apps that public content has changed."""

from flask import Flask, current_app
from flask_socketio import SocketIO

REDIS_CHANNEL = "tidings-live-updates"


def init_live_updates(app: Flask, socketio: SocketIO) -> None:
    app.extensions["live_updates"] = socketio


def emit_content_changed() -> None:
    """Broadcast `contentChanged`, without data. If Redis is down the message is dropped."""
    socketio: SocketIO = current_app.extensions["live_updates"]
    socketio.emit("contentChanged")
