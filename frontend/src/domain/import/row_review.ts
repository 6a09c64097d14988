import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { LIMITS } from '@/domain/records/limits';
import type { Dose } from '@/domain/records/record_types';
import { type EventDateError, validateEventDate } from '@/domain/schedule/date_validation';

import type { DateReading } from './date_readings';
import { hasVaccine, isBlankRow, type DraftRow, type ImportDraft } from './import_draft';
import { readWrittenDate } from './written_date';

export type DateProblem = 'missing_date' | 'ambiguous_date' | EventDateError['code'];

/** `proposed`: from the schedule and without a date. `incomplete`: needs the user's answer. */
export type RowStatus = 'ready' | 'duplicate' | 'proposed' | 'incomplete';

export interface ReviewedRow {
  row: DraftRow;
  status: RowStatus;
  /** Set whenever the text has exactly one reading, even if `dateProblem` refuses it. */
  date: CalendarDate | null;
  dateProblem: DateProblem | null;
  dateReadings: readonly DateReading[];
  /** True if the custom name, lot, clinic or notes exceed what a dose can store. */
  hasOverlongText: boolean;
}

export interface ReviewContext {
  catalogue: Catalogue;
  today: CalendarDate;
  birthDate: CalendarDate;
  diedOn?: CalendarDate | null;
  recordedDoses: readonly Dose[];
}

type GivenVaccine = Pick<Dose, 'vaccineId' | 'diseaseIds'>;

/** Says for each row of `draft`, in the same order, whether it can be saved. */
export function reviewRows(
  draft: Pick<ImportDraft, 'rows' | 'dateOrder'>,
  context: ReviewContext,
): ReviewedRow[] {
  const reviewedRows = draft.rows.map((row) => {
    const readings = readWrittenDate(row.dateText, { ...context, dateOrder: draft.dateOrder });
    return reviewRow(row, readings, context);
  });
  return markDuplicates(reviewedRows, context);
}

export function needsInput({ row, status }: ReviewedRow): boolean {
  return status === 'proposed' || (status === 'incomplete' && !isBlankRow(row));
}

function reviewRow(
  row: DraftRow,
  dateReadings: readonly DateReading[],
  { birthDate, diedOn = null, today }: ReviewContext,
): ReviewedRow {
  const date = dateReadings.length === 1 ? (dateReadings[0]?.date ?? null) : null;
  const dateProblem = date
    ? (validateEventDate(date, { birthDate, diedOn }, today)?.code ?? null)
    : getReadingProblem(row.dateText, dateReadings);
  const hasOverlongText = isTextOverlong(row);
  const isComplete = hasVaccine(row) && !dateProblem && !hasOverlongText && !row.unknownStatus;
  const isProposed = row.scheduledDate !== null && dateProblem === 'missing_date';
  const openStatus = isProposed ? 'proposed' : 'incomplete';
  const status = isComplete ? 'ready' : openStatus;
  return { row, status, date, dateProblem, dateReadings, hasOverlongText };
}

function getReadingProblem(dateText: string, readings: readonly DateReading[]): DateProblem {
  if (dateText.trim() === '') return 'missing_date';
  return readings.length === 0 ? 'invalid_date' : 'ambiguous_date';
}

function isTextOverlong({ vaccineId, vaccineText, lot, clinic, notes }: DraftRow): boolean {
  const shortTexts = [vaccineId === null ? vaccineText : '', lot, clinic];
  return (
    shortTexts.some((text) => text.length > LIMITS.shortTextLength) ||
    notes.length > LIMITS.noteLength
  );
}

function markDuplicates(rows: readonly ReviewedRow[], context: ReviewContext): ReviewedRow[] {
  const vaccinesByDate = new Map<CalendarDate, GivenVaccine[]>();
  function addVaccine(date: CalendarDate, vaccine: GivenVaccine): void {
    vaccinesByDate.set(date, [...(vaccinesByDate.get(date) ?? []), vaccine]);
  }
  context.recordedDoses.forEach((dose) => addVaccine(dose.dateGiven, dose));

  return rows.map((reviewedRow) => {
    const { row, status, date } = reviewedRow;
    if (status !== 'ready' || date === null) return reviewedRow;
    if (vaccinesByDate.get(date)?.some((given) => isCoveredBy(row, given, context.catalogue))) {
      return { ...reviewedRow, status: 'duplicate' };
    }
    addVaccine(date, row);
    return reviewedRow;
  });
}

/**
 * On one day, "MMR" and "Priorix" are the same shot, and so is the "Hib" that a portal lists
 * beside a 6-in-1. Oral and injected polio are two doses.
 */
function isCoveredBy(candidate: GivenVaccine, given: GivenVaccine, catalogue: Catalogue): boolean {
  const [candidateRoute, givenRoute] = [candidate, given].map(
    ({ vaccineId }) => findVaccine(catalogue, vaccineId)?.route,
  );
  const isOtherRoute = candidateRoute && givenRoute && candidateRoute !== givenRoute;
  return !isOtherRoute && candidate.diseaseIds.every((id) => given.diseaseIds.includes(id));
}
