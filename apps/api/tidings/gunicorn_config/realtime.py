"""Usage: gunicorn --config python:tidings.gunicorn_config.realtime"""

wsgi_app = "tidings.realtime:app"
bind = "127.0.0.1:8001"
worker_class = "gevent"
worker_connections = 5000
# Sockets never finish on their own, and apps reconnect.
graceful_timeout = 2
# The API and the socket process would share the default path.
control_socket_disable = True
