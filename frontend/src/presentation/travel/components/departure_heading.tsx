import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type CalendarDate, countDaysBetween } from '@/domain/dates/calendar_date';
import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';

import { DateDialog } from '../../components/date_field';
import { Icon } from '../../components/icon';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { joinLabelParts, Touchable } from '../../components/touchable';
import { useIsCompactWindow } from '../../hooks/use_compact_window';

interface DepartureHeadingProps {
  /** Empty until a date is chosen. */
  departure: CalendarDate;
  /** Absent if the trip is read-only. */
  onChange?: (departure: CalendarDate) => void;
}

function describeCountdown(departure: CalendarDate, today: CalendarDate, t: TFunction): string {
  if (!departure) return t('travel.trip.chooseDeparture');
  const count = countDaysBetween(today, departure);
  if (count < 0) return t('travel.trip.departed');
  return count === 0 ? t('travel.trip.leavingToday') : t('travel.trip.leavingIn', { count });
}

export function DepartureHeading({ departure, onChange }: DepartureHeadingProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const isCompact = useIsCompactWindow();
  const dateStyle = isCompact ? 'medium' : 'full';
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const countdown = describeCountdown(departure, today, t);
  const dateText = departure ? formatter.formatDate(departure, dateStyle) : t('common.chooseDate');
  const content = (
    <>
      <Text variant={isCompact ? 'section' : 'title'} weight="semibold">
        {countdown}
      </Text>
      <Row gap="xs">
        <Text variant="secondary" color={onChange ? 'link' : 'secondary'} style={styles.date}>
          {dateText}
        </Text>
        {onChange && <Icon name="calendar-edit" size={16} />}
      </Row>
    </>
  );
  if (!onChange) return <Column isFlexible>{content}</Column>;
  return (
    <Column isFlexible>
      <Touchable
        label={joinLabelParts(t('travel.trip.departure'), countdown, dateText)}
        onPress={() => setIsPickerOpen(true)}
      >
        {content}
      </Touchable>
      {isPickerOpen && (
        <DateDialog
          mode="date"
          title={t('travel.trip.departure')}
          value={departure > today ? departure : today}
          minimum={today}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ date: { flexShrink: 1 } });
