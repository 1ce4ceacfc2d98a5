import pytest

from tests.contracts.factories import create_completed_contract


@pytest.fixture
async def contract(employer, crew):
    return await create_completed_contract(employer, crew)
