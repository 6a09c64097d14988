import { bundledDataset } from '@/dataset/bundled_dataset';
import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { listOptIns } from '@/domain/schedule/opt_ins';
import english from '@/i18n/locales/en.json';
import { buildPetProfile, buildProfileRecords } from '@test/builders/record_builders';
import { buildVaccineDose } from '@test/builders/schedule_builders';

const TODAY = '2027-01-10';
const NINE_WEEKS_AGO = '2026-11-08';
const ADULT_BIRTH_DATE = '2022-06-01';
const catalogue = bundledDataset.getCatalogue();

function computePetSchedule({ doses = [], today = TODAY, ...profileFields }) {
  const profile = buildPetProfile({ country: 'US', birthDate: ADULT_BIRTH_DATE, ...profileFields });
  return computeSchedule(buildProfileRecords({ profile, doses }), bundledDataset, today);
}

function listOpenItems(pet, diseaseId) {
  return computePetSchedule(pet).items.filter(
    (item) => item.diseaseId === diseaseId && item.status !== 'completed',
  );
}

function listDueDates(pet, diseaseId) {
  return listOpenItems(pet, diseaseId).map(({ dueDate }) => dueDate);
}

function listVaccineIds(pet) {
  return [...new Set(computePetSchedule(pet).rows.map(({ vaccineId }) => vaccineId))].sort();
}

describe('an adopted adult dog', () => {
  it('needs the core, leptospirosis and rabies vaccines', () => {
    expect(listVaccineIds({ isBirthDateEstimated: true })).toEqual([
      'generic_dog_dhp',
      'generic_pet_leptospirosis',
      'generic_pet_rabies',
    ]);
  });

  it('starts with a catch-up dose', () => {
    expect(listOpenItems({}, 'canine_parvovirus')[0].category).toBe('catch_up');
  });

  it('needs no puppy series after one core dose', () => {
    const doses = [buildVaccineDose('generic_dog_dhp', TODAY)];

    expect(listDueDates({ doses }, 'canine_parvovirus')).toEqual(['2030-01-10']);
  });

  it('gets a second leptospirosis dose after 4 weeks, then a yearly booster', () => {
    const doses = [buildVaccineDose('generic_pet_leptospirosis', TODAY)];

    expect(listDueDates({ doses }, 'leptospirosis')).toEqual(['2027-02-07', '2028-02-07']);
  });

  it('loses the June booster when it is given in May', () => {
    const doses = ['2025-06-15', '2026-05-10'].map((date) =>
      buildVaccineDose('generic_pet_rabies', date),
    );

    expect(listDueDates({ doses, today: '2026-06-20' }, 'rabies')).toEqual(['2027-05-10']);
  });
});

describe('a puppy', () => {
  const puppy = { birthDate: '2026-12-01' };

  it('gets core doses at 8, 12, 16 and 26 weeks', () => {
    expect(listDueDates(puppy, 'canine_distemper').slice(0, 4)).toEqual([
      '2027-01-26',
      '2027-02-23',
      '2027-03-23',
      '2027-06-01',
    ]);
  });

  it('repeats the core dose until one is given at 16 weeks', () => {
    const datesAt6To15Weeks = ['2027-01-12', '2027-02-02', '2027-02-23', '2027-03-16'];
    const doses = datesAt6To15Weeks.map((date) => buildVaccineDose('generic_dog_dhppi', date));

    const [nextItem] = listOpenItems({ ...puppy, doses, today: '2027-03-20' }, 'canine_distemper');

    expect(nextItem).toMatchObject({ dueDate: '2027-04-13', isBooster: false });
  });

  it('counts a booster at 14 months after doses at 8 and 10 weeks as the 26-week dose too', () => {
    const dates = ['2027-01-26', '2027-02-09', '2028-02-09'];
    const doses = dates.map((date) => buildVaccineDose('generic_dog_dhp', date));

    const dueDates = listDueDates({ ...puppy, doses, today: '2028-03-01' }, 'canine_distemper');

    expect(dueDates[0]).toBe('2030-02-09');
  });
});

describe('a pet whose core series starts after 16 weeks', () => {
  const birthDate = '2026-09-01';

  it.each([
    ['dog', 'canine_parvovirus', 'generic_dog_dhp', ['2026-12-29']],
    ['cat', 'feline_panleukopenia', 'generic_cat_fvrcp', ['2026-12-22', '2027-01-09']],
  ])('gets the 26-week dose as a %s', (species, diseaseId, vaccineId, dates) => {
    const doses = dates.map((date) => buildVaccineDose(vaccineId, date));

    expect(listDueDates({ species, birthDate, doses }, diseaseId)[0]).toBe('2027-03-02');
  });

  it('needs only the 3-year booster after a first dose at 26 weeks', () => {
    const doses = [buildVaccineDose('generic_dog_dhp', '2027-03-02')];

    expect(listDueDates({ birthDate, doses, today: '2027-03-10' }, 'canine_parvovirus')).toEqual([
      '2030-03-02',
    ]);
  });
});

describe('a 9-week kitten', () => {
  const kitten = { species: 'cat', birthDate: NINE_WEEKS_AGO };

  it('is due the core and leukaemia vaccines', () => {
    const dueRows = computePetSchedule(kitten).rows.filter(({ status }) => status === 'due');

    expect(dueRows.map(({ vaccineId }) => vaccineId).sort()).toEqual([
      'generic_cat_felv',
      'generic_cat_fvrcp',
    ]);
  });

  it('waits until 12 weeks for rabies', () => {
    expect(listOpenItems(kitten, 'rabies')[0]).toMatchObject({
      status: 'upcoming',
      dueDate: '2027-01-31',
    });
  });
});

