import type { TFunction } from 'i18next';

import type { HeaderProps } from '../../components/header';
import { CalendarStrip } from './calendar_strip';
import type { HomeCalendar } from './use_home_calendar';

export function getCalendarHeaderProps(
  t: TFunction,
  calendar: HomeCalendar,
): Pick<HeaderProps, 'action' | 'headerContent'> {
  const { isExpanded, toggleExpanded } = calendar;
  return {
    action: {
      icon: isExpanded ? 'calendar-week' : 'calendar-month',
      label: t(isExpanded ? 'reminders.calendar.showWeek' : 'reminders.calendar.showMonth'),
      onPress: toggleExpanded,
    },
    headerContent: <CalendarStrip calendar={calendar} />,
  };
}
