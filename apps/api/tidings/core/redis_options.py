# Client options for every Redis call that a request makes. Redis is never required to answer a
# request, so an unresponsive server must fail the call quickly.
REQUEST_REDIS_OPTIONS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}
