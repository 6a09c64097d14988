import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionDialog } from '../../components/action_dialog';
import { Button } from '../../components/button';
import { Column } from '../../components/stack';
import { Text } from '../../components/text';

interface DraftFooterProps {
  onImportDigital: () => void;
  onDiscard: () => Promise<void>;
}

export function DraftFooter({ onImportDigital, onDiscard }: DraftFooterProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Column>
      <Text variant="caption" align="center">
        {t('import.paper.draftKept')}
      </Text>
      <Button
        variant="dangerLink"
        label={t('import.paper.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <Button variant="link" label={t('import.paper.digital')} onPress={onImportDigital} />
      {isConfirming && (
        <ActionDialog
          isDestructive
          icon="trash-can-outline"
          title={t('import.paper.discardTitle')}
          message={t('import.paper.discardMessage')}
          confirmLabel={t('common.discard.confirm')}
          action={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
