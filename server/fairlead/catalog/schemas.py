from collections.abc import Container
from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator
from pydantic_core import PydanticCustomError

from fairlead.catalog.entries import LICENSES, PORTS, ROLES, License, Port, Role
from fairlead.core.money import Currency
from fairlead.core.schemas import ApiModel, RequiredShortText

MAX_TAG_COUNT = 40


def require_code_in(codes: Container[str]) -> AfterValidator:
    def validate_code(code: str) -> str:
        if code not in codes:
            raise PydanticCustomError("unknown_code", "value is not a code of the catalog")
        return code

    return AfterValidator(validate_code)


def remove_duplicates(codes: list[str]) -> list[str]:
    return list(dict.fromkeys(codes))


RoleCode = Annotated[RequiredShortText, require_code_in(ROLES)]
LicenseCode = Annotated[RequiredShortText, require_code_in(LICENSES)]
PortCode = Annotated[RequiredShortText, require_code_in(PORTS)]
RoleCodes = Annotated[list[RoleCode], Field(max_length=MAX_TAG_COUNT), AfterValidator(remove_duplicates)]
LicenseCodes = Annotated[
    list[LicenseCode], Field(max_length=MAX_TAG_COUNT), AfterValidator(remove_duplicates)
]


class LocationInput(ApiModel):
    """A catalog port, device coordinates or free text, in that order of precedence."""

    port_code: PortCode | None = None
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None
    name: RequiredShortText | None = None

    @model_validator(mode="after")
    def require_one_form(self) -> Self:
        if not self.port_code and not self.name and (self.lat is None or self.lng is None):
            raise PydanticCustomError("missing", "one of portCode, name, or lat with lng is required")
        return self


class LocationSummary(ApiModel):
    name: str
    port_code: str | None
    country: str | None
    has_coordinates: bool


class CurrencyEntry(ApiModel):
    code: Currency
    exponent: int


class Catalog(ApiModel):
    roles: list[Role]
    licenses: list[License]
    ports: list[Port]
    currencies: list[CurrencyEntry]
