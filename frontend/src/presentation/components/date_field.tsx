import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import type { DatePickerProps } from '@/adapters/date_picker';
import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';

import { useTheme } from '../theme/theme';
import type { FieldProps } from './field';
import { SelectField } from './select_field';

type DateDialogProps = Omit<DatePickerProps, 'confirmLabel' | 'cancelLabel' | 'locale' | 'isDark'>;

/** The platform's date or time picker in the app's language and theme, mounted while open. */
export function DateDialog(props: DateDialogProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  return (
    <DatePicker
      {...props}
      confirmLabel={t('common.ok')}
      cancelLabel={t('common.cancel')}
      locale={useFormatter().locale}
      isDark={useTheme().isDark}
    />
  );
}

interface DateFieldProps extends FieldProps, Pick<DatePickerProps, 'minimum' | 'maximum'> {
  mode?: DatePickerProps['mode'];
  /** `YYYY-MM-DD`, or `HH:mm` in time mode. */
  value: string | null;
  /** Where the picker opens while `value` is null; by default today, at most `maximum`, or 09:00. */
  suggestedValue?: string;
  placeholder?: string;
  hasWarning?: boolean;
  onChange: (value: string) => void;
}

export function DateField(props: DateFieldProps): ReactElement {
  const { mode = 'date', value, suggestedValue, minimum, maximum, onChange, ...field } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const defaultDate = maximum && maximum < today ? maximum : today;
  return (
    <>
      <SelectField
        placeholder={t(isDate ? 'common.chooseDate' : 'common.chooseTime')}
        {...field}
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        valueText={
          value ? (isDate ? formatter.formatDate(value) : formatter.formatTime(value)) : null
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateDialog
          mode={mode}
          title={field.label}
          value={value || suggestedValue || (isDate ? defaultDate : '09:00')}
          minimum={minimum}
          maximum={maximum}
          onCancel={() => setIsOpen(false)}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}
