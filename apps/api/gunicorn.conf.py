"""Production defaults. Command-line options and GUNICORN_CMD_ARGS override them."""

import os

from crisper.process_tuning import raise_open_file_limit, tune_memory_management

worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Every open WebSocket counts as a connection.
worker_connections = 5000
# Open sockets never finish by themselves, so a restart always waits this long.
graceful_timeout = 5
# Longer than a proxy's usual idle timeout of 60 seconds, so the proxy closes first.
keepalive = 75
# Logs the path without the query string, which holds the token of an email link.
access_log_format = '%(h)s "%(m)s %(U)s" %(s)s %(B)s %(M)sms'
# The socket's default path is shared by every gunicorn that a user runs.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    raise_open_file_limit(2 * worker_connections)
    tune_memory_management()
