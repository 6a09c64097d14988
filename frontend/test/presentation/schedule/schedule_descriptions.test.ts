import { bundledDataset } from '@/dataset/bundled_dataset';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { Formatter } from '@/i18n/formatter';
import { describeDisease, listDoseMarkers } from '@/presentation/schedule/disease_description';
import { listRowBadges } from '@/presentation/schedule/row_description';
import { describeDoseWarning, formatSource } from '@/presentation/schedule/row_explanation';
import { findRow, groupRows } from '@/presentation/schedule/row_groups';
import {
  buildDose,
  buildProfile,
  buildProfileRecords,
  buildSkip,
} from '@test/builders/record_builders';

const TODAY = '2027-01-11';
const formatter = new Formatter('en', 'GB');

function buildScenario(profileFields, otherRecords = {}) {
  const records = buildProfileRecords({ profile: buildProfile(profileFields), ...otherRecords });
  return { records, schedule: computeSchedule(records, bundledDataset, TODAY) };
}

function findDiseaseSummary(schedule, diseaseId) {
  return schedule.diseases.find((summary) => summary.diseaseId === diseaseId);
}

function buildRotavirusDose(dateGiven) {
  return buildDose({ vaccineId: 'generic_rotavirus_1', diseaseIds: ['rotavirus'], dateGiven });
}

describe('groupRows', () => {
  it('previews every dose of the next visit', () => {
    const { schedule } = buildScenario({ birthDate: TODAY });

    const { rows, previewCount } = groupRows(schedule.rows).find(({ key }) => key === 'upcoming');

    const visitRows = rows.filter(({ dueDate }) => dueDate === '2027-02-22');
    expect(rows.slice(0, previewCount)).toEqual(visitRows);
  });

  it('lists completed doses latest first', () => {
    const doses = ['2026-11-01', '2026-12-01'].map(buildRotavirusDose);
    const { schedule } = buildScenario({ birthDate: '2026-09-01' }, { doses });

    const { rows } = groupRows(schedule.rows).find(({ key }) => key === 'completed');

    expect(rows.map(({ dateGiven }) => dateGiven)).toEqual(['2026-12-01', '2026-11-01']);
  });

  it('keeps a live vaccine that needs advice out of the due group', () => {
    const { schedule } = buildScenario({ birthDate: TODAY, hasWeakenedImmunity: true });

    const { rows } = groupRows(schedule.rows).find(({ key }) => key === 'due');

    expect(rows.map(({ vaccineId }) => vaccineId)).toEqual(['generic_hepb']);
  });
});

describe('findRow', () => {
  it('finds a combination row by the key of its last item', () => {
    const { schedule } = buildScenario({ birthDate: TODAY });
    const row = schedule.rows.find(({ items }) => items.length > 1);

    expect(findRow(schedule, row.items.at(-1).key)).toBe(row);
  });
});

describe('describeDisease', () => {
  const ADULT = { country: 'GB', birthDate: '1992-10-01' };

  it.each([
    ['zoster', /^From age \d\d$/],
    ['measles', /^No record$/],
  ])('describes %s of an adult without doses', (diseaseId, expectedText) => {
    const { records, schedule } = buildScenario(ADULT);

    expect(describeDisease(formatter, findDiseaseSummary(schedule, diseaseId), records)).toMatch(
      expectedText,
    );
  });

  it('describes immunity from infection', () => {
    const skips = [buildSkip({ diseaseId: 'measles', reason: 'had_disease' })];
    const { records, schedule } = buildScenario(ADULT, { skips });

    expect(describeDisease(formatter, findDiseaseSummary(schedule, 'measles'), records)).toBe(
      'Had the disease',
    );
  });
});

describe('a dose given 5 days after the previous one', () => {
  const doses = ['2026-12-27', '2027-01-01'].map(buildRotavirusDose);
  const { schedule } = buildScenario({ country: 'GB', birthDate: '2026-11-01' }, { doses });

  it('is marked as uncounted, before the planned repeat', () => {
    const markers = listDoseMarkers(findDiseaseSummary(schedule, 'rotavirus'));

    expect(markers).toEqual(['given', 'uncounted', 'planned']);
  });

  it('is explained with its interval and its effect', () => {
    const { warning } = schedule.doseEvaluations.get(doses[1].id);

    expect(describeDoseWarning(formatter.t, warning)).toBe(
      "Given 5 days after the earlier dose. The minimum is 28 days. It doesn't count, so the schedule asks for it again.",
    );
  });
});

describe('formatSource', () => {
  it.each([
    ['2025', 'Guide · 2025'],
    ['2025-03', 'Guide · Mar 2025'],
    ['2025-03-31', 'Guide · Mar 2025'],
  ])('formats the date %s', (date, expectedText) => {
    expect(formatSource(formatter, { id: 'guide', name: 'Guide', date })).toBe(expectedText);
  });
});

describe('listRowBadges', () => {
  it("says that a baby's RSV antibody depends on the mother's vaccination", () => {
    const { schedule } = buildScenario({ country: 'ES', birthDate: TODAY });
    const row = schedule.rows.find(({ vaccineId }) => vaccineId === 'generic_rsv_antibody');

    expect(listRowBadges(formatter.t, row)).toEqual([{ label: 'If mother not vaccinated' }]);
  });
});
