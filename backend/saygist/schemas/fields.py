"""Field types, with their limits, that several schemas share."""

import re
import zoneinfo
from datetime import UTC, datetime
from functools import cache
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

MIN_YEAR = 1970
MAX_YEAR = 2999
MAX_TITLE_LENGTH = 500
UTC_OFFSET_PATTERN = re.compile(r"[+-](0\d|1[0-4]):[0-5]\d")


def normalize_email(address: str) -> str:
    try:
        validated = validate_email(
            address.strip(),
            check_deliverability=False,
            allow_smtputf8=False,
            test_environment=True,
        )
    except EmailNotValidError as error:
        raise ValueError("Enter a valid email address.") from error
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


@cache
def _load_timezone_names() -> set[str]:
    return zoneinfo.available_timezones()


def _check_timezone(name: str) -> str:
    if name not in _load_timezone_names() and not UTC_OFFSET_PATTERN.fullmatch(name):
        raise ValueError("We don’t recognise your time zone. Check your phone’s date settings.")
    return name


def _convert_to_utc(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError("That date is out of range. Check your phone’s clock.")
    return value.astimezone(UTC)


def _format_timestamp(value: datetime) -> str:
    """Matches JavaScript's `toISOString`, so that the app can compare timestamps as strings."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Email = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
Timezone = Annotated[str, Field(max_length=64), AfterValidator(_check_timezone)]
Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(_convert_to_utc),
    PlainSerializer(_format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Title = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH)
]
TopicId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
LanguageTag = Annotated[str, Field(pattern=r"^[A-Za-z0-9-]{2,35}$")]
Percentage = Annotated[int, Field(ge=0, le=100)]
