"""The registry of record types. Push, pull and erasure are generic over it."""

from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Table

from dosekin.core.database import Base
from dosekin.features.sync import models
from dosekin.features.sync import record_schemas as schemas


class RecordType(StrEnum):
    FAMILY = "family"
    PROFILE = "profile"
    DOSE = "dose"
    SKIP = "skip"
    REACTION = "reaction"
    COUNTRY_CHANGE = "countryChange"
    PREGNANCY = "pregnancy"
    APPOINTMENT = "appointment"
    TRAVEL_PLAN = "travelPlan"


class RecordKey(NamedTuple):
    type: RecordType
    id: UUID


@dataclass(frozen=True)
class RecordDefinition:
    schema: type[schemas.SyncedRecord]
    model: type[models.RecordRow]
    # Wire names of the fields that a change cannot alter once the record is stored.
    immutable_fields: tuple[str, ...] = ()

    @property
    def table(self) -> Table:
        return Base.metadata.tables[self.model.__tablename__]


# Parents come before their children; changes are applied in this order.
RECORD_DEFINITIONS = {
    RecordType.FAMILY: RecordDefinition(
        schemas.Family, models.FamilyRecordRow, ("ownerId", "createdAt", "deleted")
    ),
    RecordType.PROFILE: RecordDefinition(schemas.Profile, models.ProfileRow, ("createdAt",)),
    RecordType.DOSE: RecordDefinition(schemas.Dose, models.DoseRow, ("createdBy",)),
    RecordType.SKIP: RecordDefinition(schemas.Skip, models.SkipRow),
    RecordType.REACTION: RecordDefinition(schemas.Reaction, models.ReactionRow),
    RecordType.COUNTRY_CHANGE: RecordDefinition(schemas.CountryChange, models.CountryChangeRow),
    RecordType.PREGNANCY: RecordDefinition(schemas.Pregnancy, models.PregnancyRow),
    RecordType.APPOINTMENT: RecordDefinition(schemas.Appointment, models.AppointmentRow),
    RecordType.TRAVEL_PLAN: RecordDefinition(
        schemas.TravelPlan, models.TravelPlanRow, ("createdAt",)
    ),
}
