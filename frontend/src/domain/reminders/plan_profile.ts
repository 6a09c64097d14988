import { addDays, type CalendarDate } from '@/domain/dates/calendar_date';
import type { Appointment, ProfileRecords } from '@/domain/records/record_types';
import { getItemStatus, isOpenStatus } from '@/domain/schedule/item_status';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import type { TripWindow } from '@/domain/travel/travel_types';
import { groupBy } from '@/domain/utils/group_by';

import { findAppointment } from './appointments';
import type { FirstReminderDates, Reminder, ReminderEntry, ReminderKind } from './reminder_types';

/** The doses that are already due when first seen are reminded of this many days later. */
const ALREADY_DUE_DELAY_DAYS = 7;

export interface PlanSettings {
  leadDays: number;
  today: CalendarDate;
  /** The first day whose reminder time has not passed: today or tomorrow. */
  startDate: CalendarDate;
}

export interface ProfilePlanInput extends PlanSettings {
  familyId: string;
  records: ProfileRecords;
  rows: readonly ScheduleRow[];
  /** The windows of the `rows` that are already due and that a trip needs. */
  tripWindows: ReadonlyMap<ScheduleRow, TripWindow>;
  /** The `firstDates` of the previous plan. */
  firstDates: FirstReminderDates;
}

export interface ProfilePlan {
  reminders: Reminder[];
  firstDates: FirstReminderDates;
}

interface DatedEntry {
  fireDate: CalendarDate;
  entry: ReminderEntry;
}

function createEntry(
  fireDate: CalendarDate,
  kind: ReminderKind,
  row: ScheduleRow,
  appointment?: Appointment,
): DatedEntry {
  const isBeforeDose = kind !== 'appointment_question';
  const entry = {
    kind,
    vaccineId: row.vaccineId,
    diseaseIds: row.diseaseIds,
    date: appointment?.date ?? row.dueDate,
    time: appointment?.time ?? null,
    hasSevereReaction: isBeforeDose && row.severeReactionDoseId !== null,
    needsMedicalAdvice: kind === 'appointment' && row.askDoctorReason !== null,
  };
  return { fireDate, entry };
}

function getFirstKind(row: ScheduleRow, fireDate: CalendarDate): ReminderKind {
  if (row.askDoctorReason) return 'ask_doctor';
  if (row.isNoRecord) return 'no_record';
  if (row.overdueDate <= fireDate) return 'overdue';
  if (row.dueDate < fireDate) return 'due';
  if (row.dueReason.code === 'certificate') return 'certificate';
  return row.category === 'travel' ? 'travel' : 'upcoming';
}

function getEarliestDate(limit: CalendarDate, dates: (CalendarDate | undefined)[]): CalendarDate {
  return dates.reduce<CalendarDate>(
    (earliest, date) => (date !== undefined && date < earliest ? date : earliest),
    limit,
  );
}

function listStoredDates(row: ScheduleRow, input: ProfilePlanInput): (CalendarDate | undefined)[] {
  return row.items.map(({ key }) => input.firstDates[key]);
}

/**
 * Doses seen on different days share the reminder that is still pending. It comes earlier if a
 * trip's deadline would otherwise be nearer than the lead time.
 */
function getAlreadyDueDate(dueRows: ScheduleRow[], input: ProfilePlanInput): CalendarDate {
  const pendingDates = dueRows
    .flatMap((row) => listStoredDates(row, input))
    .filter((date) => date !== undefined && date >= input.startDate);
  const tripDates = dueRows
    .filter(({ category, status }) => category === 'travel' && status === 'due')
    .filter((row) => listStoredDates(row, input).includes(undefined))
    .map(({ overdueDate }) => addDays(overdueDate, -1 - input.leadDays))
    .map((date) => (date > input.startDate ? date : input.startDate));
  const delayedDate = addDays(input.today, ALREADY_DUE_DELAY_DAYS);
  return getEarliestDate(delayedDate, [...pendingDates, ...tripDates]);
}

/** A lead time that has passed unseen moves to the next morning, or to `alreadyDueDate`. */
function getFirstDate(
  row: ScheduleRow,
  alreadyDueDate: CalendarDate,
  input: ProfilePlanInput,
): CalendarDate {
  const leadDate = addDays(row.dueDate, -input.leadDays);
  if (leadDate >= input.startDate) return leadDate;
  const latestDate = row.status === 'upcoming' ? input.startDate : alreadyDueDate;
  return getEarliestDate(latestDate, listStoredDates(row, input));
}

/** `row` as a trip's own dose, which is reminded of by the dates of `window`. */
function createTripRow(row: ScheduleRow, window: TripWindow, today: CalendarDate): ScheduleRow {
  const { key, dueDate, overdueDate } = window;
  const windowEnd = addDays(overdueDate, -1);
  return {
    ...row,
    dueDate,
    windowEnd,
    overdueDate,
    status: getItemStatus({ dueDate, windowEnd }, today),
    category: 'travel',
    dueReason: { code: 'travel' },
    isNoRecord: false,
    items: row.items.map((item) => ({ ...item, key })),
  };
}

