import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ProfileRecords } from '@/domain/records/record_types';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { useFormatter } from '@/i18n/formatter_context';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { StatusRow } from '../../components/status_row';
import { RowVisitActions } from '../../reminders/components/row_visit_actions';
import { useRowTitle } from '../hooks/use_row_title';
import { describeCategory, describeDosePosition, describeRowStatus } from '../row_description';
import { OpenRowActions, type RowPageName, SkippedRowActions } from './row_actions';
import { RowFacts } from './row_facts';
import { RowNotices } from './row_notices';

interface RowDetailSheetProps {
  records: ProfileRecords;
  row: ScheduleRow;
  onClose: () => void;
}

export function RowDetailSheet({ records, row, onClose }: RowDetailSheetProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const getRowTitle = useRowTitle(records.doses);
  const profileId = records.profile.id;

  function openPage(pageName: RowPageName): void {
    onClose();
    navigation.navigate(pageName, { profileId, rowKey: row.key });
  }

  function openDose(doseId: string): void {
    onClose();
    navigation.navigate('DoseDetail', { profileId, doseId });
  }

  function renderActions(): ReactElement | null {
    const { doseId } = row;
    if (doseId) {
      return <Button label={t('schedule.detail.viewDose')} onPress={() => openDose(doseId)} />;
    }
    if (!canEdit) return null;
    return isOpenStatus(row.status) ? (
      <OpenRowActions onOpenPage={openPage} />
    ) : (
      <SkippedRowActions row={row} onOpenPage={openPage} onClose={onClose} />
    );
  }

  return (
    <Sheet title={getRowTitle(row)} footer={renderActions()} onClose={onClose}>
      <StatusRow
        {...describeRowStatus(row, formatter, today)}
        title={describeDosePosition(t, row)}
        badges={[describeCategory(t, row.category)]}
      />
      <RowNotices row={row} onOpenDose={openDose} />
      <RowVisitActions records={records} row={row} onOpenPage={openPage} />
      <RowFacts row={row} />
    </Sheet>
  );
}
