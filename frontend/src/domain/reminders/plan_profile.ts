import {
  addDays,
  type CalendarDate,
  type DayNumber,
  toCalendarDate,
  toDayNumber,
} from '@/domain/dates/calendar_date';
import type { Appointment } from '@/domain/records/record_types';
import { getItemStatus, isOpenStatus } from '@/domain/schedule/item_status';
import { getPregnancyDays } from '@/domain/schedule/pregnancy';
import type { ScheduleItem, ScheduleRow } from '@/domain/schedule/schedule_types';
import type { TripWindow } from '@/domain/travel/travel_types';
import { groupBy } from '@/domain/utils/group_by';

import { findAppointment } from './appointments';
import { getAlreadyDueDate, getFirstDate, listFirstDateKeys } from './first_dates';
import { getLastListedDay } from './listing_end';
import type {
  FirstReminderDates,
  ProfilePlanInput,
  Reminder,
  ReminderEntry,
  ReminderKind,
} from './reminder_types';

/** The time that the background task has to renew an outdated plan before the user is asked. */
const EXPIRY_DELAY_DAYS = 7;

export interface ProfilePlan {
  reminders: Reminder[];
  firstDates: FirstReminderDates;
  /** The day on which to ask the user to open the app, unless the plan is renewed before. */
  expiryDate: CalendarDate | null;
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

/** A dose that waits for a late live dose is reminded of by the dates that hold while that is unlogged. */
function toUnspacedRow(row: ScheduleRow): ScheduleRow {
  const { dueReason } = row;
  if (dueReason.code !== 'live_vaccine' || !dueReason.unspacedWindow) return row;
  const { dueDay, overdueDay } = dueReason.unspacedWindow;
  return { ...row, dueDate: toCalendarDate(dueDay), overdueDate: toCalendarDate(overdueDay) };
}

/** A trip's dose does not turn overdue while a faster regimen is in time. */
function toFinalDeadlineRow(row: ScheduleRow, window: TripWindow): ScheduleRow {
  const { overdueDate, finalOverdueDate } = window;
  return row.overdueDate === overdueDate ? { ...row, overdueDate: finalOverdueDate } : row;
}

function listDoseEntries(
  row: ScheduleRow,
  firstDate: CalendarDate,
  input: ProfilePlanInput,
): DatedEntry[] {
  const entries = [createEntry(firstDate, getFirstKind(row, firstDate), row)];
  if (row.askDoctorReason === null && row.overdueDate !== firstDate) {
    entries.push(createEntry(row.overdueDate, 'overdue', row));
  }
  const lastDay = getLastListedDay(row, input);
  return entries.filter(({ fireDate }) => toDayNumber(fireDate) <= lastDay);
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

function getTrackKey({ diseaseId, skipTarget }: ScheduleItem): string {
  return `${diseaseId}/${skipTarget.occurrence}`;
}

/**
 * The date of a dose after one that is due moves every day, so it has no reminder yet. Nor has a
 * dose after one that would have left the schedule unlogged.
 */
function listProjectedEntries(nextRows: ScheduleRow[], input: ProfilePlanInput): DatedEntry[] {
  const collectDiseaseIds = (isMatch: (row: ScheduleRow) => boolean): Set<string> =>
    new Set(nextRows.filter(isMatch).flatMap(({ diseaseIds }) => diseaseIds));
  const dueIds = collectDiseaseIds(({ status }) => status !== 'upcoming');
  const reactionIds = collectDiseaseIds((row) => row.severeReactionDoseId !== null);
  const lastDays = new Map<string, DayNumber>();
  for (const row of nextRows) {
    const lastDay = getLastListedDay(row, input);
    for (const item of row.items) lastDays.set(getTrackKey(item), lastDay);
  }

  return input.rows.flatMap((row) => {
    if (!row.isProjected || row.diseaseIds.some((id) => dueIds.has(id))) return [];
    const leadDate = addDays(row.dueDate, -input.leadDays);
    const isListed = row.items.some(
      (item) => toDayNumber(leadDate) <= (lastDays.get(getTrackKey(item)) ?? Infinity),
    );
    if (!isListed) return [];
    const datedEntry = createEntry(leadDate, getFirstKind(row, leadDate), row);
    datedEntry.entry.hasSevereReaction = row.diseaseIds.some((id) => reactionIds.has(id));
    return [datedEntry];
  });
}

/**
 * Time alone outdates a plan when a dose leaves the schedule, a pregnancy ends or an appointment
 * stays unanswered. Only a new plan has the reminders that follow.
 */
function getExpiryDate(
  nextRows: ScheduleRow[],
  entries: DatedEntry[],
  input: ProfilePlanInput,
): CalendarDate | null {
  const changeDay = Math.min(
    ...nextRows.map((row) => getLastListedDay(row, input) + 1),
    ...input.records.pregnancies
      .map((pregnancy) => getPregnancyDays(pregnancy).endDay)
      .filter((day) => day > toDayNumber(input.today)),
    ...entries
      .filter(({ entry }) => entry.kind === 'appointment_question')
      .map(({ fireDate }) => toDayNumber(fireDate)),
  );
  return Number.isFinite(changeDay) ? toCalendarDate(changeDay + EXPIRY_DELAY_DAYS) : null;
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
    [...input.tripWindows]
      .filter(([row]) => row.category !== 'travel')
      .map(([row, window]) => [row, createTripRow(row, window, input.today)]),
  );
  const dueTripRows = [...tripRows.values()].filter(({ status }) => status !== 'upcoming');
  const alreadyDueDate = getAlreadyDueDate([...dueRows, ...dueTripRows], input);
  const firstDates: FirstReminderDates = {};
  const planDose = (row: ScheduleRow, window?: TripWindow): DatedEntry[] => {
    const firstDate = getFirstDate(row, alreadyDueDate, input);
    for (const key of listFirstDateKeys(row)) firstDates[key] = firstDate;
    return listDoseEntries(window ? toFinalDeadlineRow(row, window) : row, firstDate, input);
  };

  const entries: DatedEntry[] = [];
  for (const row of nextRows) {
    const appointmentEntries = listAppointmentEntries(row, input);
    entries.push(...appointmentEntries);
    // A booked dose stores no date, so it counts as newly seen if the appointment is missed.
    if (appointmentEntries.length > 0) continue;

    const tripRow = tripRows.get(row);
    const window = input.tripWindows.get(row);
    const tripEntries = tripRow ? planDose(tripRow, window) : [];
    const ownEntries = planDose(toUnspacedRow(row), tripRow ? undefined : window).filter(
      ({ fireDate }) => !tripEntries.some((entry) => entry.fireDate === fireDate),
    );
    entries.push(...tripEntries, ...ownEntries);
  }
  entries.push(...listProjectedEntries(nextRows, input));
  const expiryDate = getExpiryDate(nextRows, entries, input);
  return { reminders: mergeEntries(entries, input), firstDates, expiryDate };
}
