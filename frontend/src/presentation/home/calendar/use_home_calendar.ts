import { type RefObject, useMemo, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAdapters } from '@/adapters/adapters_context';
import type { CalendarEvent } from '@/domain/calendar/calendar_events';
import { DAYS_PER_WEEK, shiftMonth } from '@/domain/calendar/calendar_grid';
import { addDays, type CalendarDate } from '@/domain/dates/calendar_date';
import { useFamilySchedules, useToday } from '@/store/hooks/schedule_hooks';

import { groupFamilyEvents } from './family_events';

export interface HomeCalendar {
  eventsByDate: ReadonlyMap<CalendarDate, CalendarEvent[]>;
  isExpanded: boolean;
  /** A day of the week or month on display. */
  visibleDate: CalendarDate;
  selectedDate: CalendarDate | null;
  toggleExpanded: () => void;
  /** Moves by `pageCount` weeks, or months while expanded. */
  shiftPage: (pageCount: number) => void;
  /** Null returns to today. */
  selectDate: (date: CalendarDate | null) => void;
}

/** The selected day's doses are at the top of `scrollViewRef`, so a selection scrolls there. */
export function useHomeCalendar(scrollViewRef: RefObject<ScrollView | null>): HomeCalendar {
  const { haptics } = useAdapters();
  const isMotionReduced = useReducedMotion();
  const today = useToday();
  const schedules = useFamilySchedules();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const [pageDate, setPageDate] = useState<CalendarDate | null>(null);
  const visibleDate = pageDate ?? selectedDate ?? today;
  const eventsByDate = useMemo(() => groupFamilyEvents(schedules), [schedules]);
  return {
    eventsByDate,
    isExpanded,
    visibleDate,
    selectedDate,
    toggleExpanded() {
      if (isExpanded) setPageDate(null);
      setIsExpanded(!isExpanded);
    },
    shiftPage(pageCount) {
      setPageDate(
        isExpanded
          ? shiftMonth(visibleDate, pageCount)
          : addDays(visibleDate, pageCount * DAYS_PER_WEEK),
      );
    },
    selectDate(date) {
      haptics.play('selection');
      setSelectedDate(date);
      setPageDate(null);
      scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    },
  };
}
