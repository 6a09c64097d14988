"""The base model and the field types that every feature's schemas share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from dosekin.core import limits
from dosekin.core.clock import format_timestamp, truncate_to_milliseconds


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


# PostgreSQL cannot store the NUL character in a text column.
WITHOUT_NUL = r"^[^\x00]*$"

Name = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=limits.NAME_LENGTH, pattern=WITHOUT_NUL
    ),
]
ShortText = Annotated[str, Field(max_length=limits.SHORT_TEXT_LENGTH, pattern=WITHOUT_NUL)]
Note = Annotated[str, Field(max_length=limits.NOTE_LENGTH, pattern=WITHOUT_NUL)]
CountryCode = Annotated[str, Field(pattern=r"^[A-Z]{2}$", description="ISO 3166-1 alpha-2")]
LanguageTag = Annotated[
    str, Field(pattern=r"^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8}){0,4}$", description="BCP 47")
]
Timestamp = Annotated[
    AwareDatetime,
    # The bounds keep the conversion to UTC from overflowing.
    Field(ge=datetime(1000, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    AfterValidator(truncate_to_milliseconds),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
