import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/presentation/navigation/navigation_ref';
import {
  buildDose,
  buildId,
  buildPetProfile,
  buildProfile,
  buildReaction,
} from '@test/builders/record_builders';
import { getFirstProfile } from '@test/support/device_state';
import { openPage, renderMemberApp } from '@test/support/render_app';
import { pressButton, pressChoice } from '@test/support/user_actions';

import { chooseMenuEntry, renderProfile, TODAY } from './profile_actions';

const NEWBORN = buildProfile({ birthDate: TODAY });
const ADULT = buildProfile({ country: 'GB', birthDate: '1992-10-01' });
const BCG_ROW = /^BCG, /;
const MMR_ROW = /^MMR, Dose 1 /;

describe('the schedule', () => {
  it("opens Log dose for a row from the row's check", async () => {
    const { user } = await renderProfile(NEWBORN);

    await pressButton(user, 'Log BCG');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'LogDose',
      params: { profileId: NEWBORN.id, rowKey: expect.stringContaining('tuberculosis') },
    });
  });

  it('shows later visits after Show all', async () => {
    const { user } = await renderProfile(NEWBORN);
    const secondDose = { name: /^5-in-1, Dose 2 / };
    expect(screen.queryByRole('button', secondDose)).toBeNull();

    await pressButton(user, 'Show all');

    expect(await screen.findByRole('button', secondDose)).toBeOnTheScreen();
  });

  it("words an adult's old gaps as no record, not as lateness", async () => {
    await renderProfile(ADULT);

    expect(screen.getByRole('heading', { name: 'No record' })).toBeOnTheScreen();
    expect(screen.queryByText(/ late$/)).toBeNull();
  });

  it('shows the date of the first visit where there is no birth dose', async () => {
    await renderProfile({ ...NEWBORN, country: 'GB' });

    expect(screen.getByText('First vaccination visit')).toBeOnTheScreen();
    expect(screen.getByText(/^Monday,? 8 March,? 2027$/)).toBeOnTheScreen();
  });

  it('says when a country has no national schedule', async () => {
    await renderProfile({ ...NEWBORN, country: 'LI' });

    expect(screen.getByText(/^Liechtenstein: no national schedule/)).toBeOnTheScreen();
  });

  it('lists vaccines that may apply apart from the due ones', async () => {
    await renderProfile(ADULT);

    expect(screen.getByRole('heading', { name: 'May apply' })).toBeOnTheScreen();
  });

  it('presumes immunity once the country of birth is answered', async () => {
    const { user } = await renderProfile(buildProfile({ country: 'US', birthDate: '1975-03-01' }));

    await pressButton(user, 'United States');
    await pressChoice(user, 'tab', 'By disease');

    expect(await screen.findByRole('button', { name: /^Chickenpox, Presumed/ })).toBeOnTheScreen();
  });

  it('explains that another species has no standard schedule', async () => {
    await renderProfile(buildPetProfile({ species: 'other' }));

    expect(screen.getByText(/no standard schedule for this animal/)).toBeOnTheScreen();
  });

  it('says so when the profile is deleted while it is open', async () => {
    const { services } = await renderProfile(NEWBORN);

    await act(() => services.records.delete('profile', NEWBORN.id));

    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });

  it("closes its open sheet when a reminder opens another profile's page", async () => {
    const sibling = { ...NEWBORN, id: buildId(), name: 'Leo' };
    const { user } = await renderProfile(ADULT, { profile: [ADULT, sibling] });
    await chooseMenuEntry(user, 'Add a pregnancy');

    await openPage('Profile', { profileId: sibling.id });

    expect(screen.queryByText("Baby's due date")).toBeNull();
  });
});

describe('a viewer', () => {
  async function renderProfileForViewer() {
    const profile = { ...ADULT, isHistoryReviewed: false };
    const { user } = await renderMemberApp('viewer', { profile: [profile] });
    await openPage('Profile', { profileId: profile.id });
    await screen.findByRole('button', { name: MMR_ROW });
    return user;
  }

  it('sees no edit control on the page', async () => {
    await renderProfileForViewer();

    const name = /^(Log |Import paper|Add past vaccines)|Change country/;
    expect(screen.queryAllByRole('button', { name })).toEqual([]);
  });

  it("sees no edit control in a row's detail", async () => {
    const user = await renderProfileForViewer();

    await pressButton(user, MMR_ROW);

    expect(screen.queryAllByRole('button', { name: /^(Log |Skip)/ })).toEqual([]);
  });
});

