import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import { validateDoseDate } from '@/domain/schedule/date_validation';
import type { PastVaccine } from '@/domain/schedule/past_vaccines';
import { useFormatter } from '@/i18n/formatter_context';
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

interface PastVaccineRowProps {
  vaccine: PastVaccine;
  birthDate: CalendarDate;
  isLaterAddition: boolean;
  /** Undefined while the row is not ticked, and null while it has no date. */
  dateGiven: CalendarDate | null | undefined;
  onChange: (dateGiven: CalendarDate | null | undefined) => void;
}

export function PastVaccineRow(props: PastVaccineRowProps): ReactElement {
  const { vaccine, birthDate, isLaterAddition, dateGiven, onChange } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const showToast = useToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = useCoverageTitle()(vaccine);
  const position = describeDosePosition(t, vaccine);
  const isChecked = dateGiven !== undefined;

  function confirmDate(date: CalendarDate): void {
    setIsPickerOpen(false);
    if (validateDoseDate(date, birthDate, today)) {
      showToast(describeDateRange(formatter, { minimum: birthDate, maximum: today }), 'error');
    } else {
      onChange(date);
    }
  }

  if (vaccine.isRecorded) {
    const subtitle = `${position} · ${t('profile.pastVaccines.recorded')}`;
    return (
      <ListRow title={title} subtitle={subtitle} trailing={<StatusCheck state="completed" />} />
    );
  }
  return (
    <Column>
      <ChoiceRow
        role="checkbox"
        title={title}
        subtitle={
          isLaterAddition ? `${position} · ${t('profile.pastVaccines.notOffered')}` : position
        }
        isChecked={isChecked}
        onPress={() => onChange(isChecked ? undefined : null)}
      />
      {isChecked && (
        <Row isWrapping style={{ marginTop: -SPACING.sm }}>
          <Button
            variant="link"
            icon="calendar-outline"
            label={dateGiven ? formatter.formatDate(dateGiven) : t('profile.pastVaccines.addDate')}
            onPress={() => setIsPickerOpen(true)}
          />
          {dateGiven && (
            <IconButton
              icon="close"
              color="secondary"
              label={t('profile.pastVaccines.removeDate')}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      )}
      {isPickerOpen && (
        <DateDialog
          mode="date"
          title={title}
          value={dateGiven ?? vaccine.dueDate}
          minimum={birthDate}
          maximum={today}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={confirmDate}
        />
      )}
    </Column>
  );
}
