import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import type { ProfileRecords } from '@/domain/records/record_types';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { useFormatter } from '@/i18n/formatter_context';

import { Button } from '../../components/button';
import { CardList } from '../../components/card';
import { CountryField } from '../../components/country_picker';
import { ListRow } from '../../components/list_row';
import { ProfileGuard } from '../../components/profile_guard';
import { Screen } from '../../components/screen';
import { useToast } from '../../components/toast';
import { describeDateError } from '../../forms/date_rules';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useDiscardGuard } from '../../hooks/use_discard_guard';
import type { PageProps } from '../../navigation/route_types';
import { PastVaccineChecklist } from '../components/past_vaccine_checklist';
import { usePastVaccineSelection } from '../hooks/use_past_vaccine_selection';

interface PastVaccinesFormProps {
  records: ProfileRecords;
  schedule: Schedule;
}

function PastVaccinesForm({ records, schedule }: PastVaccinesFormProps): ReactElement {
  const { profile } = records;
  const formatter = useFormatter();
  const { t } = formatter;
  const showToast = useToast();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { runAction, isRunning } = useActionRunner();
  const checklist = usePastVaccineSelection(records, schedule);
  const count = checklist.checkedCount;
  const { discardDialog, closePage } = useDiscardGuard(count > 0);

  async function saveVaccines(): Promise<void> {
    if (checklist.dateError) {
      showToast(describeDateError(formatter, checklist.dateError), 'error');
      return;
    }
    await checklist.saveSelection();
    if (count > 0) haptics.play('success');
    closePage(count > 0 ? t('schedule.updated') : undefined);
  }

  return (
    <Screen
      title={t('profile.pastVaccines.title')}
      leading="close"
      footer={
        <Button
          variant={count > 0 ? 'primary' : 'secondary'}
          label={count > 0 ? t('profile.pastVaccines.save', { count }) : t('common.done')}
          isLoading={isRunning}
          onPress={() => void runAction(saveVaccines)}
        />
      }
    >
      <CardList>
        <ListRow
          icon="camera-outline"
          title={t('profile.pastVaccines.importPaper')}
          onPress={() => navigation.navigate('ImportPaper', { profileId: profile.id })}
        />
      </CardList>
      {profile.kind === 'human' && (
        <CountryField
          label={t('profile.pastVaccines.country')}
          value={checklist.country}
          onChange={checklist.setCountry}
        />
      )}
      <PastVaccineChecklist
        records={records}
        vaccines={checklist.vaccines}
        selection={checklist.selection}
        onChange={checklist.setSelection}
      />
      {discardDialog}
    </Screen>
  );
}

export function PastVaccinesPage({ route }: PageProps<'PastVaccines'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ProfileGuard title={t('profile.pastVaccines.title')} profileId={route.params.profileId}>
      {(records, schedule) => <PastVaccinesForm records={records} schedule={schedule} />}
    </ProfileGuard>
  );
}
