import { bundledDataset } from '@/dataset/bundled_dataset';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { Formatter } from '@/i18n/formatter';
import { listStatusBadges } from '@/presentation/home/status_badges';
import { buildDose, buildProfile, buildProfileRecords } from '@test/builders/record_builders';

const TODAY = '2027-01-11';
const { t } = new Formatter('en', 'GB');

function listLabels(profileFields, doses = []) {
  const records = buildProfileRecords({ profile: buildProfile(profileFields), doses });
  const schedule = computeSchedule(records, bundledDataset, TODAY);
  return listStatusBadges(t, schedule).map(({ label }) => label);
}

it('shows a newborn with nothing due as up to date, without a count of zero', () => {
  expect(listLabels({ country: 'GB', birthDate: TODAY })).toEqual(['Up to date']);
});

it("counts an adult's old gaps as no record, not as overdue", () => {
  expect(listLabels({ country: 'GB', birthDate: '1992-10-01' })).toEqual([
    expect.stringMatching(/^\d+ .*no record$/i),
  ]);
});

it('does not show a profile as up to date while a due dose needs medical advice', () => {
  const profileFields = { country: 'IN', birthDate: TODAY, hasWeakenedImmunity: true };
  const dose = buildDose({ vaccineId: 'generic_hepb', dateGiven: TODAY });

  expect(listLabels(profileFields, [dose])).toEqual(['Ask your doctor', '1 complete']);
});