/** A dose that is still listed on `today` has outlasted any earlier `supersededDate`. */
function isScheduledOn(
  { lastAllowedDate, items }: ScheduleRow,
  date: CalendarDate,
  today: CalendarDate,
): boolean {
  return (
    (lastAllowedDate === null || date <= lastAllowedDate) &&
    items.some(
      ({ supersededDate }) =>
        supersededDate === null || supersededDate <= today || date < supersededDate,
    )
  );
}

/** A seasonal dose leaves the schedule with its season, without turning overdue. */
function turnsOverdue(row: ScheduleRow): boolean {
  const endsWithSeason = row.isSeasonal && row.windowEnd !== null;
  return row.askDoctorReason === null && !endsWithSeason;
}

function listDoseEntries(
  row: ScheduleRow,
  firstDate: CalendarDate,
  today: CalendarDate,
): DatedEntry[] {
  const entries = [createEntry(firstDate, getFirstKind(row, firstDate), row)];
  if (turnsOverdue(row) && row.overdueDate !== firstDate) {
    entries.push(createEntry(row.overdueDate, 'overdue', row));
  }
  return entries.filter(({ fireDate }) => isScheduledOn(row, fireDate, today));
}

/** An appointment replaces the dose's reminders until its question has been asked. */
function listAppointmentEntries(row: ScheduleRow, input: ProfilePlanInput): DatedEntry[] {
  const appointment = findAppointment(input.records, input.rows, row);
  if (!appointment || addDays(appointment.date, 1) < input.startDate) return [];
  return [
    createEntry(addDays(appointment.date, -1), 'appointment', row, appointment),
    createEntry(addDays(appointment.date, 1), 'appointment_question', row, appointment),
  ];
}

/** The date of a dose after one that is due moves every day, so it has no reminder yet. */
function listProjectedEntries(dueRows: ScheduleRow[], input: ProfilePlanInput): DatedEntry[] {
  const dueDiseaseIds = new Set(dueRows.flatMap(({ diseaseIds }) => diseaseIds));
  return input.rows
    .filter((row) => row.isProjected && !row.diseaseIds.some((id) => dueDiseaseIds.has(id)))
    .map((row) => {
      const leadDate = addDays(row.dueDate, -input.leadDays);
      return createEntry(leadDate, getFirstKind(row, leadDate), row);
    });
}

function mergeEntries(datedEntries: DatedEntry[], input: ProfilePlanInput): Reminder[] {
  const { profile } = input.records;
  const futureEntries = datedEntries.filter(({ fireDate }) => fireDate >= input.startDate);
  return [...groupBy(futureEntries, ({ fireDate }) => fireDate)].map(([date, group]) => ({
    familyId: input.familyId,
    profileId: profile.id,
    profileName: profile.name,
    date,
    entries: group.map(({ entry }) => entry),
  }));
}

/** Plans one profile's future reminders, at most one a day. */
export function planProfileReminders(input: ProfilePlanInput): ProfilePlan {
  const nextRows = input.rows.filter((row) => isOpenStatus(row.status) && !row.isProjected);
  const dueRows = nextRows.filter(({ status }) => status !== 'upcoming');
  const tripRows = new Map(
    [...input.tripWindows].map(([row, window]) => [row, createTripRow(row, window, input.today)]),
  );
  const dueTripRows = [...tripRows.values()].filter(({ status }) => status !== 'upcoming');
  const alreadyDueDate = getAlreadyDueDate([...dueRows, ...dueTripRows], input);
  const firstDates: FirstReminderDates = {};
  const planDose = (row: ScheduleRow): DatedEntry[] => {
    const firstDate = getFirstDate(row, alreadyDueDate, input);
    for (const { key } of row.items) firstDates[key] = firstDate;
    return listDoseEntries(row, firstDate, input.today);
  };

  const entries: DatedEntry[] = [];
  for (const row of nextRows) {
    const appointmentEntries = listAppointmentEntries(row, input);
    entries.push(...appointmentEntries);
    // A booked dose stores no date, so it counts as newly seen if the appointment is missed.
    if (appointmentEntries.length > 0) continue;

    const tripRow = tripRows.get(row);
    const tripEntries = tripRow ? planDose(tripRow) : [];
    const ownEntries = planDose(row).filter(
      ({ fireDate }) => !tripEntries.some((entry) => entry.fireDate === fireDate),
    );
    entries.push(...tripEntries, ...ownEntries);
  }
  entries.push(...listProjectedEntries(dueRows, input));
  return { reminders: mergeEntries(entries, input), firstDates };
}
