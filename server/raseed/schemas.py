"""The base class and the field types of every request and response."""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from raseed.text import normalize_characters

MAX_AMOUNT_MINOR = 10**13

_ISO_DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON. A field without a default is required in OpenAPI."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


def _require_iso_date(value: object) -> object:
    """Refuse timestamps and numbers, which pydantic would convert through a time zone."""
    if isinstance(value, date) or (isinstance(value, str) and _ISO_DATE_PATTERN.fullmatch(value)):
        return value
    raise ValueError("expected YYYY-MM-DD")


def _require_iso_timestamp(value: object) -> object:
    """Refuse numbers such as 20270108120000, which pydantic would read as Unix time."""
    if isinstance(value, str) and _ISO_DATE_PATTERN.match(value):
        return value
    raise ValueError("expected an RFC 3339 timestamp")


def _normalize_natural_key(value: object) -> object:
    return normalize_characters(value) if isinstance(value, str) else value


def _format_timestamp(timestamp: datetime) -> str:
    """Format with a fixed width, so that timestamps also sort correctly as text."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


# Both text types are trimmed. pydantic refuses a lone surrogate in any constrained string.
SingleLineText = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x1f\x7f-\x9f\u2028\u2029]*$")
]
MultilineText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]*$"),
]
# An employee number or an advance reference.
NaturalKey = Annotated[
    SingleLineText, Field(min_length=1, max_length=64), BeforeValidator(_normalize_natural_key)
]

SignedAmountMinor = Annotated[int, Field(strict=True, ge=-MAX_AMOUNT_MINOR, le=MAX_AMOUNT_MINOR)]
PositiveAmountMinor = Annotated[int, Field(strict=True, ge=1, le=MAX_AMOUNT_MINOR)]

CalendarDate = Annotated[date, BeforeValidator(_require_iso_date)]
Timestamp = Annotated[
    datetime,
    PlainSerializer(_format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
# The bounds keep the conversion to UTC from overflowing.
CursorTimestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime.min.replace(tzinfo=UTC), le=datetime.max.replace(tzinfo=UTC)),
    BeforeValidator(_require_iso_timestamp),
]
# An empty `?since=` means no cursor.
SinceCursor = Annotated[CursorTimestamp | None, BeforeValidator(lambda text: text or None)]
