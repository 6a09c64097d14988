import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import type { ProfileRecords } from '@/domain/records/record_types';
import { listPastVaccines } from '@/domain/schedule/past_vaccines';
import { useProfileRecords } from '@/store/hooks/record_hooks';
import { useDataset, useProfileSchedule, useToday } from '@/store/hooks/schedule_hooks';
import { useUserId } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { CardList } from '../../components/card';
import { CountryField } from '../../components/country_picker';
import { EmptyState } from '../../components/empty_state';
import { ListRow } from '../../components/list_row';
import { NotFoundScreen } from '../../components/not_found_screen';
import { Screen } from '../../components/screen';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { useDiscardGuard } from '../../hooks/use_discard_guard';
import type { PageProps } from '../../navigation/route_types';
import { PastVaccineChecklist } from '../components/past_vaccine_checklist';
import { createPastVaccineBatch, type PastVaccineSelection } from '../past_vaccine_records';

function PastVaccinesForm({ records }: { records: ProfileRecords }): ReactElement {
  const { profile } = records;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const services = useServices();
  const showToast = useToast();
  const dataset = useDataset();
  const today = useToday();
  const schedule = useProfileSchedule(profile.id);
  const userId = useUserId();
  const { formatDiseaseList } = useCatalogueNames();
  const { runAction, isRunning } = useActionRunner();
  const [country, setCountry] = useState(profile.birthCountry ?? profile.country);
  // A key names a different dose in another country's schedule, so each has its own selection.
  const [selections, setSelections] = useState<Record<string, PastVaccineSelection>>({});
  const selection: PastVaccineSelection = selections[country] ?? new Map();
  const vaccines = useMemo(
    () => listPastVaccines(records, dataset, today, country, schedule),
    [records, dataset, today, country, schedule],
  );
  const tickedVaccines = vaccines.filter(
    ({ key, isRecorded }) => selection.has(key) && !isRecorded,
  );
  const count = tickedVaccines.length;
  const { discardDialog, closePage } = useDiscardGuard(count > 0);

  async function saveVaccines(): Promise<void> {
    const context = { records, dataset, today, userId, formatDiseaseList };
    await services.records.save(createPastVaccineBatch(context, tickedVaccines, selection));
    closePage();
    if (count > 0) {
      haptics.play('success');
      showToast(t('schedule.updated'));
    }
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
          value={country}
          onChange={setCountry}
        />
      )}
      {vaccines.length === 0 && (
        <EmptyState
          illustration="playlist-check"
          title={t('profile.pastVaccines.emptyTitle')}
          message={t('profile.pastVaccines.emptyMessage')}
        />
      )}
      <PastVaccineChecklist
        profile={profile}
        vaccines={vaccines}
        selection={selection}
        onChange={(nextSelection) => setSelections({ ...selections, [country]: nextSelection })}
      />
      {discardDialog}
    </Screen>
  );
}

export function PastVaccinesPage({ route }: PageProps<'PastVaccines'>): ReactElement {
  const { t } = useTranslation();
  const records = useProfileRecords(route.params.profileId);
  if (!records) return <NotFoundScreen title={t('profile.pastVaccines.title')} />;
  return <PastVaccinesForm records={records} />;
}
