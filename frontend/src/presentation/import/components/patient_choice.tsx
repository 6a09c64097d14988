import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { PatientImport } from '@/domain/import/patient_import';
import type { Profile } from '@/domain/records/record_types';
import { useFormatter } from '@/i18n/formatter_context';

import { Avatar, IconAvatar } from '../../components/avatar';
import { EmptyState } from '../../components/empty_state';
import { ListRow } from '../../components/list_row';
import { Screen } from '../../components/screen';
import { RowCard } from '../../family/components/row_card';
import { PAGE_MARGIN, SPACING } from '../../theme/metrics';

interface PatientChoiceProps {
  profile: Profile;
  patients: readonly PatientImport[];
  onChoose: (patient: PatientImport) => void;
}

/** Asks whose rows to import from a file that has several patients. */
export function PatientChoice({ profile, patients, onChoose }: PatientChoiceProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function renderPatient(patient: PatientImport, index: number): ReactElement {
    const isSameBirthDate = patient.birthDates.includes(profile.birthDate);
    const birthDate = isSameBirthDate ? profile.birthDate : patient.birthDates[0];
    return (
      <RowCard>
        <ListRow
          leading={
            isSameBirthDate ? (
              <Avatar profile={profile} />
            ) : (
              <IconAvatar icon="account" colorIndex={profile.avatarColorIndex + index + 1} />
            )
          }
          title={patient.name || t('import.digital.unnamed')}
          subtitle={
            birthDate && t('import.digital.born', { date: formatter.formatDate(birthDate) })
          }
          value={t('import.review.rowCount', { count: patient.rows.length })}
          onPress={() => onChoose(patient)}
        />
      </RowCard>
    );
  }

  return (
    <Screen title={t('import.digital.title')} leading="close" isScrollable={false}>
      <FlatList
        data={patients}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <EmptyState
            illustration="account-search-outline"
            title={t('import.digital.whoTitle', { name: profile.name })}
            message={t('import.digital.whoMessage')}
          />
        }
        renderItem={({ item, index }) => renderPatient(item, index)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: PAGE_MARGIN },
});
