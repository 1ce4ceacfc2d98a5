from typing import Annotated
from uuid import UUID

from pydantic import Field

from fairlead.core.money import Currency
from fairlead.core.schemas import ApiModel, RequiredShortText
from fairlead.providers.bank_details import BankDetails

# A mistaken credit can exceed the contract limit.
MAX_CREDIT_MINOR = 2_000_000_000


class IncomingTransferInput(ApiModel):
    hold_id: UUID | None
    bank_transaction_id: RequiredShortText
    amount_minor: Annotated[int, Field(strict=True, gt=0, le=MAX_CREDIT_MINOR)]
    currency: Currency
    sender: BankDetails
    # The outcome that the staff member saw. A request with another outcome is refused.
    return_to_sender: bool = False
