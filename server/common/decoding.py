from collections.abc import Iterator
from contextlib import contextmanager
from threading import Lock

from common.database import release_connection

decoder_lock = Lock()


@contextmanager
def reserve_decoder() -> Iterator[None]:
    """Let one upload at a time be decoded in this process. The largest takes about 900 MB.

    A waiting request returns its database connection, so that uploads cannot starve the reads.
    """
    release_connection()
    with decoder_lock:
        yield
