import { findInviteCode, parseInviteCode } from '@/presentation/family/invite_code';

it.each([
  'K7QM2XPA',
  'k7qm 2xpa',
  ' K7QM-2XPA\n',
  '\u200EK7QM\u00A02XPA',
  'Ｋ７ＱＭ２ＸＰＡ',
  'K٧QM٢XPA',
])('reads %j as the same code', (text) => {
  expect(parseInviteCode(text)).toBe('K7QM2XPA');
});

it.each(['', 'K7QM2XP', 'K7QM2XPAB', 'K7QM2XP0', 'K7QM2XPI', 'https://example.com/K7QM2XPA'])(
  'does not read %j as a code',
  (text) => {
    expect(findInviteCode(text)).toBeNull();
  },
);

it('finds the code at the end of a shared invite', () => {
  expect(findInviteCode('Join SHARMAS2 on Dosekin.\n\nK7QM2XPA\n')).toBe('K7QM2XPA');
});
