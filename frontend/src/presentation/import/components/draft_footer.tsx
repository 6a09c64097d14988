import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionDialog } from '../../components/action_dialog';
import { CardList } from '../../components/card';
import { ListRow } from '../../components/list_row';
import { Column } from '../../components/stack';
import { Text } from '../../components/text';
import { SPACING } from '../../theme/metrics';

interface DraftFooterProps {
  onImportDigital: () => void;
  onDiscard: () => Promise<void>;
}

export function DraftFooter({ onImportDigital, onDiscard }: DraftFooterProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Column gap="sm" style={styles.footer}>
      <CardList>
        <ListRow icon="qrcode-scan" title={t('import.paper.digital')} onPress={onImportDigital} />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('import.paper.discard')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </CardList>
      <Text variant="caption" align="center">
        {t('import.paper.draftKept')}
      </Text>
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

const styles = StyleSheet.create({ footer: { marginTop: SPACING.lg } });