describe("a row's detail", () => {
  it('opens from the rowKey parameter', async () => {
    const { services } = await renderProfile(NEWBORN);
    const [{ schedule }] = services.schedules.getFamilySchedules(services.replicas.getActiveView());
    const { key } = schedule.rows.find(({ vaccineId }) => vaccineId === 'generic_bcg');

    await openPage('Profile', { profileId: NEWBORN.id, rowKey: key });

    expect(screen.getByText('Given at birth.')).toBeOnTheScreen();
  });

  it('gives the reason, the earliest date and the last allowed date', async () => {
    const { user } = await renderProfile(NEWBORN);

    await pressButton(user, /^Rotavirus, Dose 1 /);

    for (const text of ['Recommended age: 6 weeks.', 'Earliest date', 'Last allowed date']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('names who requires a dose', async () => {
    const { user } = await renderProfile(buildProfile({ country: 'DE', birthDate: '2026-02-01' }));

    await pressButton(user, MMR_ROW);

    expect(screen.getByText(/^(Required .*|Reported as required): .*Measles/)).toBeOnTheScreen();
  });

  it('says why a dose is repeated', async () => {
    const profile = buildProfile({ country: 'GB', birthDate: '2026-11-01' });
    const doses = ['2026-12-27', '2027-01-01'].map((dateGiven) =>
      buildDose({ vaccineId: 'generic_rotavirus_1', diseaseIds: ['rotavirus'], dateGiven }),
    );
    const { user } = await renderProfile(profile, { dose: doses });

    await pressButton(user, /^Rotavirus.*Repeat dose/);

    expect(
      screen.getByText(/5 days after the earlier dose. The minimum is 28 days/),
    ).toBeOnTheScreen();
  });

  it('links to the dose that caused a severe reaction', async () => {
    const dose = buildDose({ vaccineId: 'generic_hepb', dateGiven: '2026-11-30' });
    const { user } = await renderProfile(buildProfile({ birthDate: '2026-11-30' }), {
      dose: [dose],
      reaction: [buildReaction({ doseId: dose.id, severity: 'severe' })],
    });

    await pressButton(user, /Severe reaction before/);
    await pressButton(user, 'View dose');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'DoseDetail',
      params: { doseId: dose.id },
    });
  });

  it('holds back a live vaccine for a weakened immune system', async () => {
    const { user } = await renderProfile({ ...NEWBORN, hasWeakenedImmunity: true });

    await pressButton(user, /^BCG, .*Ask your doctor/);

    expect(screen.getByText(/may not be safe with a weakened immune system/)).toBeOnTheScreen();
  });
});

describe('skipping a dose', () => {
  async function openSkipPage(user, rowName) {
    await pressButton(user, rowName);
    await pressButton(user, 'Skip');
  }

  it('needs a reason', async () => {
    const { user } = await renderProfile(NEWBORN);
    await openSkipPage(user, BCG_ROW);

    await pressButton(user, 'Save');

    expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
  });

  it('lists the dose as skipped with its reason and note', async () => {
    const { user } = await renderProfile(NEWBORN);
    await openSkipPage(user, BCG_ROW);

    await pressChoice(user, 'radio', 'Medical advice');
    await user.paste(screen.getByLabelText('Notes (optional)'), 'Wait for the test result');
    await pressButton(user, 'Save');
    await pressButton(user, /^BCG, .*Skipped, Medical advice/);

    expect(screen.getByText('Wait for the test result')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const { user } = await renderProfile(NEWBORN);
    await openSkipPage(user, BCG_ROW);
    await pressChoice(user, 'radio', 'Declined');
    await pressButton(user, 'Save');

    await pressButton(user, /^BCG, .*Skipped/);
    await pressButton(user, 'Undo');

    expect(await screen.findByRole('button', { name: /^BCG, .*Due now/ })).toBeOnTheScreen();
  });

  it('does not offer "Had the disease" where infection gives no lasting immunity', async () => {
    const { user } = await renderProfile(NEWBORN);

    await openSkipPage(user, BCG_ROW);

    expect(screen.queryByRole('radio', { name: /^Had the disease/ })).toBeNull();
  });

  it('applies "Had the disease" to the chosen disease of a combination', async () => {
    const { user, services } = await renderProfile(ADULT);
    await openSkipPage(user, MMR_ROW);

    await pressChoice(user, 'radio', /^Had the disease/);
    await pressChoice(user, 'checkbox', 'Mumps');
    await pressButton(user, 'Save');

    await screen.findByRole('button', { name: /^Mumps, .*Had the disease/ });
    expect(getFirstProfile({ services }).skips).toMatchObject([{ diseaseId: 'mumps' }]);
  });
});

describe('By disease', () => {
  const dose = buildDose({ vaccineId: 'generic_bcg', diseaseIds: ['tuberculosis'] });

  it("opens a disease's history", async () => {
    const { user } = await renderProfile(buildProfile(), { dose: [dose] });

    await pressChoice(user, 'tab', 'By disease');
    await pressButton(user, /^Tuberculosis.*, Complete, 1 dose given/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'History',
      params: { diseaseId: 'tuberculosis' },
    });
  });

  it('offers to share the vaccination card', async () => {
    const { user } = await renderProfile(buildProfile(), { dose: [dose] });

    await pressChoice(user, 'tab', 'By disease');
    await pressButton(user, 'Share vaccination card');

    expect(screen.getByRole('button', { name: /^Share as PDF/ })).toBeOnTheScreen();
  });
});
