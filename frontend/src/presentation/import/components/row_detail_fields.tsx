import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftRow } from '@/domain/import/import_draft';
import { LIMITS } from '@/domain/records/limits';

import { TextField } from '../../components/text_field';

const DETAIL_LIMITS = {
  lot: LIMITS.shortTextLength,
  clinic: LIMITS.shortTextLength,
  notes: LIMITS.noteLength,
};
const DETAIL_NAMES = ['lot', 'clinic', 'notes'] as const;

interface RowDetailFieldsProps {
  row: DraftRow;
  onChange: (fields: Partial<DraftRow>) => void;
}

export function RowDetailFields({ row, onChange }: RowDetailFieldsProps): ReactElement[] {
  const { t } = useTranslation();
  // Only a file supplies these fields; they stay while the user empties them.
  const [detailNames] = useState(() => DETAIL_NAMES.filter((name) => row[name] !== ''));

  return detailNames.map((name) => (
    <TextField
      key={name}
      label={t(`import.editor.${name}`)}
      value={row[name]}
      multiline={name === 'notes'}
      error={
        row[name].length > DETAIL_LIMITS[name]
          ? t('common.tooLong', { count: DETAIL_LIMITS[name] })
          : undefined
      }
      onChangeText={(text) => onChange({ [name]: text })}
    />
  ));
}
