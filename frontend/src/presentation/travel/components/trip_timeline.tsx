import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type CalendarDate, countDaysBetween } from '@/domain/dates/calendar_date';
import { useFormatter } from '@/i18n/formatter_context';

import { Text } from '../../components/text';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import type { TripDates } from '../item_description';

const DOT_SIZE = 14;
const TRACK_HEIGHT = 4;

interface TripTimelineProps extends TripDates {
  deadline: CalendarDate | undefined;
}

function Marker({ label, color }: { label: string; color: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text variant="caption" align="center">
        {label}
      </Text>
    </View>
  );
}

/** Today, the next deadline and the departure, spaced in proportion to the days between them. */
export function TripTimeline({ today, departure, deadline }: TripTimelineProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const formatDate = (date: CalendarDate): string => formatter.formatNearDate(date, today);
  const hasDeadlineMarker = deadline !== undefined && deadline > today && deadline < departure;
  const todayColor = deadline === today ? tones.due.stripe : colors.primary;
  return (
    <View
      accessible
      role="img"
      aria-label={
        deadline
          ? t('travel.trip.nextDeadline', { date: formatDate(deadline) })
          : formatDate(departure)
      }
      style={styles.timeline}
    >
      <View style={styles.track} />
      <Marker label={t('time.today')} color={todayColor} />
      {hasDeadlineMarker && (
        <>
          <View style={{ flex: countDaysBetween(today, deadline) }} />
          <Marker label={formatDate(deadline)} color={tones.due.stripe} />
        </>
      )}
      <View style={{ flex: hasDeadlineMarker ? countDaysBetween(deadline, departure) : 1 }} />
      <Marker label={formatDate(departure)} color={tones.completed.stripe} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  timeline: { flexDirection: 'row', columnGap: SPACING.xs, marginTop: SPACING.xs },
  track: {
    position: 'absolute',
    top: (DOT_SIZE - TRACK_HEIGHT) / 2,
    start: 0,
    end: 0,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
  },
  marker: { alignItems: 'center', gap: SPACING.xs, maxWidth: '31%' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
}));
