import { type AgeTiming, parseTiming, type Timing } from './age_notation';

const WOMEN_PATTERN = /wom[ae]n|female|WCBA|CBA|femme|mujeres|f[ée]rtil|mothers|15-4[59]/i;
const MEN_PATTERN = /hombres|adult/i;
const DECENNIAL_PATTERN = /(every|cada|les|каждые) (10|ten)\b|every 10(th|Y)/i;
const OLDER_AGE_PATTERN = /(?<!\d)([5-8]\d)(?!\d)/;

const WEEK = String.raw`(?:weeks?|wks?|semanas?|SG|SA)`;
const WEEK_RANGE_PATTERNS = [
  new RegExp(String.raw`(\d\d)(?:th)?(?: ${WEEK})? ?(?:-|–|to|and|a|y|et) ?W?(\d\d)`, 'i'),
  new RegExp(String.raw`(?:${WEEK} ?|\bW)(\d\d)\b`, 'i'),
  new RegExp(String.raw`(\d\d)(?:th|a)? ?(?:gestational )?${WEEK}`, 'i'),
];
const FIRST_VACCINATION_WEEK = 12;
const LAST_VACCINATION_WEEK = 40;

export function isForWomenOnly(comment: string): boolean {
  return WOMEN_PATTERN.test(comment) && !MEN_PATTERN.test(comment);
}

export function statesDecennialBooster(comment: string): boolean {
  return DECENNIAL_PATTERN.test(comment);
}

/** The age in a comment such as "and older persons >=60 years". */
export function findOlderAge(comment: string): AgeTiming | undefined {
  const years = OLDER_AGE_PATTERN.exec(comment)?.[1];
  return years ? { kind: 'age', from: `P${years}Y`, isLowerBound: true } : undefined;
}

function isVaccinationWeek(week: string): boolean {
  return Number(week) >= FIRST_VACCINATION_WEEK && Number(week) <= LAST_VACCINATION_WEEK;
}

/** The gestational week or range of weeks that a comment names. */
export function findGestationalWeeks(comment: string): Timing | undefined {
  const weeks = WEEK_RANGE_PATTERNS.map((pattern) => pattern.exec(comment)?.slice(1)).find(
    (match) => match?.every(isVaccinationWeek),
  );
  return weeks && parseTiming(weeks.map((week) => `W${week}`).join('-'));
}
