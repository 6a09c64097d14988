import { listHistoryEvents } from '@/domain/records/history';
import {
  buildCountryChange,
  buildDose,
  buildProfileRecords,
  buildReaction,
} from '@test/builders/record_builders';

const dose = buildDose({ dateGiven: '2026-03-01' });
const records = buildProfileRecords({
  doses: [dose],
  reactions: [buildReaction({ doseId: dose.id, onset: '2026-03-01T20:00:00.000Z' })],
  countryChanges: [buildCountryChange({ changedOn: '2026-06-01' })],
});

it('lists the newest event first', () => {
  const types = listHistoryEvents(records, 'UTC').map(({ type }) => type);

  expect(types).toEqual(['countryChange', 'reaction', 'dose']);
});

it("dates a reaction in the device's time zone", () => {
  const [, reactionEvent] = listHistoryEvents(records, 'Pacific/Auckland');

  expect(reactionEvent.date).toBe('2026-03-02');
});

it('hides the reactions of a dose that the disease filter excludes', () => {
  expect(listHistoryEvents(records, 'UTC', 'measles')).toEqual([]);
});
