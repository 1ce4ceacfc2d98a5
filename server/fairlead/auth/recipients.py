"""Normalizes email addresses and phone numbers, so that one recipient is one account."""

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from fairlead.auth.errors import InvalidEmailError, InvalidPhoneError, MissingCountryCodeError
from fairlead.auth.schemas import Channel

# phonenumbers reads a 00 prefix only with a default region whose international prefix is 00.
DOUBLE_ZERO_REGION = "GB"


def normalize_email(address: str, *, field: str = "recipient") -> str:
    try:
        return validate_email(address.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise InvalidEmailError(f"{field} is not an email address", field=field) from error


def normalize_phone(phone: str, *, field: str = "recipient") -> str:
    """Return `phone` in E.164."""
    try:
        number = phonenumbers.parse(phone, DOUBLE_ZERO_REGION, keep_raw_input=True)
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneError(f"{field} is not a phone number", field=field) from error
    if number.country_code_source == phonenumbers.CountryCodeSource.FROM_DEFAULT_COUNTRY:
        raise MissingCountryCodeError(f"{field} must start with + or 00 and a country code", field=field)
    if phonenumbers.is_possible_number_with_reason(number) != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise InvalidPhoneError(f"{field} has the wrong length for its country code", field=field)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_recipient(channel: Channel, recipient: str) -> str:
    return normalize_email(recipient) if channel is Channel.EMAIL else normalize_phone(recipient)
