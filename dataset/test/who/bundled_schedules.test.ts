import { NATIONAL_COUNTRY_CODES } from '@test/dataset/national_schedule_helpers';

import { bundledDataset } from '@/dataset/bundled_dataset';
import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import { estimateDayCount } from '@/domain/dates/duration';

const cdcSchedule = bundledDataset.getCountrySchedule('US');
const schedules = NATIONAL_COUNTRY_CODES.flatMap((code) => {
  const schedule = bundledDataset.getCountrySchedule(code);
  return schedule && schedule !== cdcSchedule ? [{ code, ...schedule }] : [];
});

const allSeries = schedules.flatMap(({ code, series }) => series.map((one) => ({ code, ...one })));

function listRoutineSeries(diseaseId: string, track?: string) {
  return allSeries.filter(
    (series) =>
      series.diseaseIds.includes(diseaseId) &&
      series.track === track &&
      !series.isCatchUp &&
      !series.isPregnancy,
  );
}

function isOutside(age: string | undefined, minAge: string, maxAge: string) {
  const dayCount = estimateDayCount(age ?? 'P0D');
  return dayCount < estimateDayCount(minAge) || dayCount > estimateDayCount(maxAge);
}

describe('the schedules built from the WHO table', () => {
  it.each(['diphtheria', 'tetanus', 'pertussis', 'polio', 'measles'])('all cover %s', (id) => {
    const coveredCodes = listRoutineSeries(id).map(({ code }) => code);

    expect(
      schedules.map(({ code }) => code).filter((code) => !coveredCodes.includes(code)),
    ).toEqual([]);
  });

  it.each([
    ['tuberculosis', 1, 2],
    ['hepatitis_b', 2, 6],
    ['tetanus', 3, 10],
    ['hib', 3, 5],
    ['pneumococcal', 2, 4],
    ['rotavirus', 2, 3],
    ['measles', 1, 4],
    ['varicella', 1, 2],
    ['hpv', 1, 3],
    ['hepatitis_a', 1, 2],
    ['yellow_fever', 1, 2],
  ])('give against %s between %i and %i doses', (diseaseId, minCount, maxCount) => {
    const outliers = listRoutineSeries(diseaseId).filter(
      ({ rules }) => rules.length < minCount || rules.length > maxCount,
    );

    expect(outliers.map(({ code }) => code)).toEqual([]);
  });

  it.each([
    ['tuberculosis', undefined, 'P0D', 'P6M'],
    ['tetanus', undefined, 'P1M', 'P3M'],
    ['pneumococcal', undefined, 'P1M', 'P4M'],
    ['rotavirus', undefined, 'P6W', 'P3M'],
    ['measles', undefined, 'P6M', 'P18M'],
    ['hpv', undefined, 'P9Y', 'P14Y'],
    ['pneumococcal', 'adult', 'P50Y', 'P75Y'],
    ['influenza', 'adult', 'P45Y', 'P65Y'],
  ])('start %s (track %s) between the ages %s and %s', (diseaseId, track, minAge, maxAge) => {
    const outliers = listRoutineSeries(diseaseId, track).filter(({ rules }) =>
      isOutside(rules[0]?.recommendedAge, minAge, maxAge),
    );

    expect(outliers.map(({ code }) => code)).toEqual([]);
  });

  it('start zoster between the ages of 50 and 70, except in a closed catch-up cohort', () => {
    const outliers = listRoutineSeries('zoster', 'adult').filter(
      ({ bornUntil, rules }) => !bornUntil && isOutside(rules[0]?.recommendedAge, 'P50Y', 'P70Y'),
    );

    expect(outliers.map(({ code }) => code)).toEqual([]);
  });

  it('start pertussis vaccine in pregnancy between weeks 13 and 32', () => {
    const outliers = allSeries
      .filter((series) => series.isPregnancy && series.diseaseIds.includes('pertussis'))
      .filter(({ rules }) => isOutside(rules[0]?.recommendedAge, 'P13W', 'P32W'));

    expect(outliers.map(({ code }) => code)).toEqual([]);
  });

  it('name for each dose a vaccine that covers its diseases', () => {
    const catalogue = bundledDataset.getCatalogue();
    const outliers = allSeries.filter(({ rules, vaccineId, diseaseIds }) =>
      rules.some((rule) => {
        const vaccine = findVaccine(catalogue, rule.vaccineId ?? vaccineId);
        return !diseaseIds.every((diseaseId) => vaccine?.diseaseIds.includes(diseaseId));
      }),
    );

    expect(outliers.map(({ code, diseaseIds }) => `${code} ${diseaseIds}`)).toEqual([]);
  });
});
