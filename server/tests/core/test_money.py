from hypothesis import given
from hypothesis.strategies import integers

from fairlead.core.money import MAX_AMOUNT_MINOR, Currency, Price, calculate_price, format_money, split_amount


def test_fee_rounds_down():
    assert split_amount(1005) == Price(amount_minor=1005, fee_minor=100, payout_minor=905)


def test_employer_covered_fee_is_added_to_pay():
    assert calculate_price(18000, employer_covers_fee=True) == Price(20000, 2000, 18000)


@given(integers(1, MAX_AMOUNT_MINOR))
def test_payout_equals_pay_when_employer_covers_fee(pay_minor):
    assert calculate_price(pay_minor, employer_covers_fee=True).payout_minor == pay_minor


def test_format_money_uses_currency_exponent():
    assert (format_money(1500, Currency.EUR), format_money(1500, Currency.JPY)) == ("€15.00", "¥1,500")
