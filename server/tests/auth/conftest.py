from itertools import count

import pytest


@pytest.fixture
def sequential_codes(monkeypatch):
    """Make the generated codes 004217, 004218, and so on."""
    numbers = count(4217)
    monkeypatch.setattr("fairlead.auth.codes.secrets.randbelow", lambda limit: next(numbers))
