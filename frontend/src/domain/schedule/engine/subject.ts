import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue, Vaccine } from '@/domain/catalogue/catalogue_model';
import {
  type CalendarDate,
  compareDates,
  type DayNumber,
  toDayNumber,
} from '@/domain/dates/calendar_date';
import { addDuration } from '@/domain/dates/duration';
import type { Dose, ProfileRecords } from '@/domain/records/record_types';
import { memoizeByObject, memoizeByValue } from '@/domain/utils/memoize';

import { isInjectedLiveVaccine } from '../live_vaccines';
import type { CountrySchedule } from '../rule_model';
import type { HistoryDose, LiveGroup, Subject } from './engine_types';
import { isEffective, isWithinAges } from './rule_limits';

function findLiveGroup(vaccine: Vaccine | undefined, rules: CountrySchedule): LiveGroup | null {
  // Puppies and kittens get live vaccines two to four weeks apart, so spacing is for people only.
  if (!vaccine?.isLive || vaccine.target !== 'human') return null;
  const group = rules.liveVaccineGroups?.find(({ cvxCodes }) =>
    vaccine.equivalentCvxCodes.some((code) => cvxCodes.includes(code)),
  );
  if (group) return { id: group.cvxCodes.join(), hasGrace: group.hasGrace };
  return isInjectedLiveVaccine(vaccine) ? { id: vaccine.diseaseIds.join(), hasGrace: true } : null;
}

/** A total order that does not depend on the order of entry. */
function compareDoses(first: Dose, second: Dose): number {
  const getName = ({ vaccineId, id }: Dose): string => `${vaccineId}/${id}`;
  return (
    compareDates(first.dateGiven, second.dateGiven) ||
    first.doseNumber - second.doseNumber ||
    (getName(first) < getName(second) ? -1 : 1)
  );
}

/** The dose's own diseases, unless the rules count its vaccine for others at that age. */
function getCountedDiseaseIds(
  dose: Dose,
  cvxCodes: readonly string[],
  rules: CountrySchedule,
  birthDate: CalendarDate,
): readonly string[] {
  const substitution = rules.substitutions?.find(
    ({ cvxCode, untilAge }) =>
      cvxCodes.includes(cvxCode) && dose.dateGiven < addDuration(birthDate, untilAge),
  );
  return substitution?.diseaseIds ?? dose.diseaseIds;
}

/** The dose's own vaccine, unless the rules assume a narrower one for its age and date. */
function getCountedVaccineId(
  dose: Dose,
  rules: CountrySchedule,
  birthDay: DayNumber,
): string | null {
  const assumption = rules.assumptions?.find(
    (candidate) =>
      candidate.vaccineIds.includes(dose.vaccineId ?? '') &&
      isEffective(candidate, toDayNumber(dose.dateGiven)) &&
      isWithinAges(toDayNumber(dose.dateGiven), birthDay, candidate.fromAge, candidate.untilAge),
  );
  return assumption?.assumedVaccineId ?? dose.vaccineId;
}

function isDoseZero(
  dose: Dose,
  valences: readonly string[],
  { doseZero }: CountrySchedule,
  birthDate: CalendarDate,
): boolean {
  return (
    doseZero !== undefined &&
    valences.includes(doseZero.valence) &&
    dose.dateGiven < addDuration(birthDate, doseZero.untilAge)
  );
}

export function createSubject(
  records: ProfileRecords,
  rules: CountrySchedule,
  catalogue: Catalogue,
  today: CalendarDate,
): Subject {
  const birthDay = toDayNumber(records.profile.birthDate);
  const doses = [...records.doses].sort(compareDoses).map((dose): HistoryDose => {
    const vaccine = findVaccine(catalogue, getCountedVaccineId(dose, rules, birthDay));
    const cvxCodes = vaccine?.equivalentCvxCodes ?? [];
    const valences = vaccine?.valences ?? [];
    return {
      id: dose.id,
      vaccineId: dose.vaccineId,
      diseaseIds: getCountedDiseaseIds(dose, cvxCodes, rules, records.profile.birthDate),
      enteredDoseNumber: dose.doseNumber,
      day: toDayNumber(dose.dateGiven),
      validUntilDay: dose.validUntil === null ? null : toDayNumber(dose.validUntil),
      cvxCodes,
      valences,
      isOral: vaccine?.route === 'oral',
      isDoseZero: isDoseZero(dose, valences, rules, records.profile.birthDate),
      liveGroup: findLiveGroup(vaccine, rules),
    };
  });
  const isSpacedVaccine = memoizeByValue(
    (vaccineId: string) => findLiveGroup(findVaccine(catalogue, vaccineId), rules) !== null,
  );
  return {
    birthDay,
    today: toDayNumber(today),
    doses,
    liveDoses: doses.filter(({ liveGroup }) => liveGroup),
    findVaccine: (vaccineId) => findVaccine(catalogue, vaccineId),
    needsLiveSpacing: (vaccineId) => vaccineId !== null && isSpacedVaccine(vaccineId),
  };
}

/** Each group keeps the order of `doses`. */
export const groupDosesByDisease = memoizeByObject((doses: readonly HistoryDose[]) => {
  const dosesByDisease = new Map<string, HistoryDose[]>();
  for (const dose of doses) {
    for (const diseaseId of dose.diseaseIds) {
      const diseaseDoses = dosesByDisease.get(diseaseId);
      if (diseaseDoses) diseaseDoses.push(dose);
      else dosesByDisease.set(diseaseId, [dose]);
    }
  }
  return dosesByDisease;
});
