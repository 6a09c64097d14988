import { addDays } from '@/domain/dates/calendar_date';
import { buildAppointment } from '@test/builders/record_builders';

import { addMember, createFamily } from '../support/api';
import { expect, test } from '../support/fixtures';
import { BABY, buildSampleRecords, TODAY } from '../support/sample_family';

const GRANTED = { notificationPermission: 'granted' };

function buildBookedRecords(date) {
  const appointment = buildAppointment({
    profileId: BABY.id,
    diseaseIds: ['diphtheria', 'tetanus', 'pertussis', 'pneumococcal'],
    date,
    clinic: 'Riverside Surgery',
  });
  return { ...buildSampleRecords(), appointment: [appointment] };
}

async function openFirstDose(app, vaccineId) {
  const name = app.t(`vaccines.${vaccineId}.name`);
  await app.page.getByRole('button', { name }).first().click();
}

function readReminders({ page }) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('preview.reminders') ?? '[]'));
}

test('permission request and calendar', async ({ app, captureScreen }) => {
  await app.openFamily(buildBookedRecords(addDays(TODAY, 4)));
  await app.getControl(app.t('reminders.permission.allow')).waitFor();
  await captureScreen('reminders_permission');
  await app.press(app.t('reminders.permission.allow'));
  await expect.poll(() => readReminders(app)).not.toEqual([]);
  await captureScreen('reminders_week');
  await app.press(app.t('time.today'));
  await captureScreen('reminders_empty_day');
  await app.press(app.t('reminders.calendar.showMonth'));
  const bookedDay = app.page.getByRole('button', {
    name: new RegExp(`, ${app.t('reminders.appointment.title')}$`),
  });
  if (addDays(TODAY, 4).slice(0, 7) !== TODAY.slice(0, 7)) {
    await app.press(app.t('reminders.calendar.nextMonth'));
  }
  await captureScreen('reminders_month');
  await bookedDay.first().click();
  await captureScreen('reminders_booked_day');
});

test('booking an appointment', async ({ app, captureScreen }) => {
  await app.openFamily(buildSampleRecords(), GRANTED);
  await openFirstDose(app, 'generic_rotavirus_1');
  await captureScreen('reminders_row_actions');
  await app.press(app.t('reminders.appointment.book'));
  await app.press(app.t('reminders.appointment.save'));
  await captureScreen('reminders_book_errors');
  await app.pickDate(app.t('reminders.appointment.date'), addDays(TODAY, 4));
  await app.pickDate(app.t('reminders.appointment.time'), '10:30');
  await app.fill(app.t('dose.form.clinic'), 'Riverside Surgery');
  await captureScreen('reminders_book');
  await app.press(app.t('reminders.appointment.save'));
  await app.page.getByText(app.t('reminders.appointment.saved')).waitFor({ state: 'detached' });
  await captureScreen('reminders_booked_rows');
});

test('denied permission and the question after an appointment', async ({ app, captureScreen }) => {
  await app.openFamily(buildBookedRecords(addDays(TODAY, -1)), {
    notificationPermission: 'denied',
  });
  await app.getControl(app.t('reminders.question.given')).waitFor();
  await captureScreen('reminders_question_denied');
  await app.press(app.t('reminders.question.rebook'));
  await captureScreen('reminders_edit_appointment');
  await app.press(app.t('common.close'));
  await app.press(app.t('reminders.question.given'));
  await captureScreen('reminders_visit');
});

test('a viewer taps a reminder and mutes the profile', async ({ app, captureScreen }) => {
  const family = await createFamily(buildBookedRecords(addDays(TODAY, 4)));
  await app.openAs(await addMember(family, 'viewer'), GRANTED);
  await app.page.getByText(app.t('home.nextDoses')).waitFor();
  await expect.poll(() => readReminders(app)).not.toEqual([]);
  const { item } = (await readReminders(app)).find(({ item }) => item.data.profileId === BABY.id);
  await app.page.evaluate(
    (key) => dispatchEvent(new CustomEvent('preview:reminderTap', { detail: key })),
    item.key,
  );
  await app.press(app.t('common.more'));
  await captureScreen('reminders_viewer_menu');
  await app.press(app.t('reminders.mute.action'));
  await captureScreen('reminders_muted');
});
