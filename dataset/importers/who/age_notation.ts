import { type Duration, formatDuration } from '@/domain/dates/duration';

import { BIRTH } from './durations';

export interface AgeTiming {
  kind: 'age';
  from: Duration;
  /** The exclusive end of a range or upper bound: `Y4-Y6` ends on the seventh birthday. */
  until?: Duration;
  isLowerBound?: boolean;
}

/** Counts from the previous dose. */
export interface IntervalTiming {
  kind: 'interval';
  from: Duration;
  until?: Duration;
}

export type Timing = AgeTiming | IntervalTiming | { kind: 'first_contact' };

const QUANTITY = String.raw`B|[DWMY]\d+(?:\.\d)?`;
const NOTATION_PATTERN = new RegExp(`^(\\+|>=?|<=?)?(${QUANTITY})(?:-(${QUANTITY}))?$`);
const FIRST_CONTACT_PATTERN = /^(1st contact)?$/i;

/** Converts `M4.5` and the like, plus `addedUnitCount` of its own unit. */
function parseQuantity(quantity: string, addedUnitCount = 0): Duration {
  if (quantity === 'B') return BIRTH;
  const count = Number(quantity.slice(1)) + addedUnitCount;
  const wholeCount = Math.floor(count);
  const fraction = count - wholeCount;
  switch (quantity[0]) {
    case 'Y':
      return formatDuration({ years: wholeCount, months: Math.round(fraction * 12) });
    case 'M':
      return formatDuration({ months: wholeCount, days: Math.round(fraction * 30) });
    case 'W':
      return formatDuration({ weeks: wholeCount, days: Math.round(fraction * 7) });
    default:
      return formatDuration({ days: wholeCount });
  }
}

/** Parses one value of the WHO table's `AGEADMINISTERED` column. */
export function parseTiming(notation: string): Timing {
  if (FIRST_CONTACT_PATTERN.test(notation)) return { kind: 'first_contact' };

  const [, operator, first, last] = NOTATION_PATTERN.exec(notation) ?? [];
  if (!first) throw new Error(`age notation "${notation}" matches no known pattern`);
  const from = parseQuantity(first);
  if (operator === '<') return { kind: 'age', from: BIRTH, until: from };
  if (operator === '<=') return { kind: 'age', from: BIRTH, until: parseQuantity(first, 1) };
  if (operator?.startsWith('>')) return { kind: 'age', from, isLowerBound: true };
  return { kind: operator ? 'interval' : 'age', from, until: last && parseQuantity(last, 1) };
}

/** Parses a whole series, such as `M2;M4;+M6`. */
export function parseTimings(notations: string): Timing[] {
  return notations.split(';').map(parseTiming);
}

/** Parses a single age, such as `Y5`. */
export function parseAge(notation: string): Duration {
  const timing = parseTiming(notation);
  if (timing.kind !== 'age' || timing.until) {
    throw new Error(`age notation "${notation}" is not a single age`);
  }
  return timing.from;
}
