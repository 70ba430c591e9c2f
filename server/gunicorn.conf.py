"""The HTTP server's configuration. `gunicorn` reads it from the working directory."""

import os

wsgi_app = "config.wsgi:application"
bind = os.environ.get("GUNICORN_BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# A request that waits for a provider holds one thread. Each thread keeps a database connection.
worker_class = "gthread"
threads = 8
# Invalid settings stop the master process, where otherwise each worker would fail to boot.
preload_app = True
# The socket has one default path per user, which two instances on a host would share.
control_socket_disable = True
