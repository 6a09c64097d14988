import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { REQUIREMENT_KINDS, sourceSchema } from '@/domain/schedule/rule_model';

import { parseAge, parseTimings } from './age_notation';
import type { LateStart } from './disease_limits';
import { POPULATIONS } from './programme';

const OVERRIDE_DIRECTORY = path.join(__dirname, '../../overrides/countries');

/** Parses a starting age and the intervals that follow it, such as `Y15;+M2;+M4`. */
function parseLateCourse(text: string): LateStart {
  const [first, ...laterTimings] = parseTimings(text);
  const intervals = laterTimings.flatMap((timing) =>
    timing.kind === 'interval' ? timing.from : [],
  );
  if (first?.kind !== 'age' || intervals.length < laterTimings.length) {
    throw new Error(`lateCourse "${text}" is not an age followed by intervals`);
  }
  return { fromAge: first.from, intervals };
}

const optionalAge = v.optional(v.pipe(v.string(), v.transform(parseAge)));
const optionalDate = v.optional(v.pipe(v.string(), v.isoDate()));
const cohortFields = { bornFrom: optionalDate, bornUntil: optionalDate };
const monthAndDay = v.pipe(v.string(), v.regex(/^\d\d-\d\d$/));
const optionalSeason = v.optional(v.strictObject({ start: monthAndDay, end: monthAndDay }));
const diseaseIds = v.pipe(
  v.string(),
  v.transform((text) => text.split(' ')),
);

const additionSchema = v.strictObject({
  ...cohortFields,
  vaccine: v.string(),
  ages: v.pipe(v.optional(v.string(), ''), v.transform(parseTimings)),
  for: v.optional(v.picklist(POPULATIONS), 'children'),
  sex: v.optional(v.picklist(['f', 'm'])),
  season: optionalSeason,
});

const limitsSchema = v.strictObject({
  diseases: diseaseIds,
  sex: v.optional(v.picklist(['f', 'm'])),
  bornFrom: optionalDate,
  minAge: optionalAge,
  minInterval: optionalAge,
  maxStartAge: optionalAge,
  maxAge: optionalAge,
  lateCourse: v.optional(v.pipe(v.string(), v.transform(parseLateCourse))),
  pregnancyDoseValidity: optionalAge,
});

const requirementSchema = v.strictObject({
  ...cohortFields,
  diseases: diseaseIds,
  kind: v.picklist(REQUIREMENT_KINDS),
  authority: v.string(),
  maxAge: optionalAge,
});

const correctionSchema = v.strictObject({
  reason: v.string(),
  /** The id of one of the file's sources, `who` for the table's comments, or `model`. */
  source: v.string(),
  remove: v.optional(v.array(v.string()), []),
  add: v.optional(v.array(additionSchema), []),
  limits: v.optional(v.array(limitsSchema), []),
  /** Replaces the mandate table's claims for the country, also when empty. */
  requirements: v.optional(v.array(requirementSchema)),
  /** Replace the years of WHO's introduction table. */
  introductions: v.optional(
    v.array(v.strictObject({ diseases: diseaseIds, year: v.number() })),
    [],
  ),
  season: optionalSeason,
});

const overrideSchema = v.strictObject({
  /** The alpha-2 code of the country whose programme a territory follows. */
  follows: v.optional(v.string()),
  sources: v.optional(v.array(sourceSchema), []),
  corrections: v.array(correctionSchema),
});

export type Correction = v.InferOutput<typeof correctionSchema>;
export type CountryOverride = v.InferOutput<typeof overrideSchema>;

export function parseOverride(content: unknown): CountryOverride {
  const result = v.safeParse(overrideSchema, content);
  if (!result.success) throw new Error(v.summarize(result.issues));
  return result.output;
}

/** Prefixes any error of `operation` with the name of the schedule that it concerns. */
export function runForSchedule<Result>(scheduleName: string, operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw new Error(`schedule ${scheduleName}: ${String(error)}`, { cause: error });
  }
}

/** Overrides by file name without its extension: an alpha-2 code or `international`. */
export function readOverrides(): Map<string, CountryOverride> {
  return new Map(
    readdirSync(OVERRIDE_DIRECTORY)
      .sort()
      .map((fileName) => {
        const scheduleName = path.basename(fileName, '.json');
        const text = readFileSync(path.join(OVERRIDE_DIRECTORY, fileName), 'utf8');
        return [scheduleName, runForSchedule(scheduleName, () => parseOverride(JSON.parse(text)))];
      }),
  );
}
