import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAge } from '@/domain/dates/age';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { addDuration, formatDuration } from '@/domain/dates/duration';
import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';

import { SegmentedControl } from '../../components/segmented_control';
import { Column } from '../../components/stack';
import { StepperField } from '../../components/stepper_field';
import { Text } from '../../components/text';

const UNITS = ['weeks', 'months', 'years'] as const;
const MAX_COUNT = 60;

interface ApproximateAge {
  unit: (typeof UNITS)[number];
  count: number;
}

function getApproximateAge(birthDate: CalendarDate, today: CalendarDate): ApproximateAge {
  const { years, months, weeks } = getAge(birthDate, today);
  if (years >= 1) return { unit: 'years', count: years };
  return months >= 4 ? { unit: 'months', count: months } : { unit: 'weeks', count: weeks };
}

interface ApproximateAgeFieldProps {
  birthDate: CalendarDate;
  error?: string;
  onChange: (birthDate: CalendarDate) => void;
}

/** Edits a birth date as an age. */
export function ApproximateAgeField(props: ApproximateAgeFieldProps): ReactElement {
  const { birthDate, error, onChange } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [age, setAge] = useState(() => getApproximateAge(birthDate, today));

  function changeAge(nextAge: ApproximateAge): void {
    setAge(nextAge);
    onChange(addDuration(today, formatDuration({ [nextAge.unit]: -nextAge.count })));
  }

  return (
    <Column gap="sm">
      <StepperField
        label={t('profile.form.approximateAge')}
        error={error}
        value={age.count}
        minimum={1}
        maximum={MAX_COUNT}
        onChange={(count) => changeAge({ ...age, count })}
      />
      <SegmentedControl
        label={t('profile.form.ageUnit')}
        options={UNITS.map((unit) => ({ value: unit, label: t(`profile.form.ageUnits.${unit}`) }))}
        value={age.unit}
        onChange={(unit) => changeAge({ ...age, unit })}
      />
      <Text variant="caption">
        {t('profile.form.estimateHint', { date: formatter.formatDate(birthDate, 'month') })}
      </Text>
    </Column>
  );
}
