"""Bank account details, and the checks that every escrow provider applies to them."""

import re

from schwifty import IBAN
from schwifty.exceptions import SchwiftyException

from fairlead.core.errors import InvalidInputError
from fairlead.core.schemas import ApiModel, RequiredShortText, ShortText

ACCOUNT_NUMBER_PATTERN = re.compile(r"[0-9]{4,20}")
# A sort code, routing number, BSB, branch code or BIC.
BANK_CODE_PATTERN = re.compile(r"[0-9]{3,9}|[A-Z]{4}[A-Z0-9]{4}([A-Z0-9]{3})?")


class InvalidIbanError(InvalidInputError):
    code = "invalid_iban"


class InvalidAccountNumberError(InvalidInputError):
    code = "invalid_account_number"


class InvalidBankCodeError(InvalidInputError):
    code = "invalid_bank_code"


class BankDetails(ApiModel):
    """Either `iban`, or `account_number` with `bank_code`."""

    holder_name: RequiredShortText
    iban: ShortText | None = None
    account_number: ShortText | None = None
    bank_code: ShortText | None = None

    @property
    def last4(self) -> str:
        return (self.iban or self.account_number or "")[-4:]


def remove_separators(value: str | None) -> str:
    return re.sub(r"[\s-]", "", value or "").upper()


def validate_bank_details(details: BankDetails) -> BankDetails:
    """Return `details` without separators. An error names the field and never contains its value."""
    if details.iban is not None:
        try:
            iban = IBAN(remove_separators(details.iban))
        except SchwiftyException:
            raise InvalidIbanError("iban has an invalid format or checksum", field="iban") from None
        return BankDetails(holder_name=details.holder_name, iban=iban.compact)

    account_number = remove_separators(details.account_number)
    if not ACCOUNT_NUMBER_PATTERN.fullmatch(account_number):
        raise InvalidAccountNumberError("account_number must have 4 to 20 digits", field="accountNumber")
    bank_code = remove_separators(details.bank_code)
    if not BANK_CODE_PATTERN.fullmatch(bank_code):
        raise InvalidBankCodeError("bank_code must be a BIC or have 3 to 9 digits", field="bankCode")
    return BankDetails(holder_name=details.holder_name, account_number=account_number, bank_code=bank_code)
