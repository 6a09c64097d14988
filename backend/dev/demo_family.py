"""A fictional family. Its dates are relative to the day on which it is seeded."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core.clock import get_current_time
from dosekin.core.settings import Settings
from dosekin.features.account.models import UserRow
from dosekin.features.account.service import get_or_create_user
from dosekin.features.auth.sessions import create_session, decode_session_id
from dosekin.features.families.schemas import FamilyCreate
from dosekin.features.families.service import create_family
from dosekin.features.sync.push import push_changes
from dosekin.features.sync.schemas import Change

DEMO_EMAIL = "demo@example.com"
COUNTRY = "US"
YEAR_DAYS = 365
DTP = ["diphtheria", "tetanus", "pertussis"]
DHPP = ["canine_distemper", "canine_adenovirus", "canine_parvovirus", "canine_parainfluenza"]


@dataclass(frozen=True)
class DemoSeries:
    vaccine_id: str
    disease_ids: list[str]
    ages_in_days: list[int]
    first_dose_number: int = 1


@dataclass(frozen=True)
class DemoProfile:
    fields: dict[str, str]
    age_in_days: int
    clinic: str
    series: list[DemoSeries]


DEMO_PROFILES = [
    DemoProfile(
        {"kind": "human", "name": "Mia", "sex": "f"},
        age_in_days=190,
        clinic="Riverside Pediatrics",
        series=[
            DemoSeries("generic_hepb", ["hepatitis_b"], [0, 62]),
            DemoSeries("generic_dtap_hib_ipv", [*DTP, "hib", "polio"], [62, 124]),
            DemoSeries("generic_pcv20", ["pneumococcal"], [62, 124]),
            DemoSeries("generic_rotavirus_5", ["rotavirus"], [62, 124]),
        ],
    ),
    DemoProfile(
        {"kind": "human", "name": "Daniel", "sex": "m"},
        age_in_days=34 * YEAR_DAYS,
        clinic="Riverside Family Practice",
        series=[
            DemoSeries("generic_hepb", ["hepatitis_b"], [1, 62, 186]),
            DemoSeries("generic_dtwp", DTP, [62, 124, 186, 480, 5 * YEAR_DAYS]),
            DemoSeries("generic_ipv", ["polio"], [62, 124, 480, 5 * YEAR_DAYS]),
            DemoSeries("generic_mmr", ["measles", "mumps", "rubella"], [380, 5 * YEAR_DAYS]),
            DemoSeries("generic_varicella", ["varicella"], [5 * YEAR_DAYS, 14 * YEAR_DAYS]),
            DemoSeries(
                "generic_tdap", DTP, [14 * YEAR_DAYS, 24 * YEAR_DAYS + 30], first_dose_number=6
            ),
            DemoSeries("generic_influenza", ["influenza"], [34 * YEAR_DAYS - 75]),
        ],
    ),
    DemoProfile(
        {"kind": "pet", "species": "dog", "name": "Biscuit", "sex": "m"},
        age_in_days=2 * YEAR_DAYS + 120,
        clinic="Oak Street Veterinary Clinic",
        series=[
            DemoSeries("generic_dog_dhppi", DHPP, [56, 84, 114, 480]),
            DemoSeries("generic_pet_leptospirosis", ["leptospirosis"], [84, 112, 475]),
            DemoSeries("generic_pet_rabies", ["rabies"], [114, 475]),
        ],
    ),
]


def build_change(record_type: str, **fields: object) -> Change:
    record = {"id": uuid4(), "updatedAt": get_current_time(), **fields}
    return Change(change_id=uuid4(), type=record_type, record=record)


def iterate_changes(profile: DemoProfile, index: int) -> Iterator[Change]:
    now = get_current_time()
    birth_date = now.date() - timedelta(days=profile.age_in_days)
    profile_change = build_change(
        "profile",
        **profile.fields,
        birthDate=birth_date,
        country=COUNTRY,
        isHistoryReviewed=True,
        avatarColorIndex=index,
        createdAt=now + timedelta(milliseconds=index),
    )
    yield profile_change
    for series in profile.series:
        for dose_number, age in enumerate(series.ages_in_days, series.first_dose_number):
            yield build_change(
                "dose",
                profileId=profile_change.record["id"],
                vaccineId=series.vaccine_id,
                diseaseIds=series.disease_ids,
                doseNumber=dose_number,
                dateGiven=birth_date + timedelta(days=age),
                clinic=profile.clinic,
                source="manual",
            )


async def seed_demo_family(db: AsyncSession, settings: Settings) -> None:
    """Create the demo account and its family, unless the account exists."""
    if await db.scalar(select(UserRow.id).where(UserRow.email == DEMO_EMAIL)):
        return
    user = await get_or_create_user(db, settings, DEMO_EMAIL, "en")
    user.display_name = "Daniel"
    family = FamilyCreate(id=uuid4(), name="Rivera family", country=COUNTRY)
    await create_family(db, user.id, family)
    session_id = decode_session_id(settings, create_session(db, settings, user.id).token)
    changes = [
        change
        for index, profile in enumerate(DEMO_PROFILES)
        for change in iterate_changes(profile, index)
    ]
    await push_changes(db, session_id, family.id, changes)
