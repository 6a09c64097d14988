import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveFamily } from '@/store/hooks/family_hooks';
import { useServices } from '@/store/services_context';

import { ConfirmDialog } from '../../components/confirm_dialog';

/** Opens over any page at the moment that the owner makes this user a viewer. */
export function ViewOnlyDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { replicas } = useServices();
  const family = useActiveFamily();
  const [demotedFamilyId, setDemotedFamilyId] = useState<string | null>(null);

  useEffect(
    () =>
      replicas.store.subscribe((state, previousState) => {
        const current = state.activeView?.summary;
        const previous = previousState.activeView?.summary;
        if (
          current?.role === 'viewer' &&
          previous?.id === current.id &&
          previous.role !== 'viewer'
        ) {
          setDemotedFamilyId(current.id);
        }
      }),
    [replicas],
  );

  if (family?.role !== 'viewer' || family.id !== demotedFamilyId) return null;
  const close = (): void => setDemotedFamilyId(null);
  return (
    <ConfirmDialog
      icon="eye-outline"
      title={t('family.notices.viewOnlyTitle', { family: family.name })}
      message={t('family.notices.viewOnlyMessage')}
      confirmLabel={t('common.ok')}
      cancelLabel={null}
      onConfirm={close}
      onCancel={close}
    />
  );
}
