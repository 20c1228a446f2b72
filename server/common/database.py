from django.db import connection


def release_connection() -> None:
    """Return the connection to the pool before slow work, unless a transaction is using it."""
    if not connection.in_atomic_block:
        connection.close()
