import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFamilyViews } from '@/store/hooks/family_hooks';
import { useServices } from '@/store/services_context';

import { Banner } from '../../components/banner';

/** Counts what exists only on this device. `onLeave` runs before the export page opens. */
export function DataLossWarning({ onLeave }: { onLeave: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The subscription updates the counts when a sync finishes while the warning is shown.
  useFamilyViews();
  const { pendingChangeCount, photoCount } = useServices().auth.getSignOutWarning();
  const lines = [
    pendingChangeCount > 0 && t('settings.signOut.pendingChanges', { count: pendingChangeCount }),
    photoCount > 0 && t('settings.signOut.photos', { count: photoCount }),
  ].filter(Boolean);

  function openExport(): void {
    onLeave();
    navigation.navigate('ExportRestore');
  }

  if (lines.length === 0) return null;
  return (
    <Banner
      variant="warning"
      message={lines.join('\n')}
      actions={[{ label: t('settings.signOut.exportFirst'), onPress: openExport }]}
    />
  );
}
