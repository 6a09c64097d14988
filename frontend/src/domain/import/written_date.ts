import { DATE_ORDERS, type DateOrder } from '@/domain/catalogue/country_model';
import type { CalendarDate } from '@/domain/dates/calendar_date';

import { listDateReadings, type DateReading } from './date_readings';

export interface DateContext {
  today: CalendarDate;
  /** The order of day, month and year to assume; null if unknown. */
  dateOrder: DateOrder | null;
}

/** `20/03/21` is year-first only where that order is the custom; `20-03-21` can be anywhere. */
const SHORT_YEAR_LAST_PATTERN = /^\s*\d\d?[./ ]+\d\d?[./ ]+\d\d?(?!\d)/;
const DOTTED_DATE_PATTERN = /^\s*\d\d?\.\s?\d\d?\./;

/**
 * Reads a date as a card or a spreadsheet spells it. The result is empty if `text` is no date,
 * has one entry if its meaning is certain, and several, each another date, if it is ambiguous.
 */
export function readWrittenDate(text: string, context: DateContext): DateReading[] {
  const readings = listPlausibleReadings(text, context);
  const assumedReading = readings.find(({ order }) => order === context.dateOrder);
  if (assumedReading) return [assumedReading];
  return readings.filter(
    ({ date }, index) => readings.findIndex((other) => other.date === date) === index,
  );
}

/**
 * Returns the order that the dates of one file share, or null if they leave it open or disagree.
 * `countryContext.dateOrder` is the custom of the profile's country, which never decides alone.
 */
export function inferDateOrder(
  dateTexts: readonly string[],
  countryContext: DateContext,
): DateOrder | null {
  const numericDates = [...new Set(dateTexts)]
    .map((text) => ({ text, readings: listPlausibleReadings(text, countryContext) }))
    .filter(({ readings }) => readings.some(({ order }) => order !== null));
  const sharedOrders = DATE_ORDERS.filter((order) =>
    numericDates.every(({ readings }) => readings.some((reading) => reading.order === order)),
  );
  if (sharedOrders.length === 1) return sharedOrders[0] ?? null;

  // Spreadsheet programs write dots only in day-first locales.
  const isDottedDayFirst =
    sharedOrders.join() === 'dmy,mdy' &&
    countryContext.dateOrder !== 'mdy' &&
    numericDates.every(({ text }) => DOTTED_DATE_PATTERN.test(text));
  return isDottedDayFirst ? 'dmy' : null;
}

function listPlausibleReadings(text: string, { today, dateOrder }: DateContext): DateReading[] {
  const readings = listDateReadings(text, today);
  const isYearLast = dateOrder !== 'ymd' && SHORT_YEAR_LAST_PATTERN.test(text);
  return isYearLast ? readings.filter(({ order }) => order !== 'ymd') : readings;
}
