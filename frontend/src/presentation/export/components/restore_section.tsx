import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateConflict } from '@/domain/export/date_conflicts';
import {
  EXPORT_FILE_BYTE_LIMIT,
  readExportFile,
  type ExportFile,
} from '@/domain/export/export_file';
import { countRecords, type RestorePlan } from '@/domain/export/restore_plan';
import { useFormatter } from '@/i18n/formatter_context';
import type { FamilySummary } from '@/store/replica/replica_schemas';

import { ActionDialog } from '../../components/action_dialog';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { useToast } from '../../components/toast';
import { useFileReader } from '../../import/hooks/use_file_reader';
import { useRestore } from '../hooks/use_restore';
import { BackupCard } from './backup_card';
import { DateConflictsBanner } from './date_conflicts_banner';
import { RestoreCounts } from './restore_counts';

interface PendingRestore {
  file: ExportFile;
  plan: RestorePlan;
  conflicts: DateConflict[];
}

export function RestoreSection({ family }: { family: FamilySummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showToast = useToast();
  const { planAgainstFamily, listConflicts, restoreFile } = useRestore(family.id);
  const [pending, setPending] = useState<PendingRestore | null>(null);

  const { chooseFile, isReading, refusal } = useFileReader(EXPORT_FILE_BYTE_LIMIT, (bytes) => {
    const file = readExportFile(bytes);
    const plan = planAgainstFamily(file);
    if (countRecords(plan.records) + plan.photos.length > 0) {
      setPending({ file, plan, conflicts: listConflicts(plan) });
    } else {
      showToast(t('export.backup.nothingMissing'), 'info');
    }
  });

  return (
    <BackupCard
      icon="backup-restore"
      title={t('export.backup.restoreTitle')}
      message={t('export.backup.restoreMessage')}
    >
      {refusal && <Banner variant="error" title={t('export.backup.refused')} message={refusal} />}
      <Button
        variant="secondary"
        label={t('export.backup.restore')}
        isLoading={isReading}
        onPress={chooseFile}
      />
      {pending && (
        <ActionDialog
          icon="backup-restore"
          title={t('export.backup.confirmTitle', {
            date: formatter.formatDate(pending.file.exportedOn),
          })}
          message={
            pending.plan.isSameFamily
              ? t('export.backup.confirmSameFamily')
              : t('export.backup.confirmOtherFamily', {
                  source: pending.file.family.name,
                  family: family.name,
                })
          }
          confirmLabel={t('export.backup.confirm')}
          successMessage={t('export.backup.restored')}
          action={() => restoreFile(pending.file)}
          onClose={() => setPending(null)}
        >
          <RestoreCounts plan={pending.plan} />
          <DateConflictsBanner conflicts={pending.conflicts} />
        </ActionDialog>
      )}
    </BackupCard>
  );
}
