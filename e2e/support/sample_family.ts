import { bundledDataset } from '@/dataset/bundled_dataset';
import { findVaccinesByName } from '@/domain/catalogue/vaccine_name_match';
import { addDays } from '@/domain/dates/calendar_date';
import { addDuration } from '@/domain/dates/duration';
import { listPastVaccines } from '@/domain/schedule/past_vaccines';
import {
  buildDose,
  buildId,
  buildPetProfile,
  buildProfile,
  buildProfileRecords,
} from '@test/builders/record_builders';

export const TODAY = new Date().toISOString().slice(0, 10);

/** 60 characters, the longest name that the app accepts. */
export const LONG_NAME = 'Maria del Carmen Esperanza Fernández de Córdoba y Villanueva';

export const BABY = buildProfile({
  id: buildId(11),
  name: 'Mia',
  country: 'GB',
  birthDate: addDuration(TODAY, 'P-16W3D'),
  createdAt: '2026-01-01T00:00:00.000Z',
});

export const ADULT = buildProfile({
  id: buildId(12),
  name: 'Ada',
  country: 'GB',
  birthDate: addDuration(TODAY, 'P-34Y-3M'),
  avatarColorIndex: 1,
  createdAt: '2026-01-02T00:00:00.000Z',
});

export const DOG = buildPetProfile({
  id: buildId(13),
  name: 'Biscuit',
  country: 'GB',
  birthDate: addDuration(TODAY, 'P-3Y-2M'),
  avatarColorIndex: 2,
  createdAt: '2026-01-03T00:00:00.000Z',
});

export function buildNamedDose(profile, vaccineName, dateGiven, overrides = {}) {
  const [{ id, diseaseIds }] = findVaccinesByName(bundledDataset.getCatalogue(), vaccineName);
  return buildDose({ profileId: profile.id, vaccineId: id, diseaseIds, dateGiven, ...overrides });
}

/** The doses of someone who had every vaccine on its due date. */
function buildOnTimeDoses(profile) {
  return listPastVaccines(buildProfileRecords({ profile }), bundledDataset, TODAY)
    .filter(({ wasOffered }) => wasOffered)
    .map(({ vaccineId, diseaseIds, doseNumber, dueDate }) =>
      buildDose({ profileId: profile.id, vaccineId, diseaseIds, doseNumber, dateGiven: dueDate }),
    );
}

/** The puppy's doses, then yearly leptospirosis boosters of which the next is due in five days. */
function buildDogDoses() {
  const puppyDoses = buildOnTimeDoses(DOG);
  const { vaccineId, diseaseIds, doseNumber } = puppyDoses.findLast((dose) =>
    dose.diseaseIds.includes('leptospirosis'),
  );
  const boosters = ['P-2Y', 'P-1Y'].map((offset, index) =>
    buildDose({
      profileId: DOG.id,
      vaccineId,
      diseaseIds,
      doseNumber: doseNumber + index + 1,
      dateGiven: addDuration(addDays(TODAY, 5), offset),
    }),
  );
  return [...puppyDoses, ...boosters];
}

/** MenB is overdue, the second rotavirus dose is due, and the next visit is in three days. */
function buildBabyDoses() {
  return buildOnTimeDoses(BABY).filter(
    ({ vaccineId, diseaseIds, doseNumber }) =>
      vaccineId !== 'generic_menb' && !(diseaseIds.includes('rotavirus') && doseNumber === 2),
  );
}

/** A baby who has missed doses, an adult who is up to date and a dog whose booster is near. */
export function buildSampleRecords() {
  return {
    profile: [BABY, ADULT, DOG],
    dose: [...buildBabyDoses(), ...buildOnTimeDoses(ADULT), ...buildDogDoses()],
  };
}
