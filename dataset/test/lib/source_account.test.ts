import { summarizeAccount } from '../../lib/source_account';

it('counts the rows of each outcome', () => {
  const outcomes = [
    { status: 'used' },
    { status: 'excluded', reason: 'serum' },
    { status: 'used' },
  ];

  expect(summarizeAccount({ sourceFile: 'a.csv', rowCount: 3, outcomes })).toEqual({
    used: 2,
    'excluded: serum': 1,
  });
});

it('fails if a row has no outcome', () => {
  const account = { sourceFile: 'a.csv', rowCount: 2, outcomes: [{ status: 'used' }] };

  expect(() => summarizeAccount(account)).toThrow('a.csv has 2 rows but 1 outcomes');
});
