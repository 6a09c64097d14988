import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPlan } from '@/domain/travel/dose_plan';
import type { Timing, TravelItem } from '@/domain/travel/travel_types';
import { useFormatter } from '@/i18n/formatter_context';

import { Icon, type IconName } from '../../components/icon';
import { StatusCheck, StatusRow } from '../../components/status_row';
import { useTheme } from '../../theme/theme';
import { useItemNames } from '../hooks/use_item_names';
import {
  describeSubtitle,
  describeTiming,
  listItemBadges,
  type TripDates,
} from '../item_description';

/** The statuses for which logging a dose is not the next step. */
const STATUS_ICONS: Partial<Record<Timing['status'], IconName>> = {
  ask_doctor: 'doctor',
  too_young: 'timer-sand',
  in_progress: 'progress-clock',
  unknown: 'help-circle-outline',
  not_required: 'minus-circle-outline',
};

interface ItemRowProps {
  item: TravelItem;
  dates: TripDates;
  onPress: () => void;
  /** Absent if the user may not log a dose. */
  onLogDose?: () => void;
}

export function ItemRow({ item, dates, onPress, onLogDose }: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { tones } = useTheme();
  const title = useItemNames().getItemName(item);
  const description = describeTiming(item, dates, formatter);
  const icon = STATUS_ICONS[item.timing.status];
  const logAction =
    onLogDose && getPlan(item.timing)
      ? { label: t('schedule.logDose', { vaccine: title }), onPress: onLogDose }
      : undefined;
  return (
    <StatusRow
      {...description}
      title={title}
      subtitle={describeSubtitle(item, formatter)}
      badges={listItemBadges(item, formatter)}
      leading={
        icon ? (
          <Icon name={icon} size={24} color={tones[description.tone].text} />
        ) : (
          <StatusCheck
            state={item.timing.status === 'covered' ? 'completed' : 'open'}
            action={logAction}
          />
        )
      }
      onPress={onPress}
    />
  );
}
