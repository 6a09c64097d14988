import { bundledDataset } from '@/dataset/bundled_dataset';
import { findVaccinesByName } from '@/domain/catalogue/vaccine_name_match';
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
export function buildOnTimeDoses(profile) {
  return listPastVaccines(buildProfileRecords({ profile }), bundledDataset, TODAY)
    .filter(({ wasOffered }) => wasOffered)
    .map(({ vaccineId, diseaseIds, doseNumber, dueDate }) =>
      buildDose({ profileId: profile.id, vaccineId, diseaseIds, doseNumber, dateGiven: dueDate }),
    );
}

/** A baby who has missed one dose, an adult and a dog. */
export function buildSampleRecords() {
  const babyDoses = buildOnTimeDoses(BABY).filter(
    (dose) => !(dose.diseaseIds.includes('rotavirus') && dose.doseNumber === 2),
  );
  return {
    profile: [BABY, ADULT, DOG],
    dose: [...babyDoses, ...buildOnTimeDoses(ADULT), ...buildOnTimeDoses(DOG)],
  };
}
