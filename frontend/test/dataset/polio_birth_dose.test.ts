import { addDuration } from '@/domain/dates/duration';

import { computeVaccinatedSchedule, listOpenItems, TODAY } from './national_schedule_helpers';

function computePolioSchedule(country, age, history) {
  return computeVaccinatedSchedule({ country, birthDate: addDuration(TODAY, `P-${age}`) }, history);
}

function listWarningCodes({ doseEvaluations }) {
  return [...doseEvaluations.values()].flatMap(({ warning }) => warning?.code ?? []);
}

describe('in a country without a polio dose at birth', () => {
  it('accepts an oral dose at birth without a warning', () => {
    expect(listWarningCodes(computePolioSchedule('DE', '3M', { opv: '0D' }))).toEqual([]);
  });

  it.each(['3M', '8Y'])('still asks for dose 1 at age %s after an oral dose at birth', (age) => {
    const schedule = computePolioSchedule('DE', age, { opv: '0D' });

    expect(listOpenItems(schedule, 'polio')[0]).toMatchObject({
      doseNumber: 1,
      repeatReason: null,
    });
  });

  it('warns of an oral dose at 3 weeks', () => {
    const schedule = computePolioSchedule('DE', '3M', { opv: '3W' });

    expect(listWarningCodes(schedule)).toEqual(['too_young']);
  });

  it('warns of an injection at birth', () => {
    const schedule = computePolioSchedule('DE', '3M', { ipv: '0D' });

    expect(listWarningCodes(schedule)).toEqual(['too_young']);
  });
});

it("leaves the oral dose at birth out of a late course's three doses", () => {
  const schedule = computePolioSchedule('IN', '6Y', { opv: '0D 6W 10W' });

  expect(listOpenItems(schedule, 'polio')).toHaveLength(1);
});
