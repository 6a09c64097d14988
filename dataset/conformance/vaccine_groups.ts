import { toCalendarDate } from '@/domain/dates/calendar_date';
import type { DoseForecast, SeriesProgress } from '@/domain/schedule/engine/engine_types';
import { getNextDoseNumber } from '@/domain/schedule/engine/series_progress';

export interface VaccineGroup {
  diseaseIds: string[];
  /** Picks the group's dose number from those of its diseases. */
  selectDoseNumber?: (...doseNumbers: number[]) => number;
}

const DTAP_GROUP = {
  diseaseIds: ['diphtheria', 'tetanus', 'pertussis'],
  selectDoseNumber: Math.max,
};

/** The cases state their expectations by these groups; the app shows each disease. */
export const VACCINE_GROUPS: Record<string, VaccineGroup> = {
  'COVID-19': { diseaseIds: ['covid_19'] },
  DTAP: DTAP_GROUP,
  Td: DTAP_GROUP,
  FLU: { diseaseIds: ['influenza'] },
  HIB: { diseaseIds: ['hib'] },
  HPV: { diseaseIds: ['hpv'] },
  HepA: { diseaseIds: ['hepatitis_a'] },
  HepB: { diseaseIds: ['hepatitis_b'] },
  MCV: { diseaseIds: ['meningococcal_c'] },
  MENB: { diseaseIds: ['meningococcal_b'] },
  MMR: { diseaseIds: ['measles', 'mumps', 'rubella'] },
  PCV: { diseaseIds: ['pneumococcal'] },
  POL: { diseaseIds: ['polio'] },
  ROTA: { diseaseIds: ['rotavirus'] },
  RSV: { diseaseIds: ['rsv'] },
  VAR: { diseaseIds: ['varicella'] },
  ZOSTER: { diseaseIds: ['zoster'] },
};

export interface OpenSeries {
  progress: SeriesProgress;
  forecast: DoseForecast;
}

export interface GroupForecast {
  doseNumber: number | null;
  earliestDate: string | null;
  recommendedDate: string | null;
  pastDueDate: string | null;
}

/** Combines the forecasts of a group's incomplete diseases, as CDSi prescribes. */
export function combineForecasts(
  group: VaccineGroup,
  openSeries: readonly OpenSeries[],
  lastDoseDay: number,
): GroupForecast {
  const forecasts = openSeries.map(({ forecast }) => forecast);
  const earliestDays = forecasts.map((forecast) => forecast.earliestDay);
  const earliestDay = forecasts.some(({ rule }) => rule.hasIntervalPriority)
    ? Math.max(Math.min(...earliestDays), lastDoseDay)
    : Math.max(...earliestDays);
  const selectDate = (days: number[]): string | null =>
    days.length > 0 ? toCalendarDate(Math.max(Math.min(...days), earliestDay)) : null;
  return {
    doseNumber: (group.selectDoseNumber ?? Math.min)(
      ...openSeries.map(({ progress, forecast }) => getNextDoseNumber(progress, forecast.rule)),
    ),
    earliestDate: toCalendarDate(earliestDay),
    recommendedDate: selectDate(forecasts.map(({ dueDay }) => dueDay)),
    pastDueDate: selectDate(forecasts.flatMap(({ pastDueDay }) => pastDueDay ?? [])),
  };
}
