"""Production configuration of gunicorn. WEB_CONCURRENCY sets the worker count."""

wsgi_app = "sprava.wsgi:app"
worker_class = "gevent"
# Each open WebSocket counts as one connection.
worker_connections = 10_000
# Preloading imports psycopg before gevent patches the process, so queries would block the worker.
preload_app = False
