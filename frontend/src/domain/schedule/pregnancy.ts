import { type CalendarDate, type DayNumber, toDayNumber } from '@/domain/dates/calendar_date';
import type { Pregnancy } from '@/domain/records/record_types';

export const PREGNANCY_DAYS = 280;
/** A pregnancy without an end date is taken to be over this long after its due date. */
export const POST_TERM_DAYS = 14;

/** `endDay` is the first day after the pregnancy. */
export function getPregnancyDays(pregnancy: Pregnancy): { startDay: DayNumber; endDay: DayNumber } {
  const dueDay = toDayNumber(pregnancy.dueDate);
  return {
    startDay: dueDay - PREGNANCY_DAYS,
    endDay: pregnancy.endedOn ? toDayNumber(pregnancy.endedOn) : dueDay + POST_TERM_DAYS + 1,
  };
}

export function findCurrentPregnancy(
  pregnancies: readonly Pregnancy[],
  date: CalendarDate,
): Pregnancy | undefined {
  return pregnancies.find((pregnancy) => {
    const { startDay, endDay } = getPregnancyDays(pregnancy);
    const day = toDayNumber(date);
    return day >= startDay && day < endDay;
  });
}

/** The number of completed weeks of gestation on `date`. */
export function getPregnancyWeek(pregnancy: Pregnancy, date: CalendarDate): number {
  return Math.floor((toDayNumber(date) - getPregnancyDays(pregnancy).startDay) / 7);
}
