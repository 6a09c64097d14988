import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  buildVaccineDose,
  listDueDates,
} from '@test/builders/schedule_builders';

const TODAY = '2027-01-01';

function buildDiseaseSeries(diseaseIds: string[], vaccineId: string, rules) {
  return buildSeries(vaccineId, rules, { diseaseIds });
}

function listOpenRows({ rows }) {
  return rows
    .filter(({ status }) => status !== 'completed')
    .map(({ vaccineId, dueDate }) => `${vaccineId} ${dueDate}`);
}

describe("a combination that counts for another disease's next dose", () => {
  const buildCombinationSchedule = (today: string) =>
    buildSchedule(
      buildRulesDataset([
        buildDiseaseSeries(['pertussis'], 'generic_tdap', [{ recommendedAge: 'P2Y' }]),
        buildSeries('generic_td', [{ recommendedAge: 'P6Y' }, { minInterval: 'P1Y' }]),
      ]),
      today,
    );
  const schedule = buildCombinationSchedule(TODAY);

  it('takes that dose into its row', () => {
    expect(schedule.rows[0]).toMatchObject({
      dueDate: '2028-01-01',
      diseaseIds: ['diphtheria', 'tetanus', 'pertussis'],
    });
  });

  it("leaves the item's own due date", () => {
    expect(listDueDates(schedule, 'tetanus')[0]).toBe('2032-01-01');
  });

  it('starts the interval of the following dose', () => {
    expect(listDueDates(schedule, 'tetanus')[1]).toBe('2029-01-01');
  });

  it('leaves that dose its own row once the combination has no record', () => {
    expect(listOpenRows(buildCombinationSchedule('2030-01-01'))).toContain('generic_td 2032-01-01');
  });
});

describe('a combination that is too soon for one of its diseases', () => {
  function listRowsAfterDose(vaccineId: string, dateGiven: string, recommendedAge: string) {
    const dataset = buildRulesDataset([
      buildDiseaseSeries(['diphtheria', 'tetanus', 'pertussis', 'polio'], 'generic_dtap_hepb_ipv', [
        { recommendedAge },
      ]),
      buildSeries('generic_hepb', [{}, { minInterval: 'P4W' }]),
      buildSeries('generic_dtap', [{ recommendedAge: 'P4Y' }], { track: 'booster' }),
    ]);
    const doses = [buildVaccineDose(vaccineId, dateGiven)];
    return listOpenRows(buildSchedule(dataset, dateGiven, { doses }));
  }

  it('waits for the minimum interval', () => {
    expect(listRowsAfterDose('generic_hepb', '2026-12-20', 'P12M')[0]).toBe(
      'generic_dtap_hepb_ipv 2027-01-17',
    );
  });

  it('is split instead in early infancy', () => {
    expect(listRowsAfterDose('generic_hib_hepb', '2026-02-01', 'P6W').slice(0, 3)).toEqual([
      'generic_dtap 2026-02-12',
      'generic_ipv 2026-02-12',
      'generic_hepb 2026-03-01',
    ]);
  });

  it('keeps its date and vaccine in early infancy after a single-disease vaccine', () => {
    expect(listRowsAfterDose('generic_hepb', '2026-02-01', 'P6W')[0]).toBe(
      'generic_dtap_hepb_ipv 2026-02-12',
    );
  });
});

it('gives no disease twice at a visit with two overlapping combinations', () => {
  const dataset = buildRulesDataset([
    buildDiseaseSeries(['pertussis'], 'generic_tdap', [{}]),
    buildSeries('generic_td_ipv', [{}]),
  ]);

  expect(listOpenRows(buildSchedule(dataset, '2026-01-01'))).toEqual([
    'generic_tdap 2026-01-01',
    'generic_ipv 2026-01-01',
  ]);
});

it('keeps a combination whole when it covers the other doses of its visit', () => {
  const dataset = buildRulesDataset([
    buildDiseaseSeries(['pertussis'], 'generic_tdap_ipv', [{}]),
    buildSeries('generic_td_ipv', [{}]),
    buildDiseaseSeries(['pertussis'], 'generic_tdap', [{ recommendedAge: 'P30Y' }]),
  ]);

  expect(listOpenRows(buildSchedule(dataset, '2026-01-01'))).toEqual([
    'generic_tdap_ipv 2026-01-01',
  ]);
});

it('never narrows Tdap-IPV to the stronger DTaP', () => {
  const dataset = buildRulesDataset([
    buildSeries('generic_dtap', [{}, { recommendedAge: 'P20Y', vaccineId: 'generic_tdap_ipv' }]),
  ]);

  expect(buildSchedule(dataset, TODAY).rows[1].vaccineId).toBe('generic_tdap_ipv');
});
