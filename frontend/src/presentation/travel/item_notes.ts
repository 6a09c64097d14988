import { getAge } from '@/domain/dates/age';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { TravelItem } from '@/domain/travel/travel_types';
import type { Formatter } from '@/i18n/formatter';
import { joinList } from '@/i18n/text_lists';

const YELLOW_FEVER_PRECAUTION_AGE_YEARS = 60;

/** What to do about an item that can't simply be completed. */
export function describeTimingWarning(item: TravelItem, formatter: Formatter): string | null {
  const { t } = formatter;
  const { timing, petEntry } = item;
  switch (timing.status) {
    case 'too_late':
      if (petEntry) return t('travel.pet.tooLate');
      return t(
        item.level === 'required' ? 'travel.note.certificateTooLate' : 'travel.note.tooLate',
      );
    case 'ask_doctor':
      return t(`travel.note.${timing.reason}`);
    case 'too_young':
      return petEntry
        ? null
        : t('travel.note.tooYoung', { age: formatter.formatDuration(timing.minAge) });
    case 'in_progress':
      return t('travel.note.inProgress', { date: formatter.formatDate(timing.nextDoseDate) });
    case 'unknown':
      return t('travel.pet.unknown');
    default:
      return null;
  }
}

export function listItemNotes(
  item: TravelItem,
  dates: { birthDate: CalendarDate; departure: CalendarDate },
  spacedVaccineNames: string[],
  { t }: Formatter,
): string[] {
  const { timing, regimen, petEntry } = item;
  const isCovered = timing.status === 'covered';
  const isRequired = item.level === 'required';
  const isExcused = timing.status === 'ask_doctor' || timing.status === 'too_young';
  const isPrecautionIrrelevant =
    regimen?.note === 'precaution_from_age_60' &&
    (isCovered ||
      getAge(dates.birthDate, dates.departure).years < YELLOW_FEVER_PRECAUTION_AGE_YEARS);
  const isReportUncounted = item.hasReportedDose && !isCovered;

  const notes = [
    isRequired && isExcused && !petEntry && t('travel.note.waiver'),
    isReportUncounted && t(isRequired ? 'travel.note.reportedCertificate' : 'travel.note.reported'),
    item.level === 'routine' && !isCovered && t('travel.note.routine'),
    regimen?.isAccelerated && !isCovered && t('travel.note.accelerated'),
    spacedVaccineNames.length > 0 &&
      t('travel.note.spacing', { vaccines: joinList(t, spacedVaccineNames) }),
    regimen?.note && !isPrecautionIrrelevant && t(`travel.note.${regimen.note}`),
    petEntry?.needsTitre && t('travel.pet.titre'),
    petEntry?.isValidityAssumed && t('travel.pet.validityAssumed'),
  ];
  return notes.filter((note) => typeof note === 'string');
}
