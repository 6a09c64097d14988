import fc from 'fast-check';

import { bundledDataset } from '@/dataset/bundled_dataset';
import { addDays } from '@/domain/dates/calendar_date';
import { toLocalDate, toLocalInstant } from '@/domain/dates/local_time';
import { SKIP_REASONS } from '@/domain/records/record_schemas';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { diffCountryChange } from '@/domain/schedule/country_change';
import { getItemStatus, isOpenStatus } from '@/domain/schedule/item_status';
import {
  buildScheduleRecords,
  buildTargetSkip,
  buildVaccineDose,
} from '@test/builders/schedule_builders';

const TODAY = '2027-01-10';
const OPTIONS = { seed: 20270110, numRuns: 60 };

const countries = fc.constantFrom('US', 'IN', 'DE', 'GB', 'BR', 'UA', 'JP', 'NG', 'AU', 'AQ');
const vaccineIds = fc.constantFrom(
  'generic_dtap_hib_hepb_ipv',
  'generic_hepb',
  'generic_opv',
  'generic_pcv13',
  'generic_mmr',
  'generic_varicella',
  'generic_td',
  'generic_influenza',
);
const skipTargets = fc.record({
  diseaseId: fc.constantFrom('tetanus', 'hepatitis_b', 'measles', 'polio'),
  doseNumber: fc.nat(4),
  occurrence: fc.constant(null),
});
const skipLists = fc
  .uniqueArray(fc.tuple(skipTargets, fc.constantFrom(...SKIP_REASONS)), {
    maxLength: 6,
    selector: ([target]) => JSON.stringify(target),
  })
  .map((entries) => entries.map(([target, reason]) => buildTargetSkip(target, reason, TODAY)));

const profileRecords = fc.oneof(fc.nat(900), fc.nat(30_000)).chain((ageInDays) => {
  const birthDate = addDays(TODAY, -ageInDays);
  const doses = fc
    .tuple(vaccineIds, fc.nat(ageInDays), fc.integer({ min: 1, max: 3 }))
    .map(([vaccineId, dayCount, doseNumber]) =>
      buildVaccineDose(vaccineId, addDays(birthDate, dayCount), { doseNumber }),
    );
  return fc
    .record({
      profile: fc.record({
        birthDate: fc.constant(birthDate),
        country: countries,
        sex: fc.constantFrom('f', 'm', 'unknown'),
      }),
      doses: fc.array(doses, { maxLength: 14 }),
      skips: skipLists,
    })
    .map(buildScheduleRecords);
});

const computeBundledSchedule = (records, today = TODAY) =>
  computeSchedule(records, bundledDataset, today);

it('gives the same schedule in any order of entry', () => {
  const shuffle = (list) => fc.shuffledSubarray([...list], { minLength: list.length });
  const shuffledPairs = profileRecords.chain((records) =>
    fc.tuple(
      fc.constant(records),
      fc.record({ doses: shuffle(records.doses), skips: shuffle(records.skips) }),
    ),
  );

  fc.assert(
    fc.property(shuffledPairs, ([records, shuffled]) => {
      expect(computeBundledSchedule({ ...records, ...shuffled })).toEqual(
        computeBundledSchedule(records),
      );
    }),
    OPTIONS,
  );
});

it('gives the same schedule at any hour of a day in any time zone', () => {
  const timeZones = fc.constantFrom(
    'Pacific/Kiritimati',
    'Asia/Kathmandu',
    'Europe/Berlin',
    'Pacific/Pago_Pago',
  );

  fc.assert(
    fc.property(profileRecords, timeZones, fc.nat(23), (records, timeZone, hour) => {
      const today = toLocalDate(toLocalInstant(TODAY, hour, 8, timeZone), timeZone);

      expect(computeBundledSchedule(records, today)).toEqual(computeBundledSchedule(records));
    }),
    OPTIONS,
  );
});

it('restores the schedule after a country change and back', () => {
  fc.assert(
    fc.property(profileRecords, countries, (records, country) => {
      const expected = computeBundledSchedule(records);
      diffCountryChange(records, bundledDataset, TODAY, country);
      const movedRecords = { ...records, profile: { ...records.profile, country } };

      const { schedule } = diffCountryChange(
        movedRecords,
        bundledDataset,
        TODAY,
        records.profile.country,
      );

      expect(schedule).toEqual(expected);
    }),
    OPTIONS,
  );
});

it('evaluates every logged dose', () => {
  fc.assert(
    fc.property(profileRecords, (records) => {
      expect(computeBundledSchedule(records).doseEvaluations.size).toBe(records.doses.length);
    }),
    OPTIONS,
  );
});

it('gives every row its own key', () => {
  fc.assert(
    fc.property(profileRecords, (records) => {
      const keys = computeBundledSchedule(records).rows.map(({ key }) => key);

      expect(keys).toEqual([...new Set(keys)]);
    }),
    OPTIONS,
  );
});

it('never makes a dose due before its earliest date or after its last', () => {
  fc.assert(
    fc.property(profileRecords, (records) => {
      const outOfRangeItems = computeBundledSchedule(records).items.filter(
        ({ status, dueDate, earliestDate, lastAllowedDate }) =>
          isOpenStatus(status) &&
          (dueDate < earliestDate || dueDate > (lastAllowedDate ?? dueDate)),
      );

      expect(outOfRangeItems).toEqual([]);
    }),
    OPTIONS,
  );
});

it('keeps every projected dose upcoming', () => {
  fc.assert(
    fc.property(profileRecords, (records) => {
      const items = computeBundledSchedule(records).items.filter(({ isProjected }) => isProjected);

      expect(items.filter(({ status }) => status !== 'upcoming')).toEqual([]);
    }),
    OPTIONS,
  );
});

it('derives the status of every open item from its dueDate and windowEnd', () => {
  fc.assert(
    fc.property(profileRecords, (records) => {
      const items = computeBundledSchedule(records).items.filter(({ status }) =>
        isOpenStatus(status),
      );

      expect(items.map(({ status }) => status)).toEqual(
        items.map((item) => getItemStatus(item, TODAY)),
      );
    }),
    OPTIONS,
  );
});
