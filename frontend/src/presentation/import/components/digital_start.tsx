import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { importFile, importHealthCard } from '@/domain/import/file_import';
import type { ImportContext, PatientImport } from '@/domain/import/patient_import';
import { LIMITS } from '@/domain/records/limits';
import { createId } from '@/domain/records/record_ids';
import type { Profile } from '@/domain/records/record_types';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';

import { useCatalogueTerms } from '../../catalogue/hooks/use_catalogue_terms';
import { Button } from '../../components/button';
import { CardList } from '../../components/card';
import { EmptyState, LoadingState } from '../../components/empty_state';
import { ListRow } from '../../components/list_row';
import { Screen } from '../../components/screen';
import { Column } from '../../components/stack';
import { useCountryDateOrder } from '../hooks/use_country_date_order';
import { useFileReader } from '../hooks/use_file_reader';
import { CardScanner } from './card_scanner';

interface FileStatusProps {
  profile: Profile;
  isReading: boolean;
  refusal: string | null;
}

function FileStatus({ profile, isReading, refusal }: FileStatusProps): ReactElement {
  const { t } = useTranslation();
  if (isReading) return <LoadingState />;
  if (refusal) {
    return (
      <Column role="alert" style={styles.refusal}>
        <EmptyState
          illustration="file-alert-outline"
          title={t('import.digital.refused')}
          message={refusal}
        />
      </Column>
    );
  }
  return (
    <EmptyState
      illustration="file-import-outline"
      title={t('import.digital.introTitle', { name: profile.name })}
      message={t('import.digital.introMessage')}
    />
  );
}

interface DigitalStartProps {
  profile: Profile;
  onRead: (patients: PatientImport[]) => void;
}

/** Reads a file or a QR code, and stays in view with the reason if it is refused. */
export function DigitalStart({ profile, onRead }: DigitalStartProps): ReactElement {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const context: ImportContext = {
    catalogue: useDataset().getCatalogue(),
    recipient: profile,
    terms: useCatalogueTerms(),
    today: useToday(),
    dateOrder: useCountryDateOrder(profile.country),
    createRowId: createId,
  };
  const { chooseFile, isReading, refusal } = useFileReader(LIMITS.importedFileBytes, (bytes) =>
    onRead(importFile(bytes, context)),
  );

  if (isScanning) {
    const chooseFileInstead = (): void => {
      setIsScanning(false);
      chooseFile();
    };
    return (
      <Screen
        title={t('import.digital.scan')}
        leading="close"
        footer={
          <Button
            variant="secondary"
            icon="file-outline"
            label={t('import.digital.chooseFileInstead')}
            onPress={chooseFileInstead}
          />
        }
      >
        <CardScanner onScanned={(credential) => onRead(importHealthCard(credential, context))} />
      </Screen>
    );
  }

  return (
    <Screen title={t('import.digital.title')} leading="close">
      <FileStatus profile={profile} isReading={isReading} refusal={refusal} />
      <CardList>
        <ListRow
          icon="file-outline"
          title={t('import.digital.chooseFile')}
          subtitle={t('import.digital.chooseFileHint')}
          onPress={chooseFile}
        />
        {profile.kind === 'human' && (
          <ListRow
            icon="qrcode-scan"
            title={t('import.digital.scan')}
            subtitle={t('import.digital.scanHint')}
            onPress={() => setIsScanning(true)}
          />
        )}
      </CardList>
    </Screen>
  );
}

const styles = StyleSheet.create({ refusal: { flexGrow: 1 } });
