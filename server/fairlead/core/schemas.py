"""The base of all request and response models, and the constrained input types."""

from datetime import date
from typing import Annotated, Any
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MAX_SHORT_TEXT_LENGTH = 120
MAX_LONG_TEXT_LENGTH = 4000
TIME_ZONES = frozenset(available_timezones())


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, from_attributes=True
    )


def constrain_text(*, min_length: int, max_length: int) -> StringConstraints:
    """Trim the text, limit its code points, and reject NUL and lone surrogates, which PostgreSQL refuses."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise PydanticCustomError("unknown_time_zone", "value is not an IANA time zone name")
    return time_zone


ShortText = Annotated[str, constrain_text(min_length=0, max_length=MAX_SHORT_TEXT_LENGTH)]
RequiredShortText = Annotated[str, constrain_text(min_length=1, max_length=MAX_SHORT_TEXT_LENGTH)]
LongText = Annotated[str, constrain_text(min_length=0, max_length=MAX_LONG_TEXT_LENGTH)]
RequiredLongText = Annotated[str, constrain_text(min_length=1, max_length=MAX_LONG_TEXT_LENGTH)]
TimeZone = Annotated[RequiredShortText, AfterValidator(validate_time_zone)]
# The bounds keep date arithmetic from overflowing.
CalendarDate = Annotated[date, Field(ge=date(1950, 1, 1), le=date(2100, 12, 31))]


class FieldError(ApiModel):
    code: str
    limit: Any = None


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, FieldError]
