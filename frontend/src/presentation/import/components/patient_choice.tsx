import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { PatientImport } from '@/domain/import/patient_import';
import type { Profile } from '@/domain/records/record_types';
import { useFormatter } from '@/i18n/formatter_context';

import { Screen } from '../../components/screen';
import { Column } from '../../components/stack';
import { StatusRow } from '../../components/status_row';
import { Text } from '../../components/text';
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

  function renderPatient(patient: PatientImport): ReactElement {
    const isSameBirthDate = patient.birthDates.includes(profile.birthDate);
    const birthDate = isSameBirthDate ? profile.birthDate : patient.birthDates[0];
    return (
      <StatusRow
        tone={isSameBirthDate ? 'completed' : 'neutral'}
        title={patient.name || t('import.digital.unnamed')}
        subtitle={birthDate && t('import.digital.born', { date: formatter.formatDate(birthDate) })}
        status={t('import.review.rowCount', { count: patient.rows.length })}
        onPress={() => onChoose(patient)}
      />
    );
  }

  return (
    <Screen title={t('import.digital.title')} leading="close" isScrollable={false}>
      <FlatList
        data={patients}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="xs" style={styles.heading}>
            <Text variant="title" role="heading">
              {t('import.digital.whoTitle', { name: profile.name })}
            </Text>
            <Text color="secondary">{t('import.digital.whoMessage')}</Text>
          </Column>
        }
        renderItem={({ item }) => renderPatient(item)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: PAGE_MARGIN },
  heading: { marginBottom: SPACING.sm },
});
