import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/dates/time_units';
import { buildAppointment } from '@test/builders/record_builders';
import { chooseMenuEntry, renderProfile, TODAY } from '@test/presentation/profile/profile_actions';
import { buildBabyRecords, returnToForeground } from '@test/store/reminders/reminder_device';
import { getFirstProfile } from '@test/support/device_state';
import { renderMemberApp, renderSignedInApp } from '@test/support/render_app';
import { pickDate, pressButton, pressChoice } from '@test/support/user_actions';

const [BABY] = buildBabyRecords('2027-01-08').profile;

function buildBooking(date, time = '10:30') {
  const diseaseIds = ['rotavirus', 'diphtheria'];
  return { appointment: [buildAppointment({ diseaseIds, date, time, clinic: 'Riverside' })] };
}

async function openRowAction(name, records = {}) {
  const app = await renderProfile(BABY, records);
  await pressButton(app.user, /^Rotavirus.*, Dose 1/);
  await pressButton(app.user, name);
  return app;
}

async function pickTime(user, time) {
  await pressButton(user, /^Time/);
  const input = screen.getByLabelText('Time picker');
  await user.clear(input);
  await user.type(input, time, { submitEditing: true });
}

describe('booking', () => {
  it('marks the chosen doses "Booked for"', async () => {
    const { user } = await openRowAction(/^Book appointment/);

    await pickDate(user, /^Date/, '2027-01-14');
    await pickTime(user, '10:30');
    await pressChoice(user, 'checkbox', /^6-in-1/);
    await pressButton(user, 'Save appointment');

    expect(
      await screen.findByRole('button', { name: /^Rotavirus.*, .*Booked for 14 Jan, 10:30/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^6-in-1, .*Booked/ })).toBeNull();
  });

  it('refuses a past date', async () => {
    const { user, services } = await openRowAction(/^Book appointment/);

    await pickDate(user, /^Date/, '2027-01-10');
    await pickTime(user, '10:30');
    await pressButton(user, 'Save appointment');

    expect(screen.getByText('Choose today or a later date')).toBeOnTheScreen();
    expect(getFirstProfile({ services }).appointments).toEqual([]);
  });

  it('asks for the time', async () => {
    const { user } = await openRowAction(/^Book appointment/);

    await pickDate(user, /^Date/, '2027-01-14');
    await pressButton(user, 'Save appointment');

    expect(screen.getByText('Choose the time')).toBeOnTheScreen();
  });

  it('changes the date of a stored appointment', async () => {
    const { user, services } = await openRowAction(
      /^Booked for.*Riverside/,
      buildBooking('2027-01-14'),
    );

    await pickDate(user, /^Date/, '2027-01-20');
    await pressButton(user, 'Save appointment');

    expect(getFirstProfile({ services }).appointments).toMatchObject([
      { date: '2027-01-20', time: '10:30', clinic: 'Riverside' },
    ]);
  });

  it('keeps a field that a sync changed while the appointment was being edited', async () => {
    const booking = buildBooking('2027-01-14');
    const { user, services } = await openRowAction(/^Booked for.*Riverside/, booking);
    await pickDate(user, /^Date/, '2027-01-20');
    const appointment = [{ ...booking.appointment[0]!, clinic: 'Hillside' }];
    await act(() => services.records.save({ appointment }));

    await pressButton(user, 'Save appointment');

    expect(getFirstProfile({ services }).appointments).toMatchObject([
      { date: '2027-01-20', clinic: 'Hillside' },
    ]);
  });

  it('deletes an appointment after a confirmation', async () => {
    const { user, services } = await openRowAction(
      /^Booked for.*Riverside/,
      buildBooking('2027-01-14'),
    );

    await pressButton(user, 'Delete appointment');
    await pressButton(user, 'Delete');

    expect(getFirstProfile({ services }).appointments).toEqual([]);
  });

  it('is read-only for a viewer', async () => {
    const records = { profile: [BABY], ...buildBooking('2027-01-09') };
    const { user } = await renderMemberApp('viewer', records);

    await pressButton(user, /^Rotavirus.*, Mia · Dose 1/);

    expect(screen.getByText('Riverside')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Riverside|^Log the visit/ })).toBeNull();
  });
});

describe('a visit', () => {
  it('saves the doses that are due together, each with its lot', async () => {
    const { user, services } = await openRowAction(/^Log the visit/);
    const doseCount = screen.getAllByRole('checkbox', { checked: true }).length;

    await user.paste(screen.getByLabelText(/^Lot number: Rotavirus/), 'RV42');
    await pressButton(user, 'Save visit');

    const { doses } = getFirstProfile({ services });
    expect(doses.map(({ dateGiven }) => dateGiven)).toEqual(Array(doseCount).fill(TODAY));
    expect(doses.filter(({ lot }) => lot)).toMatchObject([
      { diseaseIds: ['rotavirus'], doseNumber: 1, lot: 'RV42' },
    ]);
  });

  it('refuses a date before birth', async () => {
    const { user, services } = await openRowAction(/^Log the visit/);

    await pickDate(user, /^Date given/, '2026-01-01');
    await pressButton(user, 'Save visit');

    expect(screen.getByText(/is before the birth date/)).toBeOnTheScreen();
    expect(getFirstProfile({ services }).doses).toEqual([]);
  });
});

describe('the question after an appointment', () => {
  function renderHome(date, time = undefined) {
    return renderSignedInApp({ records: { profile: [BABY], ...buildBooking(date, time) } });
  }

  it.each([
    ['11:30', 1],
    ['12:30', 0],
  ])('at noon, for an appointment at %s, is asked %i times', async (time, questionCount) => {
    await renderHome(TODAY, time);

    expect(screen.queryAllByText('Was it given?')).toHaveLength(questionCount);
  });

  it('is asked on return to the app once the time has passed', async () => {
    const { adapters, device } = await renderHome(TODAY, '12:30');

    adapters.clock.advanceBy(HOUR_MS);
    await act(async () => returnToForeground(device));

    expect(screen.getByText('Was it given?')).toBeOnTheScreen();
  });

  it('is not put to a viewer', async () => {
    await renderMemberApp('viewer', { profile: [BABY], ...buildBooking('2027-01-09') });

    expect(screen.queryByText('Was it given?')).toBeNull();
  });

  it("logs the booked doses with the appointment's date and clinic", async () => {
    const { user, services } = await renderHome('2027-01-09');

    await pressButton(user, 'Yes, log it');
    await pressButton(user, 'Save visit');

    const expectedDose = { dateGiven: '2027-01-09', clinic: 'Riverside' };
    expect(getFirstProfile({ services }).doses).toMatchObject([expectedDose, expectedDose]);
    expect(screen.queryByText('Was it given?')).toBeNull();
  });

  it('removes the appointment on "No"', async () => {
    const { user, services } = await renderHome('2027-01-09');

    await pressButton(user, 'No');

    expect(getFirstProfile({ services })).toMatchObject({ appointments: [], doses: [] });
  });
});

it("shares a profile's appointments and upcoming doses as an .ics file", async () => {
  const { user, adapters } = await renderProfile(BABY, buildBooking('2027-01-14'));

  await chooseMenuEntry(user, /^Add to phone calendar/);

  const [{ fileName, mimeType, text }] = adapters.sharing.sharedFiles;
  expect([fileName, mimeType]).toEqual(['Dosekin - Mia.ics', 'text/calendar']);
  expect(text).toContain('DTSTART:20270114T103000');
  expect(text).toMatch(/SUMMARY:Mia: .*MMR/);
});
