import type { DateOrder } from '@/domain/catalogue/country_model';
import { inferDateOrder, readWrittenDate } from '@/domain/import/written_date';

const today = '2027-01-10';

function readDates(text: string, dateOrder: DateOrder | null = 'dmy') {
  return readWrittenDate(text, { today, dateOrder }).map(({ date }) => date);
}

describe('readWrittenDate', () => {
  it.each([
    '20.03.20',
    '20/3/2020',
    '2020-03-20',
    '20 Mar 2020',
    '20-MAR-20',
    '20MAR2020',
    '20. 3. 2020.',
    '20,03,20',
    '200320',
    '20032020',
    '20200320',
    'March 20th, 2020',
    'Friday, March 20, 2020',
    '20 de marzo de 2020',
    '20º março 2020',
    '20. März 2020',
    '20 марта 2020 г.',
    '20 березня 2020',
    '20 मार्च 2020',
    '20.III.2020',
    '2020年3月20日',
    '٢٠/٣/٢٠٢٠',
    '२०/०३/२०२०',
    '2020-03-20T23:30:00-08:00',
    '3/20/2020 12:00 AM',
  ])('reads %s as 20 March 2020', (text) => {
    expect(readDates(text)).toEqual(['2020-03-20']);
  });

  it.each([
    ['dmy', '2021-04-03'],
    ['mdy', '2021-03-04'],
    ['ymd', '2003-04-21'],
  ] as const)('reads 03/04/21 in the order %s', (dateOrder, expectedDate) => {
    expect(readDates('03/04/21', dateOrder)).toEqual([expectedDate]);
  });

  it('uses the only possible order when the assumed one gives no date', () => {
    expect(readDates('20.03.21', 'mdy')).toEqual(['2021-03-20']);
  });

  it('returns both readings when the order is unknown', () => {
    expect(readDates('01/02/2024', null)).toEqual(['2024-02-01', '2024-01-02']);
  });

  it('returns one reading when every order gives the same date', () => {
    expect(readDates('05/05/2024', null)).toEqual(['2024-05-05']);
  });

  it('puts a two-digit year after the current one in the previous century', () => {
    expect(readDates('20.03.58')).toEqual(['1958-03-20']);
  });

  it.each([
    '',
    '20.03',
    '20.03.2',
    '20.03.202',
    'Mar 2020',
    '2020',
    '31.02.2020',
    'due 20.03.20',
    '1 jui 2020',
  ])('finds no date in "%s"', (text) => {
    expect(readDates(text)).toEqual([]);
  });
});

describe('inferDateOrder', () => {
  it('takes the order from a date that allows only one', () => {
    expect(inferDateOrder(['01/02/2024', '03/25/2024'], { today, dateOrder: 'dmy' })).toBe('mdy');
  });

  it('does not let the country decide between day and month', () => {
    expect(inferDateOrder(['01/02/2024'], { today, dateOrder: 'dmy' })).toBeNull();
  });

  it('finds no order when the dates disagree', () => {
    expect(inferDateOrder(['25/03/2024', '03/25/2024'], { today, dateOrder: 'dmy' })).toBeNull();
  });

  it('reads dotted dates day first', () => {
    expect(inferDateOrder(['01.02.2024'], { today, dateOrder: 'dmy' })).toBe('dmy');
  });

  it('leaves dotted dates open in a month-first country', () => {
    expect(inferDateOrder(['01.02.2024'], { today, dateOrder: 'mdy' })).toBeNull();
  });
});
