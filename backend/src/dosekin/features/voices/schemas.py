from typing import Annotated, Literal

from pydantic import AfterValidator, ConfigDict, Field, field_validator

from dosekin.core import limits
from dosekin.core.schemas import ApiModel, LanguageTag, Note, ShortText


class VoiceEntry(ApiModel):
    # One OpenAPI schema describes both the published and the listed entry.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    id: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
    name: Annotated[ShortText, Field(min_length=1)]
    category: Literal["doctor", "blogger", "media"]
    summary: Annotated[dict[str, Note], Field(description="Text by language; `en` is required.")]
    url: Annotated[str, Field(max_length=2000, pattern=r"^https://[A-Za-z0-9][!-~]+$")]
    languages: Annotated[
        list[LanguageTag], Field(default_factory=list, description="Languages of the publication.")
    ]

    @field_validator("summary")
    @classmethod
    def validate_languages(cls, summary: dict[str, str]) -> dict[str, str]:
        if "en" not in summary:
            raise ValueError("the language en is required")
        if not all(language.replace("-", "").isalnum() for language in summary):
            raise ValueError("each key must be a language tag")
        return summary


def require_unique_ids(entries: list[VoiceEntry]) -> list[VoiceEntry]:
    if len({entry.id for entry in entries}) < len(entries):
        raise ValueError("each entry needs a unique id")
    return entries


VoiceList = Annotated[
    list[VoiceEntry], Field(max_length=limits.LIST_LENGTH), AfterValidator(require_unique_ids)
]
