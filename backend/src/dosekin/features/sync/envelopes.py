"""A record on the wire, tagged with its type."""

from typing import Annotated, Literal

from pydantic import Field, SerializeAsAny

from dosekin.core.schemas import ApiModel
from dosekin.features.sync import record_schemas


class FamilyEnvelope(ApiModel):
    type: Literal["family"]
    record: record_schemas.Family


class ProfileEnvelope(ApiModel):
    type: Literal["profile"]
    record: record_schemas.Profile


class DoseEnvelope(ApiModel):
    type: Literal["dose"]
    record: record_schemas.Dose


class SkipEnvelope(ApiModel):
    type: Literal["skip"]
    record: record_schemas.Skip


class ReactionEnvelope(ApiModel):
    type: Literal["reaction"]
    record: record_schemas.Reaction


class CountryChangeEnvelope(ApiModel):
    type: Literal["countryChange"]
    record: record_schemas.CountryChange


class PregnancyEnvelope(ApiModel):
    type: Literal["pregnancy"]
    record: record_schemas.Pregnancy


class AppointmentEnvelope(ApiModel):
    type: Literal["appointment"]
    record: record_schemas.Appointment


class TravelPlanEnvelope(ApiModel):
    type: Literal["travelPlan"]
    record: record_schemas.TravelPlan


RecordEnvelope = Annotated[
    FamilyEnvelope
    | ProfileEnvelope
    | DoseEnvelope
    | SkipEnvelope
    | ReactionEnvelope
    | CountryChangeEnvelope
    | PregnancyEnvelope
    | AppointmentEnvelope
    | TravelPlanEnvelope,
    Field(discriminator="type"),
    # Uses the instance's own serializer, which is twice as fast as the union's.
    SerializeAsAny(),
]
