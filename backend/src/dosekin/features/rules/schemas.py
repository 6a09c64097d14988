from typing import Annotated, Any

from pydantic import Field

from dosekin.core.schemas import ApiModel

VERSION_PATTERN = r"^[0-9]{1,9}(\.[0-9]{1,9}){0,7}$"
RulesVersion = Annotated[
    str,
    Field(
        pattern=VERSION_PATTERN,
        description="Ordered by its numeric components.",
        examples=["2027.01.10.1"],
    ),
]


class RulesDocument(ApiModel):
    format_version: Annotated[int, Field(ge=1)]
    rules_version: RulesVersion
    parts: Annotated[dict[str, Any], Field(min_length=1, description="JSON content by part name.")]


class PublishedRules(ApiModel):
    rules_version: RulesVersion
