import type { Series } from '@/domain/schedule/rule_model';

import { buildForAudiences } from './audiences';
import { buildCourseSeries, type Course } from './course_series';
import { getDiseaseLimits } from './disease_limits';
import { BIRTH, countYears, getLongest, isShorter } from './durations';
import { buildHepatitisBSeries } from './hepatitis_b_series';
import { buildHpvSeries } from './hpv_series';
import { buildMeaslesSeries, buildRubellaSeries } from './measles_series';
import { ADOLESCENT_TRACK, buildMeningococcalSeries } from './meningococcal_series';
import { mergeDoses, planDoses, type PlannedDose } from './planned_doses';
import { buildPolioSeries } from './polio_series';
import { buildProductAlternatives } from './product_alternatives';
import {
  findIntroductionYear,
  getSourceYear,
  type NationalLimits,
  type Programme,
  type ProgrammeEntry,
  selectEntries,
} from './programme';
import { buildRotavirusSeries } from './rotavirus_series';
import { buildPertussisSeries, buildTetanusSeries } from './tetanus_series';
import { compareVaccines } from './vaccine_codes';

/** Each product against these diseases has its own complete schedule. */
const SINGLE_PRODUCT_DISEASE_IDS = ['pneumococcal', 'hpv', 'rotavirus', 'japanese_encephalitis'];

/** Catch-up rows name these diseases only because they are part of a tetanus combination. */
const INCIDENTAL_CATCH_UP_DISEASE_IDS = ['pertussis', 'hib'];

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

/** The upper age of the table's catch-up rows, if it exceeds WHO's limit. */
function findCatchUpLimit(programme: Programme, diseaseId: string): NationalLimits {
  const { maxStartAge, maxAge } = getDiseaseLimits(diseaseId);
  const limit = maxStartAge ?? maxAge;
  if (!limit || INCIDENTAL_CATCH_UP_DISEASE_IDS.includes(diseaseId)) return {};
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
    case 'hpv':
      return buildHpvSeries(course);
    case 'measles':
      return buildMeaslesSeries(course);
    case 'rubella':
      return buildRubellaSeries(course, programme);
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
  firstSeries: Series,
): string | undefined {
  const nationalLimits = programme.limits.get(diseaseId);
  if (nationalLimits?.bornFrom || nationalLimits?.maxAge) return nationalLimits.bornFrom;
  const { isLimitedToCohort } = getDiseaseLimits(diseaseId);
  const introductionYear = findIntroductionYear(programme.introductions, diseaseId);
  const hasCatchUp = selectEntries(programme.entries, 'catch_up', diseaseId).length > 0;
  if (!isLimitedToCohort || hasCatchUp || !introductionYear || !firstSeries.maxAge)
    return undefined;

  const birthYear = introductionYear - countYears(firstSeries.rules[0]?.recommendedAge ?? BIRTH);
  const excludesAnyone = birthYear + countYears(firstSeries.maxAge) > getSourceYear(programme);
  return excludesAnyone ? `${birthYear}-01-01` : undefined;
}

function buildAudienceSeries(programme: Programme, diseaseId: string): Series[] {
  const allSeries = buildForAudiences(
    selectEntries(programme.entries, 'children', diseaseId),
    (entries) =>
      buildProductAlternatives(entries, (productEntries) =>
        buildCohortSeries(programme, diseaseId, productEntries),
      ),
  );
  return allSeries.map((series) => {
    if (series.bornFrom || series.track === ADOLESCENT_TRACK) return series;
    return { ...series, bornFrom: findFirstCohort(programme, diseaseId, allSeries[0] ?? series) };
  });
}

/** The programme as it applies to one sex, for a disease whose limits differ by sex. */
function selectSexProgramme(programme: Programme, diseaseId: string, sex: 'f' | 'm'): Programme {
  const limits = {
    ...programme.limits.get(diseaseId),
    ...programme.limitsBySex[sex].get(diseaseId),
  };
  const entries = programme.entries.filter((entry) => (entry.sex ?? sex) === sex);
  return { ...programme, entries, limits: new Map([[diseaseId, limits]]) };
}

/** Every series against `diseaseId` that starts in childhood, with its adult boosters. */
export function buildChildhoodSeries(programme: Programme, diseaseId: string): Series[] {
  const differsBySex = Object.values(programme.limitsBySex).some((limits) => limits.has(diseaseId));
  if (!differsBySex) return buildAudienceSeries(programme, diseaseId);
  const buildForSex = (sex: 'f' | 'm', sexes: Series['sexes']): Series[] =>
    buildAudienceSeries(selectSexProgramme(programme, diseaseId, sex), diseaseId).map((series) => ({
      ...series,
      sexes,
    }));
  return [...buildForSex('f', ['f']), ...buildForSex('m', ['m', 'unknown'])];
}
