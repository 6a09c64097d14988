import {
  findGestationalWeeks,
  findOlderAge,
  isForWomenOnly,
} from '../../importers/who/table_comments';

describe('findGestationalWeeks', () => {
  it.each([
    ['once at 27 to 36 weeks', 'P27W', 'P37W'],
    ['offered from 16 weeks', 'P16W', undefined],
    ['desde la semana 20', 'P20W', undefined],
  ])('reads "%s"', (comment, from, until) => {
    expect(findGestationalWeeks(comment)).toEqual({ kind: 'age', from, until });
  });

  it('ignores a range of years of age', () => {
    expect(findGestationalWeeks('also for adults aged 60-74')).toBeUndefined();
  });
});

describe('findOlderAge', () => {
  it('reads the age beside other numbers', () => {
    expect(findOlderAge('since 2015, older persons from 60')?.from).toBe('P60Y');
  });
});

describe('isForWomenOnly', () => {
  it.each([
    ['women of childbearing age', true],
    ['pregnant women and other adults', false],
    ['', false],
  ])('reads "%s" as %s', (comment, expected) => {
    expect(isForWomenOnly(comment)).toBe(expected);
  });
});
