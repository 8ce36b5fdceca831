"""Usage: gunicorn --config python:tidings.gunicorn_config.api"""

wsgi_app = "tidings.wsgi:app"
bind = "127.0.0.1:8000"
workers = 2
threads = 4
# The API and the socket process would share the default path.
control_socket_disable = True

accesslog = "-"
# Method, path, status, bytes and milliseconds: no client address, user agent or query string.
access_log_format = "%(m)s %(U)s %(s)s %(B)s %(M)sms"
