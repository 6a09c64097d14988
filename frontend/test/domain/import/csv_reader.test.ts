import {
  getRefusalCode,
  importContent,
  listImportedDoses,
  reviewContent,
} from '@test/builders/import_builders';

const EXPECTED_DOSES = [
  ['generic_bcg', '2019-03-16'],
  ['generic_mmr', '2020-04-02'],
];

describe('CSV import', () => {
  it.each([
    ['commas', 'Vaccine,Date\nBCG,2019-03-16\nMMR,2020-04-02\n'],
    ['semicolons and German headers', 'Impfstoff;Impfdatum\nBCG;16.03.2019\nMMR;02.04.2020'],
    ['tabs', 'Vaccine\tDate\nBCG\tMarch 16, 2019\nMMR\tApril 2, 2020'],
    ['vertical bars', 'Vaccine|Date\nBCG|2019-03-16\nMMR|2020-04-02'],
    ['a byte-order mark and CRLF', '\uFEFF"Vaccine",Date\r\nBCG,2019-03-16\r\nMMR,2020-04-02\r\n'],
    ['other header spellings', ' DATE_GIVEN ,vaccineName\n2019-03-16, bcg\n2020-04-02,m.m.r.'],
    [
      'a title',
      'Vaccines, Mia;;\nPrinted;2026-01-05;\n\nVaccine;Date;Lot\nBCG;16/3/19;\nMMR;2/4/20;',
    ],
    ['empty rows', 'Vaccine,Date\n\nBCG,2019-03-16\n,\nMMR,2020-04-02\n,\n'],
    ['a repeated header', 'Vaccine,Date\nBCG,2019-03-16\nVaccine,Date\nMMR,2020-04-02'],
    ['a total', 'Vaccine,Date,Dose\nBCG,2019-03-16,1\nMMR,2020-04-02,1\nTotal,,2'],
    ['serial dates in one column per dose', 'Vaccine,Dose 1,Dose 2\nBCG,43540,\nMMR,,43923'],
    ['dose numbers after the names', 'Vaccine,Date\nBCG-1,2019-03-16\nMMR (1st dose),2020-04-02'],
    [
      'numbered vaccine columns',
      'Vaccine 1,Date 1,Vaccine 2,Date 2\nBCG,2019-03-16,MMR,2020-04-02',
    ],
    ['no header', 'BCG,2019-03-16\nMMR,2020-04-02'],
    ['headers in an unknown language', 'Rokote,Päivä\nBCG,2019-03-16\nMMR,2020-04-02'],
    ['month-first dates', 'Vaccine,Date\nBCG,3/16/2019\nMMR,4/2/2020'],
    ['serial dates', 'Vaccine,Date\nBCG,43540\nMMR,43923'],
    ['CVX codes', 'CVX,Date\n19,2019-03-16\n3,2020-04-02'],
    [
      'scheduled dates',
      'Vaccine,Scheduled date,Date given\nBCG,2019-03-14,2019-03-16\nMMR,2020-03-14,2020-04-02',
    ],
    [
      'other date columns',
      'Name,Expiry date,Date,Next due\nBCG,2021-01-01,2019-03-16,\nMMR,,2020-04-02,2024-01-01',
    ],
  ])('reads a file with %s', (_, text) => {
    expect(listImportedDoses(text)).toEqual(EXPECTED_DOSES);
  });

  it('reads a sheet with one column per dose', () => {
    const text = 'Vaccine,Dose 1,Dose 2,Booster\nMMR,2020-04-02,2023-05-20,-';

    expect(listImportedDoses(text)).toEqual([
      ['generic_mmr', '2020-04-02'],
      ['generic_mmr', '2023-05-20'],
    ]);
  });

  it.each([
    ['an accented booster header', 'Vacina,1ª dose,Reforço'],
    ['ages as headers', 'Vaccine,At birth,6 weeks'],
    ['"Birth" as the first age', 'Vaccine,Birth,6 weeks'],
  ])('reads a column per dose with %s', (_, header) => {
    expect(listImportedDoses(`${header}\nOPV,2019-03-16,2019-04-28`)).toEqual([
      ['generic_opv', '2019-03-16'],
      ['generic_opv', '2019-04-28'],
    ]);
  });

  it('reads "Birth" as the birth date in a sheet without ages', () => {
    expect(importContent('Birth,Vaccine,Dose 1\n2019-03-14,BCG,2019-03-16')).toMatchObject([
      { birthDates: ['2019-03-14'], rows: { length: 1 } },
    ]);
  });

  it('gives each dose of a row the lot with its number', () => {
    const text = 'Vaccine,Date 1,Lot 1,Date 2,Lot 2\nMMR,2020-04-02,A1,2023-05-20,B2';

    expect(reviewContent(text).map(({ row }) => row.lot)).toEqual(['A1', 'B2']);
  });

  it('keeps the dose number, lot, clinic and notes', () => {
    const text =
      'Vaccine,Date,Dose,Vaccine lot,Given by,Comments\nMMR,2020-04-02,2nd,007,"Lee, Dr",Left arm';

    expect(reviewContent(text)[0]?.row).toMatchObject({
      doseNumber: 2,
      lot: '007',
      clinic: 'Lee, Dr',
      notes: 'Left arm',
    });
  });

  it('does not take a volume for a dose number', () => {
    expect(reviewContent('Vaccine,Date,Dose\nMMR,2020-04-02,1 mL')[0]?.row.doseNumber).toBeNull();
  });

  it('prefers the brand to the type of vaccine', () => {
    expect(listImportedDoses('Vaccine,Brand,Date\nMMR,Priorix,2020-04-02')).toEqual(
      listImportedDoses('Vaccine,Date\nPriorix,2020-04-02'),
    );
  });

  it('asks about a misspelt vaccine', () => {
    expect(reviewContent('Vaccine,Date\nPriorx,2020-04-02')).toMatchObject([
      { status: 'incomplete', row: { vaccineText: 'Priorx', vaccineId: null } },
    ]);
  });

  it('asks about a date that can be read in two ways', () => {
    expect(reviewContent('Vaccine,Date\nMMR,01/02/2024', { dateOrder: 'dmy' })).toMatchObject([
      { status: 'incomplete', dateProblem: 'ambiguous_date' },
    ]);
  });

  it('asks about a row without a date', () => {
    expect(reviewContent('Vaccine,Date\nMMR,')).toMatchObject([{ dateProblem: 'missing_date' }]);
  });

  it("matches a dog's rabies row to the veterinary vaccine", () => {
    const recipient = { kind: 'pet', species: 'dog' } as const;

    expect(listImportedDoses('Vaccine,Date\nRabies,2024-05-20', { recipient })).toEqual([
      ['generic_pet_rabies', '2024-05-20'],
    ]);
  });

  it.each([
    ['Status', 'Completed', 'Refused'],
    ['Status', 'Given', 'Overdue'],
    ['Status', 'erledigt', 'geplant'],
    ['Statut', 'Fait', 'À faire'],
    ['Статус', 'Сделано', 'Медотвод'],
    ['Done', 'Y', 'N'],
  ])('under "%s" keeps "%s" and leaves out "%s"', (header, givenStatus, notGivenStatus) => {
    const text = `Vaccine,Date,${header}\nBCG,2019-03-16,${givenStatus}\nMMR,2020-04-02,${notGivenStatus}`;

    expect(importContent(text)).toMatchObject([
      { rows: [{ vaccineText: 'BCG' }], notGivenCount: 1 },
    ]);
  });

  it.each(['Completed', 'Valid', 'geimpft', '✓', '+', ''])('accepts the status "%s"', (status) => {
    expect(reviewContent(`Vaccine,Date,Status\nBCG,2019-03-16,${status}`)).toMatchObject([
      { status: 'ready' },
    ]);
  });

  it.each(['Contraindicated', '?'])('asks about the unknown status "%s"', (status) => {
    expect(reviewContent(`Vaccine,Date,Status\nBCG,2019-03-16,${status}`)).toMatchObject([
      { status: 'incomplete', row: { unknownStatus: status } },
    ]);
  });

  it.each(['Date of birth: 2019-03-14', 'Born,2019-03-14'])('reads the title row "%s"', (title) => {
    const [patient] = importContent(`${title}\nVaccine,Date\nBCG,2019-03-16`);

    expect(patient?.birthDates).toEqual(['2019-03-14']);
  });

  it('separates people whose name is written once', () => {
    const text =
      'Name,DOB,Vaccine,Date\nMia,2019-03-14,BCG,2019-03-16\n,,MMR,2020-04-02\nSam,,BCG,2022-01-20';

    expect(importContent(text)).toMatchObject([
      { name: 'Mia', birthDates: ['2019-03-14'], rows: { length: 2 } },
      { name: 'Sam', birthDates: [], rows: { length: 1 } },
    ]);
  });

  it.each([
    ['missing_columns', 'Vaccine,Lot\nMMR,A1'],
    ['missing_columns', 'Date,Amount\n2020-04-02,12.50'],
    ['missing_columns', 'Vaccine,Recommended date\nMMR,2020-04-02'],
    ['several_date_columns', 'Vaccine,Date,Visit date\nMMR,2020-04-02,2020-04-20'],
    ['unclosed_quote', 'Vaccine,Date\n"MMR,2020-04-02\nBCG,2019-03-16'],
    ['cut_off_row', 'Vaccine,Date\nBCG,16.03.2019\nMMR,02.04.2020\nMMR,20.05.20'],
    ['cut_off_row', 'Vaccine,Date,Lot\nBCG,2019-03-16,A1\nMMR,2020-04-02,\nMM'],
    ['no_vaccinations', 'Vaccine,Date\n'],
  ])('refuses with %s', (expectedCode, text) => {
    expect(getRefusalCode(() => importContent(text))).toBe(expectedCode);
  });

  it('refuses more rows than a profile can hold', () => {
    const text = `Vaccine,Date\n${'MMR,2020-04-02\n'.repeat(2001)}`;

    expect(getRefusalCode(() => importContent(text))).toBe('too_many_rows');
  });
});
