import type { ScheduleRule, Series } from '@/domain/schedule/rule_model';

import { buildForAudiences } from './audiences';
import {
  addLateSeries,
  buildCourseSeries,
  buildRoutineSeries,
  type Course,
  getFirstDose,
} from './course_series';
import { getDiseaseLimits } from './disease_limits';
import { buildTimingFields } from './dose_rules';
import { ADULT_AGE, BIRTH, countYears, getLongest, isShorter } from './durations';
import { getSourceYear } from './introductions';
import { isSameVisit, mergeDoses, planDoses, type PlannedDose } from './planned_doses';
import {
  type NationalLimits,
  type Programme,
  type ProgrammeEntry,
  selectEntries,
} from './programme';
import {
  addAdultBoosters,
  addRecurrence,
  buildPertussisSeries,
  buildTetanusSeries,
} from './tetanus_series';
import { compareVaccines } from './vaccine_codes';

/** Each product against these diseases has its own complete schedule. */
const SINGLE_PRODUCT_DISEASE_IDS = ['pneumococcal', 'hpv', 'rotavirus', 'japanese_encephalitis'];
const MAX_BIRTH_DOSE_AGE = 'P14D';
const HEPATITIS_B_DOSE_COUNT = 3;
const TODDLER_AGE = 'P12M';
const ADOLESCENT_AGE = 'P9Y';
const ADOLESCENT_TRACK = 'adolescent';
const ORAL_POLIO_VACCINE_ID = 'generic_opv';
const TWO_DOSE_ROTAVIRUS = { vaccineId: 'generic_rotavirus_1', cvxCodes: ['119'] };

/** The shortest schedule; for rotavirus the longest, since the parent may not know the brand. */
function selectProduct(diseaseId: string, entries: ProgrammeEntry[]): ProgrammeEntry[] {
  const sign = diseaseId === 'rotavirus' ? -1 : 1;
  return [...entries]
    .sort(
      (first, second) =>
        sign * (first.timings.length - second.timings.length) ||
        compareVaccines(first.vaccine, second.vaccine),
    )
    .slice(0, 1);
}

function planAllDoses(diseaseId: string, entries: ProgrammeEntry[]): PlannedDose[] {
  const { longInterval, minInterval } = getDiseaseLimits(diseaseId);
  const isSingleProduct = SINGLE_PRODUCT_DISEASE_IDS.includes(diseaseId);
  return (isSingleProduct ? selectProduct(diseaseId, entries) : entries).flatMap((entry) =>
    planDoses(entry, longInterval ?? minInterval),
  );
}

function splitBirthDose(course: Course): [PlannedDose | undefined, Course] {
  const firstDose = getFirstDose(course);
  if (!isShorter(firstDose.age, MAX_BIRTH_DOSE_AGE)) return [undefined, course];
  return [firstDose, { ...course, doses: course.doses.slice(1) }];
}

function prependRule(series: Series, rule: ScheduleRule): Series {
  return { ...series, rules: [rule, ...series.rules] };
}

/** Three doses protect, so a birth dose before them and any dose after them can be omitted. */
function buildHepatitisBSeries(course: Course): Series[] {
  const hasSpareDose = course.doses.length > HEPATITIS_B_DOSE_COUNT;
  const [birthDose, laterCourse] = hasSpareDose ? splitBirthDose(course) : [undefined, course];
  const series = buildRoutineSeries(laterCourse);
  series.rules = series.rules.map((rule, index) =>
    index < HEPATITIS_B_DOSE_COUNT ? rule : { ...rule, skipFromAge: 'P6Y' },
  );
  if (!birthDose) return addLateSeries(course, series);
  const birthRule = { ...buildTimingFields(birthDose), skipFromAge: 'P4W' };
  series.rules[0] = { ...series.rules[0], minAge: 'P4W' };
  return addLateSeries(course, prependRule(series, birthRule));
}

function buildPolioTrack(course: Course): Series {
  const [birthDose, laterCourse] = splitBirthDose(course);
  const series = buildRoutineSeries(laterCourse);
  if (!birthDose) return series;
  const birthRule = { ...buildTimingFields(birthDose), isDoseZero: true, skipFromAge: 'P15D' };
  return prependRule(series, birthRule);
}

/** Oral and injected vaccine are one sequence, unless the country gives both at one visit. */
function buildPolioSeries(course: Course, allDoses: PlannedDose[], programme: Programme): Series[] {
  const oralDoses = allDoses.filter((dose) => dose.vaccine.id === ORAL_POLIO_VACCINE_ID);
  const injectedDoses = allDoses.filter((dose) => !oralDoses.includes(dose));
  if (!oralDoses.some((oral) => injectedDoses.some((injected) => isSameVisit(oral, injected)))) {
    const boostedCourse = addAdultBoosters(course, programme);
    return addLateSeries(course, addRecurrence(buildPolioTrack(boostedCourse), boostedCourse));
  }
  const limits = { ...course.limits, maxAge: 'P5Y', schoolAgeVaccineId: undefined };
  const injected = buildPolioTrack({ ...course, limits, doses: mergeDoses(injectedDoses) });
  const oral = buildPolioTrack({ ...course, limits, nationalLimits: {}, doses: oralDoses });
  return [
    { ...injected, excludedValences: ['opv'] },
    { ...oral, track: 'oral', excludedValences: ['ipv', 'ipv_fractional'] },
  ];
}

