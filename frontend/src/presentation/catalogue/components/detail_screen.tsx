import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Vaccine } from '@/domain/catalogue/catalogue_model';

import { Screen } from '../../components/screen';
import { SectionHeader } from '../../components/section_header';
import { Column } from '../../components/stack';
import { Text } from '../../components/text';
import { SPACING } from '../../theme/metrics';
import { useEntryNavigation } from '../hooks/use_entry_navigation';
import { EntryList } from './entry_list';
import { VaccineRow } from './vaccine_row';

interface DetailScreenProps {
  title: string;
  children: ReactNode;
  listTitle: string;
  /** Listed after `children`. A disease can have hundreds. */
  vaccines: readonly Vaccine[];
}

export function DetailScreen({
  title,
  children,
  listTitle,
  vaccines,
}: DetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const { openVaccine } = useEntryNavigation();
  return (
    <Screen title={title} isScrollable={false}>
      <EntryList
        entries={vaccines}
        renderRow={(vaccine) => (
          <VaccineRow vaccine={vaccine} onPress={() => openVaccine(vaccine.id)} />
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            {children}
            <Text variant="caption">{t('common.disclaimer')}</Text>
            {vaccines.length > 0 && <SectionHeader title={listTitle} count={vaccines.length} />}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
