import pytest

from tests.escrow.factories import create_payout_account


@pytest.fixture
async def payable_crew(crew):
    """The `crew` client, with a payout account."""
    await create_payout_account(crew)
    return crew
