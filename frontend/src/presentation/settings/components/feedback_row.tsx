import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';

import { ActionDialog } from '../../components/action_dialog';
import { ListRow } from '../../components/list_row';

export function FeedbackRow(): ReactElement {
  const { t } = useTranslation();
  const { buildConfig, clipboard, links } = useAdapters();
  const { feedbackEmail, version } = buildConfig;
  const [isAddressShown, setIsAddressShown] = useState(false);

  async function composeFeedback(): Promise<void> {
    const subject = t('settings.feedback.subject', { version });
    const hasMailApp = await links.composeMail({ recipient: feedbackEmail, subject, body: '' });
    setIsAddressShown(!hasMailApp);
  }

  return (
    <>
      <ListRow
        icon="email-outline"
        title={t('settings.feedback.title')}
        onPress={() => void composeFeedback()}
      />
      {isAddressShown && (
        <ActionDialog
          icon="email-outline"
          title={t('settings.feedback.noMailTitle')}
          message={t('settings.feedback.noMailMessage', { email: feedbackEmail })}
          confirmLabel={t('settings.feedback.copy')}
          cancelLabel={t('common.close')}
          successMessage={t('settings.feedback.copied')}
          action={() => clipboard.writeText(feedbackEmail)}
          onClose={() => setIsAddressShown(false)}
        />
      )}
    </>
  );
}
