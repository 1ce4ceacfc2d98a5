import pytest

from tests.credentials.factories import Verifier


@pytest.fixture
def verifier(runtime, staff):
    return Verifier(runtime, staff)
