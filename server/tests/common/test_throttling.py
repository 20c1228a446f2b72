from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from common.errors import RateLimitError
from common.throttling import enforce_rate_limit, get_client_address, refund_attempt

ATTEMPT_LIMIT = 3


@pytest.fixture(autouse=True)
def clock(settings):
    settings.RATE_LIMITS = {"sample": (ATTEMPT_LIMIT, timedelta(minutes=1))}
    with time_machine.travel("2027-01-11 12:00:20+00:00", tick=False) as traveller:
        yield traveller


def exhaust_limit(identity):
    for _ in range(ATTEMPT_LIMIT):
        enforce_rate_limit("sample", identity)


def is_attempt_allowed(identity):
    try:
        enforce_rate_limit("sample", identity)
    except RateLimitError:
        return False
    return True


def test_refusal_gives_seconds_until_next_window():
    exhaust_limit("first")

    with pytest.raises(RateLimitError) as error_info:
        enforce_rate_limit("sample", "first")

    assert error_info.value.retry_after_seconds == 40


def test_identities_are_counted_separately():
    exhaust_limit("first")

    assert is_attempt_allowed("second")


def test_next_window_allows_attempts(clock):
    exhaust_limit("first")

    clock.shift(40)

    assert is_attempt_allowed("first")


def test_refund_allows_one_more_attempt():
    exhaust_limit("first")

    refund_attempt("sample", "first")

    assert [is_attempt_allowed("first"), is_attempt_allowed("first")] == [True, False]


def test_concurrent_attempts_do_not_exceed_limit():
    with ThreadPoolExecutor(10) as executor:
        results = list(executor.map(is_attempt_allowed, ["first"] * 30))

    assert results.count(True) == ATTEMPT_LIMIT


def test_forwarded_header_is_ignored_without_trusted_proxy(rf):
    request = rf.get("/", REMOTE_ADDR="192.0.2.1", HTTP_X_FORWARDED_FOR="192.0.2.99")

    assert get_client_address(request) == "192.0.2.1"


def test_address_comes_from_last_trusted_proxy(rf, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    request = rf.get("/", HTTP_X_FORWARDED_FOR="192.0.2.99, 192.0.2.2")

    assert get_client_address(request) == "192.0.2.2"


@pytest.mark.parametrize(
    ("address", "expected"),
    [("2001:db8::17", "2001:db8::/64"), ("::ffff:192.0.2.1", "192.0.2.1")],
)
def test_ipv6_address_is_reduced_to_its_subscriber(rf, address, expected):
    assert get_client_address(rf.get("/", REMOTE_ADDR=address)) == expected
