import { findVaccine, hasSameDiseases } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';

import type { CountrySchedule } from './rule_model';
import type { ScheduleRow } from './schedule_types';

function listVaccineIds({ series }: CountrySchedule, diseaseId: string): string[] {
  return series
    .filter(({ diseaseIds }) => diseaseIds.includes(diseaseId))
    .flatMap(({ vaccineId, lateVaccine, rules }) => [
      vaccineId,
      lateVaccine?.vaccineId ?? vaccineId,
      ...rules.flatMap((rule) => rule.vaccineId ?? []),
    ]);
}

/**
 * Where only part of a combination is needed, names a vaccine of the same country for exactly that
 * part, if there is one: MMR instead of MMRV. Its valences must match, so that DTaP never becomes Tdap.
 */
export function narrowRowVaccine(
  row: ScheduleRow,
  rules: CountrySchedule,
  catalogue: Catalogue,
): ScheduleRow {
  if (row.doseId !== null || row.vaccineId === null) return row;
  const combination = findVaccine(catalogue, row.vaccineId);
  if (!combination || combination.diseaseIds.length <= row.diseaseIds.length) return row;

  const vaccineId = listVaccineIds(rules, row.diseaseIds[0] ?? '').find((candidateId) => {
    const candidate = findVaccine(catalogue, candidateId);
    return (
      candidate &&
      hasSameDiseases(candidate.diseaseIds, row.diseaseIds) &&
      candidate.valences.every((valence) => combination.valences.includes(valence))
    );
  });
  return vaccineId ? { ...row, vaccineId } : row;
}
