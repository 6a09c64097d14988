import { findDisease, findVaccine, getExportCodes } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import { compareDates } from '@/domain/dates/calendar_date';
import {
  DISEASE_SYSTEM_URI,
  FHIR_SYSTEM_URIS,
  VACCINE_SYSTEM_URI,
} from '@/domain/import/fhir_systems';
import type { Dose, Profile, ProfileRecords, Sex } from '@/domain/records/record_types';

const FHIR_GENDERS: Record<Sex, string> = { f: 'female', m: 'male', unknown: 'unknown' };

/** Writes a person's dated doses as a FHIR R4 Bundle. FHIR forbids null and empty elements. */
export function writeFhirBundle({ profile, doses }: ProfileRecords, catalogue: Catalogue): string {
  const immunizations = [...doses]
    .sort((first, second) => compareDates(first.dateGiven, second.dateGiven))
    .map((dose) => createEntry(dose.id, createImmunization(dose, catalogue)));
  const entry = [createEntry(profile.id, createPatient(profile)), ...immunizations];
  return JSON.stringify({ resourceType: 'Bundle', type: 'collection', entry }, null, 2);
}

function createEntry(id: string, resource: object): object {
  return { fullUrl: `urn:uuid:${id}`, resource };
}

function createPatient({ id, name, sex, birthDate }: Profile): object {
  return {
    resourceType: 'Patient',
    id,
    name: [{ text: name }],
    gender: FHIR_GENDERS[sex],
    birthDate,
  };
}

function createImmunization(dose: Dose, catalogue: Catalogue): object {
  const targetDisease = dose.diseaseIds.map((code) => ({
    coding: [{ system: DISEASE_SYSTEM_URI, code }],
    text: findDisease(catalogue, code)?.name,
  }));
  const doseNumber =
    dose.doseNumber > 0 ? { doseNumberPositiveInt: dose.doseNumber } : { doseNumberString: '0' };
  return {
    resourceType: 'Immunization',
    id: dose.id,
    status: 'completed',
    vaccineCode: createVaccineCode(dose, catalogue),
    patient: { reference: `urn:uuid:${dose.profileId}` },
    occurrenceDateTime: dose.dateGiven,
    // The family reports the dose; the record does not come from whoever gave it.
    primarySource: false,
    lotNumber: dose.lot || undefined,
    location: dose.clinic ? { display: dose.clinic } : undefined,
    note: dose.notes ? [{ text: dose.notes }] : undefined,
    protocolApplied: [{ targetDisease, ...doseNumber }],
  };
}

function createVaccineCode({ vaccineId, customVaccineName }: Dose, catalogue: Catalogue): object {
  if (vaccineId === null) return { text: customVaccineName };
  const vaccine = findVaccine(catalogue, vaccineId);
  const standardCodings = (vaccine ? getExportCodes(catalogue, vaccine) : []).map(
    ({ system, code }) => ({ system: FHIR_SYSTEM_URIS[system][0], code }),
  );
  return {
    coding: [...standardCodings, { system: VACCINE_SYSTEM_URI, code: vaccineId }],
    text: vaccine?.name,
  };
}
