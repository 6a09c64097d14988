import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { Row } from '../../components/stack';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { SPACING } from '../../theme/metrics';

/** The pages that take a profile and a row. */
export type RowPageName = 'LogDose' | 'SkipDose' | 'BookAppointment' | 'LogVisit';

interface OpenRowActionsProps {
  onOpenPage: (pageName: RowPageName) => void;
}

export function OpenRowActions({ onOpenPage }: OpenRowActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={styles.buttons}>
      <Button
        variant="secondary"
        label={t('schedule.detail.skip')}
        onPress={() => onOpenPage('SkipDose')}
        style={styles.button}
      />
      <Button
        icon="check"
        label={t('schedule.detail.logDose')}
        onPress={() => onOpenPage('LogDose')}
        style={styles.button}
      />
    </Row>
  );
}

interface SkippedRowActionsProps extends OpenRowActionsProps {
  row: ScheduleRow;
  onClose: () => void;
}

/** For a row that was skipped or reported as given without a date. */
export function SkippedRowActions(props: SkippedRowActionsProps): ReactElement {
  const { row, onOpenPage, onClose } = props;
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const { runAction, isRunning } = useActionRunner();

  async function undoSkip(): Promise<void> {
    const tombstones = row.items.flatMap(({ skip }) => (skip ? { ...skip, deleted: true } : []));
    await services.records.save({ skip: tombstones });
    onClose();
    showToast(t('schedule.updated'));
  }

  return (
    <Row isWrapping style={styles.buttons}>
      <Button
        variant="secondary"
        icon="undo"
        label={t('schedule.detail.undo')}
        isLoading={isRunning}
        onPress={() => void runAction(undoSkip)}
        style={styles.button}
      />
      {row.isReported && (
        <Button
          label={t('schedule.detail.addDate')}
          onPress={() => onOpenPage('LogDose')}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { rowGap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
