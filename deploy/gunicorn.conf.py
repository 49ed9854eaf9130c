"""gunicorn's settings. WEB_CONCURRENCY, in the environment, sets the number of workers."""

import gc
from importlib import import_module

wsgi_app = "config.wsgi:application"

# Workers share the loaded code, and one that is replaced starts at once.
preload_app = True
# nginx gives the operator site this long for an import or an export.
timeout = 60
graceful_timeout = 30
# The heartbeat file is written on every request, so it must not wait for a disk.
worker_tmp_dir = "/dev/shm"
control_socket_disable = True


def when_ready(server: object) -> None:
    """Import the views before forking. Django would do it in each worker's first request."""
    import_module("config.urls")
    # A worker's garbage collection would otherwise write to the shared objects, and so copy them.
    gc.freeze()
