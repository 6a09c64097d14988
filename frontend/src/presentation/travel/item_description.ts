import { type CalendarDate, countDaysBetween } from '@/domain/dates/calendar_date';
import { getPlan } from '@/domain/travel/dose_plan';
import type { TravelItem, TravelLevel } from '@/domain/travel/travel_types';
import type { Formatter } from '@/i18n/formatter';

import type { BadgeProps } from '../components/badge';
import type { Tone } from '../theme/palette';

const LEVEL_TONES: Record<TravelLevel, Tone> = {
  required: 'overdue',
  most_travellers: 'upcoming',
  routine: 'neutral',
  some_travellers: 'catchUp',
};

interface TimingDescription {
  tone: Tone;
  status?: string;
  statusDetail?: string;
}

export interface TripDates {
  today: CalendarDate;
  departure: CalendarDate;
}

function describeLevel(level: TravelLevel, { t }: Formatter): BadgeProps {
  return { label: t(`travel.level.${level}`), tone: LEVEL_TONES[level] };
}

function describeCoverage(item: TravelItem, formatter: Formatter): TimingDescription {
  const { t } = formatter;
  const { timing } = item;
  if (item.reliesOnReportedDose) {
    return {
      tone: 'completed',
      status: t('schedule.status.reported'),
      statusDetail: t('schedule.status.dateUnknown'),
    };
  }
  const coverage = { tone: 'completed', status: t('travel.row.covered') } as const;
  if (timing.status !== 'covered') return coverage;
  if (timing.validUntil) {
    const date = formatter.formatDate(timing.validUntil);
    return { ...coverage, statusDetail: t('schedule.status.until', { date }) };
  }
  return { ...coverage, statusDetail: timing.isLifelong ? t('travel.row.forLife') : undefined };
}

export function describeTiming(
  item: TravelItem,
  { today, departure }: TripDates,
  formatter: Formatter,
): TimingDescription {
  const { t } = formatter;
  const { timing } = item;
  switch (timing.status) {
    case 'can_complete': {
      const { lastStartDate } = timing.plan;
      const count = countDaysBetween(lastStartDate, departure);
      return {
        tone: item.isSelected ? 'due' : 'upcoming',
        status: t('travel.row.by', { date: formatter.formatNearDate(lastStartDate, today) }),
        statusDetail:
          count > 0 ? t('travel.row.daysBefore', { count }) : t('travel.row.departureDay'),
      };
    }
    case 'too_late': {
      const count = countDaysBetween(today, timing.plan.readyDate);
      return {
        tone: item.isSelected ? 'overdue' : 'neutral',
        status: t('travel.group.too_late'),
        statusDetail: t('travel.row.needsDays', { count }),
      };
    }
    case 'ask_doctor':
      return { tone: 'warning', status: t('schedule.status.askDoctor') };
    case 'too_young':
      return {
        tone: 'warning',
        status: t('travel.group.too_young'),
        statusDetail: t('travel.row.fromAge', { age: formatter.formatDuration(timing.minAge) }),
      };
    case 'in_progress':
      return { tone: 'upcoming', status: t('travel.row.onSchedule') };
    case 'covered':
      return describeCoverage(item, formatter);
    case 'not_required':
      return { tone: 'completed' };
    case 'unknown':
      return { tone: 'neutral', status: t('travel.row.notKnown') };
  }
}

/** Whom an item that depends on the trip is for. */
function describeAudience({ reasons, regimen }: TravelItem, { t }: Formatter): string {
  const condition = reasons[0]?.condition;
  if (condition) return t(`travel.condition.${condition}`);
  const note = regimen?.note;
  return note === 'narrow_groups_only' || note === 'previous_dengue_infection'
    ? t(`travel.note.${note}`)
    : t('travel.level.some_travellers');
}

/** The doses that a covered item has, whom an optional one is for, or the steps that remain. */
export function describeSubtitle(item: TravelItem, formatter: Formatter): string | undefined {
  const { t } = formatter;
  const { timing, petEntry } = item;
  if (timing.status === 'covered') {
    return timing.isImmune
      ? t('travel.row.immune')
      : t('travel.row.doses', { count: item.givenDoseCount });
  }
  if (timing.status === 'in_progress') {
    return t('schedule.disease.nextDose', { date: formatter.formatDate(timing.nextDoseDate) });
  }
  if (!item.isSelected) return describeAudience(item, formatter);
  const count = getPlan(timing)?.remainingDoseCount;
  if (count === 0 && petEntry?.needsTitre) return t('travel.row.bloodTest');
  return count && count > 1 ? t('travel.row.doses', { count }) : undefined;
}

export function listItemBadges(item: TravelItem, formatter: Formatter): BadgeProps[] {
  const { status } = item.timing;
  if (status === 'covered' || status === 'not_required' || status === 'unknown') return [];
  const reported = { label: formatter.t('schedule.status.reported'), tone: 'warning' } as const;
  return [
    ...(item.isSelected ? [describeLevel(item.level, formatter)] : []),
    ...(item.hasReportedDose && item.givenDoseCount === 0 ? [reported] : []),
  ];
}
