import type { DateOrder } from '@/domain/catalogue/country_model';
import { isCalendarDate, type CalendarDate } from '@/domain/dates/calendar_date';
import { convertToLatinDigits } from '@/domain/utils/latin_digits';

import { findMonth } from './month_names';

/** One way to read a written date. `order` is null if the spelling itself fixes the order. */
export interface DateReading {
  order: DateOrder | null;
  date: CalendarDate;
}

type Fields = readonly [year: string, month: string, day: string];

const MAXIMUM_TEXT_LENGTH = 60;
const FIRST_YEAR = 1900;
const LAST_YEAR = 2099;

const TIME_SUFFIX_PATTERN = /(?:t|,?\s+)\d{1,2}:\d\d.*$/;
const TOKEN_PATTERN = /\d+|[^\d\s.,،/\\'’–\u200e\u200f-]+/g;
const NUMBER_PATTERN = /^\d/;
const FILLER_WORD_PATTERN =
  /^(?:st|nd|rd|th|er|o|of|de|del|г|года|р|року|年|月|日|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?)$/;

/** Lists every existing date that `text` can mean; empty unless it has a day, a month and a year. */
export function listDateReadings(text: string, today: CalendarDate): DateReading[] {
  if (text.length > MAXIMUM_TEXT_LENGTH) return [];
  return listFieldReadings(text).flatMap(([order, fields]) => {
    const date = composeDate(fields, today);
    return date ? [{ order, date }] : [];
  });
}

function listFieldReadings(text: string): [DateOrder | null, Fields][] {
  const tokens = splitTokens(text);
  const numbers = tokens.filter((token) => NUMBER_PATTERN.test(token));
  const words = tokens.filter((token) => !NUMBER_PATTERN.test(token));
  const [first = '', second = '', third = ''] = numbers;

  if (words.length === 1 && numbers.length === 2) {
    const month = String(findMonth(words[0] ?? ''));
    return [[null, first.length === 4 ? [first, month, second] : [second, month, first]]];
  }
  if (words.length > 0) return [];
  if (numbers.length === 1) return splitCompactDate(first);
  if (numbers.length !== 3) return [];
  if (first.length === 4 || text.includes('年')) return [[null, [first, second, third]]];
  return [
    ['dmy', [third, second, first]],
    ['mdy', [third, first, second]],
    ['ymd', [first, second, third]],
  ];
}

function splitTokens(text: string): string[] {
  const tokens = convertToLatinDigits(text)
    .toLowerCase()
    .replace(TIME_SUFFIX_PATTERN, '')
    .match(TOKEN_PATTERN);
  return (tokens ?? []).filter((token) => !FILLER_WORD_PATTERN.test(token));
}

/** Splits six or eight digits without separators, such as `200320` or `20200320`. */
function splitCompactDate(digits: string): [DateOrder, Fields][] {
  if (digits.length !== 6 && digits.length !== 8) return [];
  const [first, second, trailingYear] = [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)];
  return [
    ['dmy', [trailingYear, second, first]],
    ['mdy', [trailingYear, first, second]],
    ['ymd', [digits.slice(0, -4), digits.slice(-4, -2), digits.slice(-2)]],
  ];
}

function composeDate([yearText, month, day]: Fields, today: CalendarDate): CalendarDate | null {
  const year = yearText.length === 2 ? expandYear(Number(yearText), today) : Number(yearText);
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return year >= FIRST_YEAR && year <= LAST_YEAR && isCalendarDate(date) ? date : null;
}

/** A two-digit year is the latest such year that is not after the current one. */
function expandYear(twoDigitYear: number, today: CalendarDate): number {
  const currentYear = Number(today.slice(0, 4));
  return currentYear - ((currentYear - twoDigitYear) % 100);
}
