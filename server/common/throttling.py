"""Fixed-window rate limits. DRF's throttles are not atomic, so concurrent requests pass them."""

import time
from ipaddress import IPv6Address, ip_address, ip_network
from typing import Any

from django.conf import settings
from django.core.cache import cache
from django.utils.crypto import salted_hmac
from rest_framework.throttling import BaseThrottle

from common.errors import RateLimitError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def enforce_rate_limit(scope: str, identity: object) -> None:
    """Count one attempt by identity, and raise RateLimitError above RATE_LIMITS[scope]."""
    attempt_limit, _ = settings.RATE_LIMITS[scope]
    key, remaining_seconds = get_current_window(scope, identity)
    cache.add(key, 0, timeout=remaining_seconds + 60)
    if cache.incr(key) > attempt_limit:
        raise RateLimitError(scope=scope, retry_after_seconds=remaining_seconds)


def refund_attempt(scope: str, identity: object) -> None:
    """Undo enforce_rate_limit's count after a success, for scopes that limit only failures."""
    key, _ = get_current_window(scope, identity)
    if cache.get(key):
        cache.decr(key)


def get_current_window(scope: str, identity: object) -> tuple[str, int]:
    """Return the counter's cache key and the seconds until its window ends."""
    _, window = settings.RATE_LIMITS[scope]
    window_seconds = int(window.total_seconds())
    window_index, elapsed_seconds = divmod(int(time.time()), window_seconds)
    # Hashing keeps email and IP addresses out of Redis.
    digest = salted_hmac(scope, str(identity), algorithm="sha256").hexdigest()
    return f"rate:{scope}:{digest}:{window_index}", window_seconds - elapsed_seconds


def get_client_address(request: Any) -> str:
    """Return the address behind TRUSTED_PROXY_COUNT proxies; for IPv6, its /64 network."""
    text = BaseThrottle().get_ident(request) or ""
    try:
        address = ip_address(text)
    except ValueError:
        return text
    if not isinstance(address, IPv6Address):
        return text
    network = ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
