import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAdapters } from '@/adapters/adapters_context';
import { getMonthStart, listMonthWeeks, listWeekDates } from '@/domain/calendar/calendar_grid';
import { type CalendarDate, getWeekday } from '@/domain/dates/calendar_date';
import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';

import { IconButton } from '../../components/button';
import { Row } from '../../components/stack';
import { SwipeDetector } from '../../components/swipe_detector';
import { Text } from '../../components/text';
import { SPACING } from '../../theme/metrics';
import { CalendarDay, MAX_FONT_SCALE } from './calendar_day';
import type { HomeCalendar } from './use_home_calendar';

const FADE_DURATION_MS = 150;

/** Below this window height, in points, a month leaves no room for the chosen day's doses. */
const MONTH_AND_DOSES_MIN_HEIGHT = 720;

interface CalendarProps {
  calendar: HomeCalendar;
}

function MonthHeading({ calendar, week }: CalendarProps & { week: CalendarDate[] }): ReactElement {
  const formatter = useFormatter();
  const textProps = {
    color: 'onHeader',
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: styles.cell,
  } as const;
  return (
    <>
      <Row>
        <IconButton
          icon="chevron-left"
          color="onHeader"
          label={formatter.t('reminders.calendar.previousMonth')}
          onPress={() => calendar.shiftPage(-1)}
        />
        <Text {...textProps} variant="section" role="heading" aria-live="polite">
          {formatter.formatDate(calendar.visibleDate, 'longMonth')}
        </Text>
        <IconButton
          icon="chevron-right"
          color="onHeader"
          label={formatter.t('reminders.calendar.nextMonth')}
          onPress={() => calendar.shiftPage(1)}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {week.map((date) => (
          <Text key={date} {...textProps} variant="caption" adjustsFontSizeToFit>
            {formatter.formatDate(date, 'weekday')}
          </Text>
        ))}
      </View>
    </>
  );
}

function CalendarWeek({ calendar, week }: CalendarProps & { week: CalendarDate[] }): ReactElement {
  const { eventsByDate, isExpanded, selectedDate, visibleDate } = calendar;
  const today = useToday();
  const isShortWindow = useWindowDimensions().height < MONTH_AND_DOSES_MIN_HEIGHT;

  function selectDate(date: CalendarDate): void {
    if (isExpanded && isShortWindow) calendar.toggleExpanded();
    calendar.selectDate(date);
  }

  return (
    <View style={styles.week}>
      {week.map((date) =>
        isExpanded && getMonthStart(date) !== getMonthStart(visibleDate) ? (
          <View key={date} style={styles.emptyCell} />
        ) : (
          <CalendarDay
            key={date}
            date={date}
            events={eventsByDate.get(date) ?? []}
            isToday={date === today}
            isSelected={date === (selectedDate ?? today)}
            hasWeekday={!isExpanded}
            onPress={() => selectDate(date)}
          />
        ),
      )}
    </View>
  );
}

/** The seven days from today, or the month, in Home's header. A swipe shifts the page. */
export function CalendarStrip({ calendar }: CalendarProps): ReactElement {
  const { isExpanded, visibleDate, shiftPage } = calendar;
  const firstWeekday = useAdapters().localization.getFirstWeekday();
  const todayWeekday = getWeekday(useToday());
  const weeks = isExpanded
    ? listMonthWeeks(visibleDate, firstWeekday)
    : [listWeekDates(visibleDate, todayWeekday)];
  return (
    <SwipeDetector onSwipe={shiftPage}>
      <View collapsable={false} style={styles.calendar}>
        {isExpanded && (
          <MonthHeading calendar={calendar} week={listWeekDates(visibleDate, firstWeekday)} />
        )}
        {weeks.map((week) => (
          <Animated.View key={week[0]} entering={FadeIn.duration(FADE_DURATION_MS)}>
            <CalendarWeek calendar={calendar} week={week} />
          </Animated.View>
        ))}
      </View>
    </SwipeDetector>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: 6, paddingBottom: SPACING.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  // The padding matches a day's border, so that the columns stay equal.
  emptyCell: { flex: 1, padding: 1 },
});
