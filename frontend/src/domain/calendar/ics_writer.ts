import { addDays, type CalendarDate } from '@/domain/dates/calendar_date';

export interface IcsEvent {
  uid: string;
  date: CalendarDate;
  /** Wall-clock time, `HH:mm`. Null makes an all-day event. */
  time: string | null;
  summary: string;
  description: string;
  location: string | null;
}

const LINE_BREAK = '\r\n';
const MAX_LINE_BYTES = 75;
const TIMED_EVENT_DURATION = 'PT30M';

const textEncoder = new TextEncoder();

function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/[\u0000-\u001f\u007f]/g, ' ');
}

/** Splits `line` between code points. A continuation line starts with a space. */
function foldLine(line: string): string {
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const characterBytes = character < '\u0080' ? 1 : textEncoder.encode(character).length;
    if (byteCount + characterBytes > MAX_LINE_BYTES) {
      foldedLine += `${LINE_BREAK} `;
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += characterBytes;
  }
  return foldedLine;
}

function removeSeparators(isoText: string): string {
  return isoText.replace(/[-:]|\.\d+/g, '');
}

/** A time has no zone, so that it stays the clinic's wall-clock time. */
function listTimeLines({ date, time }: IcsEvent): string[] {
  return time === null
    ? [
        `DTSTART;VALUE=DATE:${removeSeparators(date)}`,
        `DTEND;VALUE=DATE:${removeSeparators(addDays(date, 1))}`,
        'TRANSP:TRANSPARENT',
      ]
    : [`DTSTART:${removeSeparators(`${date}T${time}:00`)}`, `DURATION:${TIMED_EVENT_DURATION}`];
}

function listEventLines(event: IcsEvent, now: number): string[] {
  return [
    'BEGIN:VEVENT',
    `UID:${event.uid}@dosekin`,
    `DTSTAMP:${removeSeparators(new Date(now).toISOString())}`,
    ...listTimeLines(event),
    `SUMMARY:${escapeText(event.summary)}`,
    `DESCRIPTION:${escapeText(event.description)}`,
    ...(event.location ? [`LOCATION:${escapeText(event.location)}`] : []),
    'END:VEVENT',
  ];
}

/** Writes an iCalendar (RFC 5545) file. `now` is in epoch milliseconds. */
export function writeIcsCalendar(events: readonly IcsEvent[], now: number): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Dosekin//Vaccination schedule//EN',
    ...events.flatMap((event) => listEventLines(event, now)),
    'END:VCALENDAR',
  ];
  return lines.map((line) => foldLine(line) + LINE_BREAK).join('');
}
