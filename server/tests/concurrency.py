from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def send_concurrently(requests):
    """Call each function of requests in its own thread, and return the sorted statuses."""
    barrier = Barrier(len(requests))
    # Every thread needs one of the pool's connections.
    connection.close()

    def send(request):
        barrier.wait()
        try:
            return request().status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(len(requests)) as executor:
        return sorted(executor.map(send, requests))
