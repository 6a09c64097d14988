import { bundledDataset } from '@/dataset/bundled_dataset';
import { Formatter } from '@/i18n/formatter';
import { createReminderTexts } from '@/presentation/reminders/reminder_texts';

const texts = createReminderTexts(new Formatter('en', 'GB'), bundledDataset.getCatalogue());

function describeEntries(...overrides) {
  const entries = overrides.map((entry) => ({
    kind: 'upcoming',
    vaccineId: 'generic_mmr',
    diseaseIds: ['measles'],
    date: '2027-01-18',
    time: null,
    hasSevereReaction: false,
    needsMedicalAdvice: false,
    ...entry,
  }));
  return texts.describeReminder({ profileName: 'Mia', entries }).body.split('\n');
}

it('names the vaccines of one kind in one line', () => {
  expect(
    describeEntries({}, { vaccineId: 'generic_hepb' }, { kind: 'overdue', vaccineId: null }),
  ).toEqual(['Due on 18 Jan: MMR, Hepatitis B', 'Overdue: Measles']);
});

it('starts with a severe reaction', () => {
  expect(describeEntries({ hasSevereReaction: true })[0]).toMatch(/^Severe reaction .* MMR/);
});

it('asks for medical advice before a booked live vaccine', () => {
  expect(describeEntries({ kind: 'appointment', time: '10:30', needsMedicalAdvice: true })).toEqual(
    ['Ask your doctor first: MMR', 'Appointment tomorrow at 10:30: MMR'],
  );
});

it('names at most three vaccines without a record', () => {
  const entries = ['mmr', 'hepb', 'rotavirus', 'hib', 'bcg'].map((name) => ({
    kind: 'no_record',
    vaccineId: `generic_${name}`,
  }));

  expect(describeEntries(...entries)).toEqual([
    'No record yet: MMR, Hepatitis B, Rotavirus and 2 more',
  ]);
});