/** Where both products are listed, two doses complete the series only if both are monovalent. */
function buildRotavirusSeries(course: Course, entries: ProgrammeEntry[]): Series[] {
  if (course.doses.length < 3) return buildCourseSeries(course);
  const series = buildRoutineSeries({ ...course, limits: { ...course.limits, maxAge: 'P32W' } });
  if (entries.length === 1) return [series];

  const rules = series.rules.map((rule) => ({ ...rule, vaccineId: undefined }));
  const anyBrandSeries = { ...series, vaccineId: 'generic_rotavirus', rules };
  const { vaccineId, cvxCodes } = TWO_DOSE_ROTAVIRUS;
  if (entries.every((entry) => entry.vaccine.id !== vaccineId)) return [anyBrandSeries];
  const twoDoseRules = rules
    .slice(0, 2)
    .map((rule) => ({ ...rule, allowedVaccines: [{ cvxCodes }] }));
  const flags = { isEvaluationOnly: true, isProductSpecific: true };
  return [anyBrandSeries, { ...series, ...flags, vaccineId, rules: twoDoseRules }];
}

/** From the first birthday, one conjugate dose replaces the infant doses. MenB has a late course. */
function buildMeningococcalChildSeries(course: Course): Series[] {
  const infantDoseCount = course.doses.filter((dose) => isShorter(dose.age, TODDLER_AGE)).length;
  if (course.limits.lateStarts || infantDoseCount === course.doses.length) {
    return buildCourseSeries(course);
  }
  const series = buildRoutineSeries(course);
  const rules = series.rules.map((rule, index) =>
    index < infantDoseCount ? { ...rule, skipFromAge: TODDLER_AGE } : rule,
  );
  return [{ ...series, rules }];
}

/** An adolescent dose is due whether or not the infant doses were given. */
function buildMeningococcalSeries(course: Course): Series[] {
  const childDoses = course.doses.filter((dose) => isShorter(dose.age, ADOLESCENT_AGE));
  const adolescentDoses = course.doses.slice(childDoses.length);
  if (adolescentDoses.length === 0) return buildMeningococcalChildSeries(course);

  const adolescentSeries = buildRoutineSeries({
    ...course,
    doses: adolescentDoses,
    limits: { ...course.limits, minAge: ADOLESCENT_AGE, maxAge: ADULT_AGE },
  });
  const childCourse = { ...course, doses: childDoses, nationalLimits: {} };
  const childSeries = childDoses.length > 0 ? buildMeningococcalChildSeries(childCourse) : [];
  return [...childSeries, { ...adolescentSeries, track: ADOLESCENT_TRACK }];
}

/** The upper age of the table's catch-up rows, if it exceeds WHO's limit. */
function findCatchUpLimit(programme: Programme, diseaseId: string): NationalLimits {
  const { maxStartAge, maxAge } = getDiseaseLimits(diseaseId);
  const limit = maxStartAge ?? maxAge;
  if (!limit || diseaseId === 'pertussis' || diseaseId === 'hib') return {};
  const untilAges = selectEntries(programme.entries, 'catch_up', diseaseId).flatMap(
    ({ timings: [first] }) =>
      first?.kind === 'age' && first.until && !isShorter(limit, first.from) ? [first.until] : [],
  );
  const until = getLongest(limit, ...untilAges);
  if (until === limit) return {};
  return { maxStartAge: maxStartAge && until, maxAge: getLongest(until, maxAge ?? until) };
}

function buildCohortSeries(
  programme: Programme,
  diseaseId: string,
  entries: ProgrammeEntry[],
): Series[] {
  const allDoses = planAllDoses(diseaseId, entries);
  const course: Course = {
    diseaseId,
    doses: mergeDoses(allDoses),
    limits: getDiseaseLimits(diseaseId),
    nationalLimits: {
      ...findCatchUpLimit(programme, diseaseId),
      ...programme.limits.get(diseaseId),
    },
  };
  if (diseaseId.startsWith('meningococcal')) return buildMeningococcalSeries(course);
  switch (diseaseId) {
    case 'hepatitis_b':
      return buildHepatitisBSeries(course);
    case 'polio':
      return buildPolioSeries(course, allDoses, programme);
    case 'rotavirus':
      return buildRotavirusSeries(course, entries);
    case 'diphtheria':
    case 'tetanus':
      return buildTetanusSeries(course, programme);
    case 'pertussis':
      return buildPertussisSeries(course, programme);
    default:
      return buildCourseSeries(course);
  }
}

/** The first birth date that was offered the vaccine, if an earlier one is still of eligible age. */
function findFirstCohort(
  programme: Programme,
  diseaseId: string,
  first: Series,
): string | undefined {
  const nationalLimits = programme.limits.get(diseaseId);
  if (nationalLimits?.bornFrom || nationalLimits?.maxAge) return nationalLimits.bornFrom;
  const { isLimitedToCohort } = getDiseaseLimits(diseaseId);
  const introduction = programme.introductions.find((entry) => entry.diseaseId === diseaseId);
  const hasCatchUp = selectEntries(programme.entries, 'catch_up', diseaseId).length > 0;
  if (!isLimitedToCohort || hasCatchUp || !introduction || !first.maxAge) return undefined;

  const birthYear = introduction.year - countYears(first.rules[0]?.recommendedAge ?? BIRTH);
  const excludesAnyone = birthYear + countYears(first.maxAge) > getSourceYear(programme);
  return excludesAnyone ? `${birthYear}-01-01` : undefined;
}

/** Every series against `diseaseId` that starts in childhood, with its adult boosters. */
export function buildChildhoodSeries(programme: Programme, diseaseId: string): Series[] {
  const allSeries = buildForAudiences(
    selectEntries(programme.entries, 'children', diseaseId),
    (entries) => buildCohortSeries(programme, diseaseId, entries),
  );
  return allSeries.map((series) => {
    if (series.bornFrom || series.track === ADOLESCENT_TRACK) return series;
    return { ...series, bornFrom: findFirstCohort(programme, diseaseId, allSeries[0] ?? series) };
  });
}
