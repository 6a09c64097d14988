import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { PastVaccine } from '@/domain/schedule/past_vaccines';
import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Button, IconButton } from '../../components/button';
import { DateDialog } from '../../components/date_field';
import { ChoiceRow, ListRow } from '../../components/list_row';
import { Column, Row } from '../../components/stack';
import { StatusCheck } from '../../components/status_row';
import { describeDosePosition } from '../../schedule/row_description';
import { useRowTitle } from '../../schedule/use_row_title';
import { SPACING } from '../../theme/metrics';

interface PastVaccineRowProps {
  vaccine: PastVaccine;
  birthDate: CalendarDate;
  /** Undefined while the row is not ticked, and null while it has no date. */
  dateGiven: CalendarDate | null | undefined;
  onChange: (dateGiven: CalendarDate | null | undefined) => void;
}

export function PastVaccineRow(props: PastVaccineRowProps): ReactElement {
  const { vaccine, birthDate, dateGiven, onChange } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = useRowTitle()({ ...vaccine, status: 'completed', doseId: null });
  const position = describeDosePosition(t, vaccine);
  const isChecked = dateGiven !== undefined;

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
          vaccine.wasOffered || vaccine.isBooster
            ? position
            : `${position} · ${t('profile.pastVaccines.notOffered')}`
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
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
        />
      )}
    </Column>
  );
}
