import { bundledDataset } from '@/dataset/bundled_dataset';
import type { CountrySchedule } from '@/domain/schedule/rule_model';

import { buildProgramme, type CountryInput } from '../../importers/who/build_programme';
import { buildSchedule } from '../../importers/who/build_schedule';
import { parseOverride } from '../../importers/who/country_overrides';
import type { TableRow } from '../../importers/who/schedule_table';
import { getDefaultSeason } from '../../importers/who/seasons';

function buildRows(vaccineCode: string, ages: string, overrides: Partial<TableRow> = {}) {
  return ages.split(';').map((age, index): TableRow => ({
    ISO_3_CODE: 'XXX',
    YEAR: '2025',
    VACCINECODE: vaccineCode,
    SCHEDULEROUNDS: String(index + 1),
    TARGETPOP: '',
    GEOAREA: 'NATIONAL',
    AGEADMINISTERED: age,
    SOURCECOMMENT: '',
    ...overrides,
  }));
}

function importProgramme(
  rows: TableRow[],
  corrections: unknown[] = [],
  input: Partial<CountryInput> = {},
) {
  return buildProgramme(bundledDataset.getCatalogue(), {
    rows,
    override: parseOverride({ corrections }),
    introductions: [],
    requirements: [],
    season: getDefaultSeason('XX'),
    ...input,
  });
}

function importSchedule(...parameters: Parameters<typeof importProgramme>) {
  return buildSchedule(importProgramme(...parameters).programme);
}

function listSeries(schedule: CountrySchedule, diseaseId: string) {
  return schedule.series.filter(
    (series) => series.diseaseIds.includes(diseaseId) && !series.isCatchUp,
  );
}

function listAges(schedule: CountrySchedule, diseaseId: string) {
  return listSeries(schedule, diseaseId).map(({ rules }) =>
    rules.map((rule) => rule.recommendedAge ?? rule.boosterInterval).join(' '),
  );
}

const INFANT_ROWS = buildRows('DTWP', 'M2;M4;M6');

