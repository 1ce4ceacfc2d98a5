"""Amounts are integers in the currency's minor unit."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from babel.numbers import format_currency, get_currency_precision
from pydantic import Field

MAX_AMOUNT_MINOR = 100_000_000

RateMinor = Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT_MINOR)]


class Currency(StrEnum):
    EUR = "EUR"
    USD = "USD"
    GBP = "GBP"
    AUD = "AUD"
    NZD = "NZD"
    CAD = "CAD"
    CHF = "CHF"
    AED = "AED"
    ZAR = "ZAR"
    JPY = "JPY"


class RateUnit(StrEnum):
    HOUR = "hour"
    DAY = "day"
    MONTH = "month"
    FIXED = "fixed"


@dataclass(frozen=True)
class Price:
    """The employer funds `amount_minor`, which splits into `fee_minor` and the crew's `payout_minor`."""

    amount_minor: int
    fee_minor: int
    payout_minor: int


def split_amount(amount_minor: int) -> Price:
    fee_minor = amount_minor // 10
    return Price(amount_minor=amount_minor, fee_minor=fee_minor, payout_minor=amount_minor - fee_minor)


def calculate_price(pay_minor: int, *, employer_covers_fee: bool) -> Price:
    """With `employer_covers_fee`, raise the amount so that the payout equals `pay_minor` exactly."""
    return split_amount(pay_minor + pay_minor // 9 if employer_covers_fee else pay_minor)


def convert_to_major_units(amount_minor: int, currency: Currency) -> Decimal:
    return Decimal(amount_minor).scaleb(-get_currency_precision(currency))


def format_money(amount_minor: int, currency: Currency) -> str:
    return format_currency(convert_to_major_units(amount_minor, currency), currency, locale="en")
