"""Numba compilation for the inner loops that NumPy cannot vectorize."""

from collections.abc import Callable
from typing import Any, TypeVar, cast

import numba

Kernel = TypeVar("Kernel", bound=Callable[..., Any])


def compile_kernel(function: Kernel) -> Kernel:
    """Compile function on its first call, once per argument type, and cache it on disk."""
    return cast(Kernel, numba.njit(cache=True, fastmath=True, error_model="numpy")(function))
