"""gunicorn reads this file from the working directory. Command-line options override it."""

import gc

wsgi_app = "gatefold.wsgi:app"
bind = "127.0.0.1:8000"
worker_class = "gevent"
worker_connections = 2000
# Covers a worker's start-up, which builds the search indexes.
timeout = 90
# Open sockets never finish, so a shutdown always lasts this long.
graceful_timeout = 10
# Longer than the idle timeout of common load balancers, so that they close connections first.
keepalive = 75
# Its default path is in the home directory, where several servers would share it.
control_socket_disable = True

accesslog = "-"
# %(U)s is the path without the query string, which holds positions and addresses.
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(B)s %(M)sms"


def post_worker_init(_worker: object) -> None:
    # Imported here, after the worker has applied gevent's monkey patches.
    from gatefold.gevent_support import install_wait_callback
    from gatefold.locations.service import load_search_indexes

    install_wait_callback()
    load_search_indexes()
    # Otherwise every full garbage collection scans the indexes, and stalls a request.
    gc.freeze()
