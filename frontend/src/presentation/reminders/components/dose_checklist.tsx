import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { toggleValue } from '@/domain/utils/toggle_value';

import { CardList } from '../../components/card';
import { Field, type FieldProps } from '../../components/field';
import { ChoiceRow } from '../../components/list_row';
import { Column } from '../../components/stack';
import { useRowTitle } from '../../schedule/hooks/use_row_title';
import { describeDoseWithCautions } from '../dose_names';

interface DoseChecklistProps extends FieldProps {
  rows: readonly ScheduleRow[];
  selectedKeys: readonly string[];
  onChange: (selectedKeys: string[]) => void;
  /** Rendered under each selected row. */
  renderDetails?: (row: ScheduleRow) => ReactNode;
}

export function DoseChecklist(props: DoseChecklistProps): ReactElement {
  const { rows, selectedKeys, onChange, renderDetails, ...field } = props;
  const { t } = useTranslation();
  const getRowTitle = useRowTitle();
  return (
    <Field {...field}>
      <CardList>
        {rows.map((row) => (
          <Column key={row.key}>
            <ChoiceRow
              role="checkbox"
              title={getRowTitle(row)}
              subtitle={describeDoseWithCautions(t, row)}
              isChecked={selectedKeys.includes(row.key)}
              onPress={() => onChange(toggleValue(selectedKeys, row.key))}
            />
            {selectedKeys.includes(row.key) && renderDetails?.(row)}
          </Column>
        ))}
      </CardList>
    </Field>
  );
}
