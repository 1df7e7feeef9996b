REDIS_TIMEOUT_SECONDS = 1

# Keyword arguments for every redis-py client that a request can wait on.
REDIS_TIMEOUT_OPTIONS = {
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}
