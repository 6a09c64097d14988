import type { CalendarDate } from '@/domain/dates/calendar_date';
import { toLocalDate } from '@/domain/dates/local_time';

import type { CountryChange, Dose, ProfileRecords, Reaction } from './record_types';

export type HistoryEvent = { id: string; date: CalendarDate } & (
  | { type: 'dose'; dose: Dose }
  | { type: 'reaction'; dose: Dose; reaction: Reaction }
  | { type: 'countryChange'; countryChange: CountryChange }
);

/** Within a day, a reaction comes after the doses. */
function getSortKey(event: HistoryEvent): string {
  switch (event.type) {
    case 'countryChange':
      return `${event.date} 0 ${event.countryChange.updatedAt}`;
    case 'dose':
      return `${event.date} 1 ${event.id}`;
    case 'reaction':
      return `${event.date} 2 ${event.reaction.onset}`;
  }
}

/** Newest first. With a `diseaseId`, only the doses against it and their reactions. */
export function listHistoryEvents(
  records: ProfileRecords,
  timeZone: string,
  diseaseId: string | null = null,
): HistoryEvent[] {
  const doses = records.doses.filter((dose) => !diseaseId || dose.diseaseIds.includes(diseaseId));
  const dosesById = new Map(doses.map((dose) => [dose.id, dose]));
  const events = [
    ...doses.map((dose): HistoryEvent => ({
      type: 'dose',
      id: dose.id,
      date: dose.dateGiven,
      dose,
    })),
    ...records.reactions.flatMap((reaction): HistoryEvent[] => {
      const dose = dosesById.get(reaction.doseId);
      const date = toLocalDate(Date.parse(reaction.onset), timeZone);
      return dose ? [{ type: 'reaction', id: reaction.id, date, dose, reaction }] : [];
    }),
    ...(diseaseId ? [] : records.countryChanges).map((countryChange): HistoryEvent => ({
      type: 'countryChange',
      id: countryChange.id,
      date: countryChange.changedOn,
      countryChange,
    })),
  ];
  return events.sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}
