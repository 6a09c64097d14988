import { createParseReport } from '../../lib/parse_report';

const FAMILY_CSV = 'Name,Vaccine,Date\nMia,BCG,2019-03-16\nSam,MMR,2022-01-20';

function parseText(text: string, patientName: string | null = null) {
  return createParseReport(Buffer.from(text), { today: '2027-01-10', species: null, patientName });
}

describe('createParseReport', () => {
  it('separates doses from the rows that the app would ask about', () => {
    expect(parseText('Vaccine,Date\nBCG,2019-03-16\nPriorx,01/02/2024')).toEqual({
      doses: [{ vaccineId: 'generic_bcg', diseaseIds: ['tuberculosis'], dateGiven: '2019-03-16' }],
      unresolved: [
        { vaccine: 'Priorx', date: '01/02/2024', reasons: ['unknown_vaccine', 'ambiguous_date'] },
      ],
    });
  });

  it('does not mix the doses of several patients', () => {
    expect(parseText(FAMILY_CSV)).toMatchObject({
      doses: [],
      unresolved: [{ patient: 'Mia' }, { patient: 'Sam' }],
    });
  });

  it('selects a patient by name', () => {
    expect(parseText(FAMILY_CSV, 'Sam').doses).toMatchObject([{ vaccineId: 'generic_mmr' }]);
  });
});
