import pytest

from tests.factories.accounts import create_api_client
from tests.factories.albums import create_album, create_member


@pytest.fixture
def album(db):
    return create_album()


@pytest.fixture
def member(album):
    return create_member(album, display_name="Jo")


@pytest.fixture
def owner_client(album):
    return create_api_client(album.owner)


@pytest.fixture
def member_client(member):
    return create_api_client(member)