describe('other species', () => {
  it('gives a ferret distemper and rabies vaccines', () => {
    expect(listVaccineIds({ species: 'ferret' })).toEqual([
      'generic_pet_distemper',
      'generic_pet_rabies',
    ]);
  });

  it('gives a horse in the United States the AAEP core vaccines', () => {
    expect(listVaccineIds({ species: 'horse' })).toEqual([
      'generic_horse_encephalitis',
      'generic_horse_tetanus',
      'generic_horse_west_nile',
      'generic_pet_rabies',
    ]);
  });

  it('gives a horse in the United Kingdom influenza and tetanus vaccines', () => {
    expect(listVaccineIds({ species: 'horse', country: 'GB' })).toEqual([
      'generic_horse_influenza',
      'generic_horse_tetanus',
    ]);
  });

  it('schedules nothing for another animal without records', () => {
    expect(listVaccineIds({ species: 'other' })).toEqual([]);
  });

  it("reminds another animal from its certificate's expiry date", () => {
    const doses = [
      buildVaccineDose('generic_rabbit_myxomatosis', '2026-05-01', { validUntil: '2027-05-01' }),
    ];

    expect(listDueDates({ species: 'other', doses }, 'myxomatosis')).toEqual(['2027-05-01']);
  });
});

describe('rabies', () => {
  const puppy = { birthDate: NINE_WEEKS_AGO };

  it.each([
    ['dog', 'IN', 'recommended'],
    ['dog', 'PL', 'required'],
    ['dog', 'JP', 'required'],
    ['dog', 'UA', 'recommended'],
    ['dog', 'GB', undefined],
    ['cat', 'JP', undefined],
    ['cat', 'PL', 'recommended'],
  ])('for a %s in %s is %s', (species, country, expectedCategory) => {
    expect(listOpenItems({ ...puppy, species, country }, 'rabies')[0]?.category).toBe(
      expectedCategory,
    );
  });

  it('follows a legal interval of three years after the first booster', () => {
    const doses = ['2025-03-01', '2026-03-01'].map((date) =>
      buildVaccineDose('generic_pet_rabies', date),
    );

    expect(listDueDates({ country: 'ZA', doses }, 'rabies')).toEqual(['2029-03-01']);
  });

  it("is next due on the certificate's expiry date", () => {
    const doses = [
      buildVaccineDose('generic_pet_rabies', '2026-05-01', { validUntil: '2029-05-01' }),
    ];

    expect(listDueDates({ doses }, 'rabies')).toEqual(['2029-05-01']);
  });
});

describe('opt-ins', () => {
  it('adds rabies for a dog that travels from a country without it', () => {
    expect(listVaccineIds({ country: 'GB', conditions: ['travels_abroad'] })).toContain(
      'generic_pet_rabies',
    );
  });

  it('offers no rabies opt-in where the vaccine is on by default', () => {
    const optIns = listOptIns(bundledDataset, { kind: 'pet', species: 'dog', country: 'IN' });

    expect(optIns.map(({ condition }) => condition)).not.toContain('travels_abroad');
  });

  it('schedules no leukaemia vaccine for an adult indoor cat', () => {
    expect(listVaccineIds({ species: 'cat' })).not.toContain('generic_cat_felv');
  });

  it("continues a kitten's leukaemia boosters once it goes outdoors", () => {
    const dates = ['2022-08-01', '2022-08-29', '2023-08-29'];
    const doses = dates.map((date) => buildVaccineDose('generic_cat_felv', date));
    const cat = { species: 'cat', conditions: ['outdoors'], doses, today: '2024-01-01' };

    expect(listDueDates(cat, 'feline_leukemia')).toEqual(['2024-08-29']);
  });

  it('makes the cat flu booster yearly for a cat that is boarded', () => {
    const doses = ['2026-05-01', '2026-05-29'].map((date) =>
      buildVaccineDose('generic_cat_fvrcp', date),
    );
    const cat = { species: 'cat', conditions: ['social_contact'], doses };

    expect(listDueDates(cat, 'feline_calicivirus')).toEqual(['2027-05-29']);
  });

  it('has an English text for every condition', () => {
    const conditions = bundledDataset
      .getPetSchedules()
      .series.flatMap(({ condition }) => condition ?? []);

    expect(new Set(conditions)).toEqual(new Set(Object.keys(english.catalogue.optIns)));
  });
});

describe('every pet series', () => {
  it('names a generic vaccine for its species and diseases', () => {
    for (const { vaccineId, species, diseaseIds } of bundledDataset.getPetSchedules().series) {
      expect(findVaccine(catalogue, vaccineId)).toMatchObject({
        species: expect.arrayContaining(species),
        diseaseIds: expect.arrayContaining(diseaseIds),
      });
    }
  });
});

describe("a dog's leptospirosis series", () => {
  const doses = ['2024-06-01', '2024-06-29'].map((date) =>
    buildVaccineDose('generic_pet_leptospirosis', date),
  );

  it('needs one booster 17 months after the last dose', () => {
    expect(listOpenItems({ doses, today: '2025-11-29' }, 'leptospirosis')).toHaveLength(1);
  });

  it('starts again with two doses 18 months after the last dose', () => {
    const dueDates = listDueDates({ doses, today: '2025-12-29' }, 'leptospirosis');

    expect(dueDates.slice(1)).toEqual(['2026-01-26', '2027-01-26']);
  });
});
