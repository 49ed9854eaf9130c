from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from django.test.utils import CaptureQueriesContext


def run_in_parallel(functions):
    """Call `functions` at the same moment, each on its own thread and database connection.

    Returns their results in order, and re-raises the first exception. The calling test needs
    `django_db(transaction=True)`, so that the other connections see its rows.
    """
    functions = list(functions)
    barrier = Barrier(len(functions), timeout=30)

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def count_queries(client, url):
    """Return the number of queries of a GET request, which must succeed."""
    with CaptureQueriesContext(connection) as queries:
        assert client.get(url).status_code == 200
    return len(queries)
