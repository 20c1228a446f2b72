import pytest
from django.core.cache import cache


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path):
    """An empty directory that backs the default storage for one test."""
    directory = tmp_path / "media"
    storage = settings.STORAGES["default"]
    settings.STORAGES = {
        **settings.STORAGES,
        "default": {**storage, "OPTIONS": {**storage["OPTIONS"], "location": directory}},
    }
    return directory


@pytest.fixture(autouse=True)
def reset_rate_limits():
    cache.clear()


@pytest.fixture
def list_stored_keys(media_directory):
    """A function that returns the set of keys in storage."""
    return lambda: {
        str(path.relative_to(media_directory))
        for path in media_directory.rglob("*")
        if path.is_file()
    }