describe('table rows', () => {
  it('merges alternative products at one age into the broader one', () => {
    const schedule = importSchedule([
      ...buildRows('MEASLES', 'M9;M15'),
      ...buildRows('MR', 'M9;M15'),
    ]);

    expect(listSeries(schedule, 'measles')).toMatchObject([
      { vaccineId: 'generic_mr', rules: [{ recommendedAge: 'P9M' }, { recommendedAge: 'P15M' }] },
    ]);
  });

  it('orders doses by age when their numbers restart with another product', () => {
    const schedule = importSchedule([...buildRows('IPV', 'M2;M4'), ...buildRows('OPV', 'M6;M18')]);

    expect(listAges(schedule, 'polio')).toEqual(['P2M P4M P6M P18M']);
  });

  it('keeps oral and injected polio vaccine apart when they share a visit', () => {
    const schedule = importSchedule([
      ...buildRows('IPV', 'W14'),
      ...buildRows('OPV', 'W6;W10;W14'),
    ]);

    expect(listAges(schedule, 'polio')).toEqual(['P14W', 'P6W P10W P14W']);
  });

  it('spaces two doses that are listed at one age', () => {
    const schedule = importSchedule(buildRows('HPV9', 'Y12;Y12', { TARGETPOP: 'BOTH' }));

    expect(listSeries(schedule, 'hpv')[0]?.rules.at(-1)?.intervals).toMatchObject([
      { fromRule: 1, recommendedInterval: 'P6M' },
    ]);
  });

  it('turns a list of ages a decade apart into a booster for life', () => {
    const schedule = importSchedule([
      ...INFANT_ROWS,
      ...buildRows('TD_S', 'Y16', { TARGETPOP: 'B_ADO_F' }),
      ...buildRows('TD_S', 'Y26;Y36;Y46', { TARGETPOP: 'ADULTS' }),
    ]);

    expect(listAges(schedule, 'tetanus')).toEqual(['P2M P4M P6M P16Y P10Y']);
  });

  it('limits a tetanus course to women when its comment does', () => {
    const womenRows = buildRows('TD_S', '1st contact;+M1;+M6', { SOURCECOMMENT: 'women 15-49' });
    const series = listSeries(importSchedule([...INFANT_ROWS, ...womenRows]), 'tetanus').filter(
      ({ isPregnancy }) => !isPregnancy,
    );

    expect(series.map(({ sexes, rules }) => [sexes, rules.length])).toEqual([
      [['f'], 6],
      [['m', 'unknown'], 3],
    ]);
  });

  it("takes the adult influenza age from the comment, not from the table's 18", () => {
    const rows = buildRows('INFLUENZA_ADULT', '>Y18', {
      TARGETPOP: 'ADULTS',
      SOURCECOMMENT: 'and older persons from 60',
    });

    expect(listSeries(importSchedule(rows), 'influenza')[0]?.rules[0]?.recommendedAge).toBe('P60Y');
  });

  it('makes a regional vaccine information', () => {
    const schedule = importSchedule(buildRows('YF', 'M9', { GEOAREA: 'SUBNATIONAL' }));

    expect(schedule).toMatchObject({ series: [], information: [{ reason: 'regional' }] });
  });

  it('leaves out the cohorts born before a vaccine was introduced', () => {
    const introductions = [{ diseaseId: 'varicella', year: 2020 }];
    const schedule = importSchedule(buildRows('VARICELLA', 'M12'), [], { introductions });

    expect(listSeries(schedule, 'varicella')[0]?.bornFrom).toBe('2019-01-01');
  });

  it('accounts for every row', () => {
    const { outcomes } = importProgramme([
      ...buildRows('BCG', 'B'),
      ...buildRows('RABIES', '', { TARGETPOP: 'RISKGROUPS' }),
      ...buildRows('VITAMINA', 'M6'),
    ]);

    expect([...outcomes.values()].map(({ status }) => status)).toEqual([
      'used',
      'informational',
      'excluded',
    ]);
  });

  it.each([
    ['vaccine code', buildRows('NEW_VACCINE', 'M2'), '"NEW_VACCINE" has no generic vaccine'],
    ['target population', buildRows('BCG', 'B', { TARGETPOP: 'NEW' }), 'TARGETPOP "NEW"'],
    ['first dose with an interval', buildRows('HPV9', '+M6;Y9'), 'a first dose has the timing'],
  ])('fails on an unknown %s', (_name, rows, message) => {
    expect(() => importSchedule(rows)).toThrow(message);
  });
});

describe('a correction', () => {
  const correction = { reason: 'A test.', source: 'model' };

  it('gives each birth cohort its own series', () => {
    const add = [
      { vaccine: 'MMR', ages: 'M12;Y6', bornUntil: '2021-12-31' },
      { vaccine: 'MMR', ages: 'M12;M18', bornFrom: '2022-01-01' },
    ];
    const schedule = importSchedule(buildRows('MMR', 'M12;Y4'), [
      { ...correction, remove: ['MMR'], add },
    ]);

    expect(listAges(schedule, 'measles')).toEqual(['P12M P6Y', 'P12M P18M']);
  });

  it('marks a series without a document as model-labelled', () => {
    const { sources } = importSchedule(INFANT_ROWS, [
      { ...correction, add: [{ vaccine: 'BCG', ages: 'B' }] },
    ]);

    expect(sources.filter((source) => source.isModelLabelled)).toHaveLength(1);
  });

  it.each([
    [{ remove: ['BCG'] }, 'remove "BCG" matches no table row'],
    [{ source: 'ministry' }, 'source "ministry" is not declared'],
    [
      { limits: [{ diseases: 'hpv', lateCourse: 'Y15;Y16' }] },
      'is not an age followed by intervals',
    ],
    [{ limits: [{ diseases: 'measels' }] }, 'disease "measels" is not in the catalogue'],
  ])('fails the build with %j', (fields, message) => {
    expect(() => importSchedule(INFANT_ROWS, [{ ...correction, ...fields }])).toThrow(message);
  });
});
