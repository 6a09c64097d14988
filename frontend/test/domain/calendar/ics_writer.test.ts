import { writeIcsCalendar } from '@/domain/calendar/ics_writer';

function writeLines(overrides = {}) {
  const event = {
    uid: 'event',
    date: '2027-12-31',
    time: null,
    summary: 'Asha: MMR',
    description: 'Dose 1 of 2',
    location: null,
    ...overrides,
  };
  return writeIcsCalendar([event], Date.parse('2027-01-11T12:00:00.500Z')).split('\r\n');
}

it('writes a due date as an all-day event', () => {
  expect(writeLines()).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Dosekin//Vaccination schedule//EN',
    'BEGIN:VEVENT',
    'UID:event@dosekin',
    'DTSTAMP:20270111T120000Z',
    'DTSTART;VALUE=DATE:20271231',
    'DTEND;VALUE=DATE:20280101',
    'TRANSP:TRANSPARENT',
    'SUMMARY:Asha: MMR',
    'DESCRIPTION:Dose 1 of 2',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

it('writes an appointment at its wall-clock time', () => {
  expect(writeLines({ time: '10:30' })).toContain('DTSTART:20271231T103000');
});

it('keeps separators and line breaks inside a text value', () => {
  expect(writeLines({ location: 'Ward 3; A\\B, north\r\nEND:VEVENT' })).toContain(
    'LOCATION:Ward 3\\; A\\\\B\\, north\\nEND:VEVENT',
  );
});

describe('a long value', () => {
  const summary = 'Ирина 🐶 आशा '.repeat(12);

  it('is folded at 75 bytes, between characters', () => {
    const invalidLines = writeLines({ summary }).filter(
      (line) => Buffer.byteLength(line) > 75 || !line.isWellFormed(),
    );

    expect(invalidLines).toEqual([]);
  });

  it('unfolds to the original', () => {
    expect(writeLines({ summary }).join('\n').replaceAll('\n ', '')).toContain(summary);
  });
});
