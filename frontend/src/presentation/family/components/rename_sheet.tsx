import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilySummary } from '@/store/replica/replica_schemas';
import { useServices } from '@/store/services_context';

import { NameSheet } from '../../components/name_sheet';
import { createFamilyNameSchema } from '../family_name_schema';

interface RenameSheetProps {
  family: FamilySummary;
  onClose: () => void;
}

export function RenameSheet({ family, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <NameSheet
      title={t('family.manage.rename')}
      label={t('onboarding.newFamily.name')}
      initialName={family.name}
      nameSchema={createFamilyNameSchema(t)}
      onSave={(name) => services.records.updateFamily({ name })}
      onClose={onClose}
    />
  );
}
