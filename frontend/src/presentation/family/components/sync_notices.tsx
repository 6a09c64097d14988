import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n/translate_error';
import { useFamilyViews } from '@/store/hooks/family_hooks';
import { useNotices } from '@/store/hooks/sync_hooks';
import { useServices } from '@/store/services_context';

import { Banner } from '../../components/banner';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';

/** A rejection has a banner until it is resolved, so its notice is a toast over other pages. */
function useRejectionToast(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const notice = useNotices().find(({ code }) => code === 'change_rejected');
  useEffect(() => {
    if (!notice) return;
    if (!navigation.isFocused()) {
      showToast(t('family.notices.change_rejected', { family: notice.familyName }), 'error');
    }
    services.notices
      .dismiss(notice.id)
      .catch((error: unknown) => showToast(translateError(t, error), 'error'));
  }, [notice, navigation, services, showToast, t]);
}

/** What sync did to, or could not do with, the records of any of the user's families. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const notices = useNotices().filter(({ code }) => code !== 'change_rejected');
  const rejectingViews = useFamilyViews().filter((view) => view.rejectedChanges.length > 0);
  const { runAction } = useActionRunner();
  useRejectionToast();

  async function reviewRejectedChanges(familyId: string): Promise<void> {
    await services.families.setActive(familyId);
    navigation.navigate('RejectedChanges');
  }

  return (
    <>
      {notices.map(({ id, code, familyName }) => (
        <Banner
          key={id}
          variant="warning"
          message={t(`family.notices.${code}`, { family: familyName })}
          actions={[
            {
              label: t('common.dismiss'),
              onPress: () => runAction(() => services.notices.dismiss(id)),
            },
          ]}
        />
      ))}
      {rejectingViews.map(({ summary, rejectedChanges }) => (
        <Banner
          key={summary.id}
          variant="error"
          icon="cloud-alert-outline"
          message={t('family.rejected.summary', {
            count: rejectedChanges.length,
            family: summary.name,
          })}
          actions={[
            {
              label: t('family.rejected.review'),
              onPress: () => runAction(() => reviewRejectedChanges(summary.id)),
            },
          ]}
        />
      ))}
    </>
  );
}
