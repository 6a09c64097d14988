import { screen } from '@testing-library/react-native';

import { buildAppointment, buildId } from '@test/builders/record_builders';
import { buildBabyRecords } from '@test/store/reminders/reminder_device';
import { renderSignedInApp } from '@test/support/render_app';
import { pressButton } from '@test/support/user_actions';

const [MIA] = buildBabyRecords('2027-01-14').profile;
const [LEO] = buildBabyRecords('2027-02-19', { id: buildId(), name: 'Leo' }).profile;

function renderHome() {
  const appointment = [buildAppointment({ diseaseIds: ['rotavirus'], date: '2027-01-15' })];
  return renderSignedInApp({ records: { profile: [MIA, LEO], appointment } });
}

function listDayLabels() {
  return screen
    .getAllByRole('button', { name: /^\w+day,? \d+ \w+ 2027/ })
    .map(({ props }) => props.accessibilityLabel.replace(/^\w+,? /, ''));
}

it('shows the seven days from today and marks those that have doses', async () => {
  await renderHome();

  expect(listDayLabels()).toEqual([
    '11 January 2027, Today',
    '12 January 2027',
    '13 January 2027',
    expect.stringMatching(/^14 January 2027, \d doses$/),
    '15 January 2027, 1 dose, Appointment',
    '16 January 2027',
    '17 January 2027',
  ]);
});

it('expands to the month', async () => {
  const { user } = await renderHome();

  await pressButton(user, 'Show month');

  expect(listDayLabels()).toHaveLength(31);
});

it("shows another profile's doses on a day of the next month", async () => {
  const { user } = await renderHome();
  await pressButton(user, 'Show month');

  await pressButton(user, 'Next month');
  await pressButton(user, /19 February 2027/);

  expect(screen.getByRole('button', { name: /^Rotavirus.*, Leo/ })).toBeOnTheScreen();
});

it("opens the chosen day's appointment", async () => {
  const { user } = await renderHome();

  await pressButton(user, /15 January 2027/);
  await pressButton(user, /^Rotavirus.*, Mia, 10:30, Appointment/);

  expect(await screen.findByRole('button', { name: 'Delete appointment' })).toBeOnTheScreen();
});

it('says that a day has nothing on it', async () => {
  const { user } = await renderHome();

  await pressButton(user, /12 January 2027/);

  expect(screen.getByText('No doses or appointments on this day.')).toBeOnTheScreen();
});

it('exports the doses of the whole family', async () => {
  const { user, adapters } = await renderHome();
  await pressButton(user, 'Show month');

  await pressButton(user, 'Add to phone calendar');

  expect(adapters.sharing.sharedFiles[0].text).toMatch(/SUMMARY:Mia: [^]*SUMMARY:Leo: /);
});
