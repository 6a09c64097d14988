import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CalendarEvent } from '@/domain/calendar/calendar_events';
import { type CalendarDate, getDateParts } from '@/domain/dates/calendar_date';
import { useFormatter } from '@/i18n/formatter_context';

import { Text } from '../../components/text';
import { joinLabelParts, Touchable } from '../../components/touchable';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

/** Seven columns leave no room for larger text. */
export const MAX_FONT_SCALE = 1.3;

const DOT_SIZE = 6;

interface CalendarDayProps {
  date: CalendarDate;
  events: readonly CalendarEvent[];
  isToday: boolean;
  isSelected: boolean;
  hasWeekday: boolean;
  onPress: () => void;
}

export function CalendarDay(props: CalendarDayProps): ReactElement {
  const { date, events, isToday, isSelected, hasWeekday, onPress } = props;
  const formatter = useFormatter();
  const { t } = formatter;
  const styles = useStyles();
  const doseCount = events.flatMap(({ rows }) => rows).length;
  const textProps = {
    color: isSelected ? 'header' : 'onHeader',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <Touchable
      label={joinLabelParts(
        formatter.formatDate(date, 'full'),
        isToday && t('time.today'),
        doseCount > 0 && t('reminders.calendar.doseCount', { count: doseCount }),
        events.some(({ appointment }) => appointment) && t('reminders.appointment.title'),
      )}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[
        styles.day,
        hasWeekday && styles.tallDay,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      {hasWeekday && (
        <Text {...textProps} variant="caption" adjustsFontSizeToFit>
          {formatter.formatDate(date, 'weekday')}
        </Text>
      )}
      <Text {...textProps} variant="row" weight="semibold">
        {getDateParts(date).day}
      </Text>
      <View
        style={[styles.dot, doseCount > 0 && (isSelected ? styles.selectedDot : styles.visibleDot)]}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.header,
  },
  tallDay: { paddingVertical: SPACING.xs },
  today: { borderColor: colors.onHeader },
  selected: { backgroundColor: colors.onHeader, borderColor: colors.onHeader },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  visibleDot: { backgroundColor: colors.headerMarker },
  selectedDot: { backgroundColor: tones.due.stripe },
}));
