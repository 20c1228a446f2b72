import pytest
from django.utils import timezone


@pytest.fixture
def time_machine(time_machine):
    """The library's fixture, frozen at the present so that shift() works at once."""
    time_machine.move_to(timezone.now(), tick=False)
    return time_machine
