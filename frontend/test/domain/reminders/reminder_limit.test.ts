import { selectNearestReminders } from '@/domain/reminders/reminder_limit';

const reminders = ['2027-03-01', '2027-01-01', '2027-04-01', '2027-02-01'].map((date) => ({
  date,
}));

it('keeps every reminder when they fit exactly', () => {
  const selection = selectNearestReminders(reminders, 4);

  expect(selection.reminders).toHaveLength(4);
  expect(selection.refillDate).toBeNull();
});

it('keeps the nearest reminders and asks for a refill on the day of the first one dropped', () => {
  expect(selectNearestReminders(reminders, 3)).toEqual({
    reminders: [{ date: '2027-01-01' }, { date: '2027-02-01' }],
    refillDate: '2027-03-01',
  });
});
