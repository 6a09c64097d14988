import type { Profile, ProfileRecords } from './record_types';

/** The fields of a dose that has only a catalogue vaccine, a number and a date. */
export const BLANK_DOSE_DETAILS = {
  customVaccineName: null,
  validUntil: null,
  lot: null,
  clinic: null,
  notes: null,
  source: 'manual',
  attachmentId: null,
  intervalWarning: false,
  createdBy: null,
  mergedIntoId: null,
} as const;

export function createEmptyRecords(profile: Profile): ProfileRecords {
  return {
    profile,
    doses: [],
    skips: [],
    reactions: [],
    countryChanges: [],
    pregnancies: [],
    appointments: [],
  };
}
