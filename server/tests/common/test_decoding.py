import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from common.decoding import reserve_decoder


def test_decodes_never_overlap():
    events = []

    def decode():
        with reserve_decoder():
            events.append("start")
            time.sleep(0.01)
            events.append("end")

    with ThreadPoolExecutor(3) as executor:
        for _ in range(3):
            executor.submit(decode)

    assert events == ["start", "end"] * 3


@pytest.mark.django_db(transaction=True)
def test_decoding_holds_no_database_connection():
    connection.ensure_connection()

    with reserve_decoder():
        assert connection.connection is None
