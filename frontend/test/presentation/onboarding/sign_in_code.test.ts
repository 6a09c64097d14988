import { extractCode } from '@/presentation/onboarding/sign_in_code';

it.each([
  ['a spaced code', ' 1234 5678\n'],
  ['a pasted sentence with other numbers', 'Valid for 10 minutes: 12345678. Sent at 09:41.'],
  ['Arabic-Indic digits', '١٢٣٤٥٦٧٨'],
  ['Devanagari digits', '१२३४५६७८'],
  ['full-width digits', '１２３４５６７８'],
])('reads the code from %s', (_description, text) => {
  expect(extractCode(text)).toBe('12345678');
});

it('keeps the digits of an incomplete code', () => {
  expect(extractCode('12 3')).toBe('123');
});
