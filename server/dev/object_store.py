import logging

from moto.server import ThreadedMotoServer
from storages.backends.s3 import S3Storage


def start_object_store(*, port: int) -> ThreadedMotoServer:
    """Start an in-memory S3 server on loopback, with the bucket that the settings name."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=port, verbose=False)
    server.start()
    host, bound_port = server.get_host_and_port()
    # The first request imports moto's S3 backend, which can outlast the settings' read timeout.
    S3Storage(endpoint_url=f"http://{host}:{bound_port}", client_config=None).bucket.create()
    return server
