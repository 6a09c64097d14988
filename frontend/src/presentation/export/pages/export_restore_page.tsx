import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveFamily, useCanEdit, useIsFamilyLoading } from '@/store/hooks/family_hooks';

import { LoadingState } from '../../components/empty_state';
import { Screen } from '../../components/screen';
import { ExportSection } from '../components/export_section';
import { RestoreSection } from '../components/restore_section';

export function ExportRestorePage(): ReactElement {
  const { t } = useTranslation();
  const family = useActiveFamily();
  const canEdit = useCanEdit();
  // Before the first pull ends, an export would be partial and a restore would overwrite records.
  const isLoading = useIsFamilyLoading();
  return (
    <Screen title={t('export.backup.title')}>
      {family && !isLoading ? (
        <>
          <ExportSection family={family} />
          {canEdit && <RestoreSection family={family} />}
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
