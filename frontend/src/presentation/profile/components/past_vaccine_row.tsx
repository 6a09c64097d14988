import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import {
  getEventDateRange,
  type Lifespan,
  validateEventDate,
} from '@/domain/schedule/date_validation';
import type { PastVaccine } from '@/domain/schedule/past_vaccines';
import { useFormatter } from '@/i18n/formatter_context';
import { joinDetails } from '@/i18n/text_lists';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Button, IconButton } from '../../components/button';
import { DateDialog } from '../../components/date_field';
import { ChoiceRow, ListRow } from '../../components/list_row';
import { Column, Row } from '../../components/stack';
import { StatusCheck } from '../../components/status_row';
import { useToast } from '../../components/toast';
import { useCoverageTitle } from '../../schedule/hooks/use_row_title';
import { describeDosePosition } from '../../schedule/row_description';
import { SPACING } from '../../theme/metrics';
import { describeDateRange } from '../date_range';

interface DateGivenButtonProps {
  /** The title of the date picker. */
  title: string;
  value: CalendarDate | null;
  /** Where the picker opens while `value` is null. */
  suggestedValue: CalendarDate;
  lifespan: Lifespan;
  onChange: (dateGiven: CalendarDate | null) => void;
}

/** Adds, changes or removes the optional date of a checked vaccine. */
function DateGivenButton(props: DateGivenButtonProps): ReactElement {
  const { title, value, suggestedValue, lifespan, onChange } = props;
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const showToast = useToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const range = getEventDateRange(lifespan, today);

  function confirmDate(date: CalendarDate): void {
    setIsPickerOpen(false);
    if (validateEventDate(date, lifespan, today)) {
      showToast(describeDateRange(formatter, range), 'error');
    } else {
      onChange(date);
    }
  }

  return (
    <Row isWrapping style={{ marginTop: -SPACING.sm }}>
      <Button
        variant="link"
        icon="calendar-outline"
        label={value ? formatter.formatDate(value) : t('profile.pastVaccines.addDate')}
        onPress={() => setIsPickerOpen(true)}
      />
      {value && (
        <IconButton
          icon="close"
          color="secondary"
          label={t('profile.pastVaccines.removeDate')}
          onPress={() => onChange(null)}
        />
      )}
      {isPickerOpen && (
        <DateDialog
          {...range}
          mode="date"
          title={title}
          value={value ?? suggestedValue}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={confirmDate}
        />
      )}
    </Row>
  );
}

interface PastVaccineRowProps {
  vaccine: PastVaccine;
  lifespan: Lifespan;
  isLaterAddition: boolean;
  /** Undefined while the row is not checked, and null while it has no date. */
  dateGiven: CalendarDate | null | undefined;
  onChange: (dateGiven: CalendarDate | null | undefined) => void;
}

export function PastVaccineRow(props: PastVaccineRowProps): ReactElement {
  const { vaccine, lifespan, isLaterAddition, dateGiven, onChange } = props;
  const { t } = useTranslation();
  const title = useCoverageTitle()(vaccine);
  const position = describeDosePosition(t, vaccine);
  const isChecked = dateGiven !== undefined;

  if (vaccine.isRecorded) {
    const subtitle = joinDetails([position, t('profile.pastVaccines.recorded')]);
    return (
      <ListRow title={title} subtitle={subtitle} trailing={<StatusCheck state="completed" />} />
    );
  }
  return (
    <Column>
      <ChoiceRow
        role="checkbox"
        title={title}
        subtitle={joinDetails([position, isLaterAddition && t('profile.pastVaccines.notOffered')])}
        isChecked={isChecked}
        onPress={() => onChange(isChecked ? undefined : null)}
      />
      {isChecked && (
        <DateGivenButton
          title={title}
          value={dateGiven}
          suggestedValue={vaccine.dueDate}
          lifespan={lifespan}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
