import type { TFunction } from 'i18next';

import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import type { CatalogueNames } from '@/i18n/catalogue_names';
import { joinDetails, joinList } from '@/i18n/text_lists';

import { describeDosePosition, listWarningBadges } from '../schedule/row_description';

type NamedDose = Pick<ScheduleRow, 'vaccineId' | 'diseaseIds'>;

/** "6-in-1, Rotavirus, MenB", or "6-in-1, Rotavirus and 3 more" beyond `maxCount` names. */
export function formatDoseNames(
  t: TFunction,
  names: CatalogueNames,
  doses: readonly NamedDose[],
  maxCount = Infinity,
): string {
  const doseNames = doses.map(({ vaccineId, diseaseIds }) =>
    vaccineId ? names.getVaccineName(vaccineId) : names.formatDiseaseList(diseaseIds),
  );
  const uniqueNames = [...new Set(doseNames)];
  const vaccines = joinList(t, uniqueNames.slice(0, maxCount));
  return uniqueNames.length > maxCount
    ? t('reminders.andMore', { vaccines, count: uniqueNames.length - maxCount })
    : vaccines;
}

/** "Dose 2 of 3 · Severe reaction before" */
export function describeDoseWithCautions(t: TFunction, row: ScheduleRow): string {
  return joinDetails([
    describeDosePosition(t, row),
    ...listWarningBadges(t, row).map(({ label }) => label),
    ...(row.askDoctorReason ? [t('schedule.status.askDoctor')] : []),
  ]);
}
