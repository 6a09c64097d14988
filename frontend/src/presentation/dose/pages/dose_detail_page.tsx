import type { ReactElement } from 'react';

import { validateEventDate } from '@/domain/schedule/date_validation';
import { useFormatter } from '@/i18n/formatter_context';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useProfileRecords } from '@/store/hooks/record_hooks';
import { useProfileSchedule, useToday } from '@/store/hooks/schedule_hooks';
import { useServices } from '@/store/services_context';

import { Banner } from '../../components/banner';
import { CardList } from '../../components/card';
import { DeleteRecordButton } from '../../components/delete_record_button';
import { IconCircle } from '../../components/icon';
import { ListRow } from '../../components/list_row';
import { NotFoundScreen } from '../../components/not_found_screen';
import { ProfileHeading } from '../../components/profile_heading';
import { Screen } from '../../components/screen';
import { useToast } from '../../components/toast';
import { describeDateError } from '../../forms/date_rules';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import type { PageProps } from '../../navigation/route_types';
import { describeDoseWarning } from '../../schedule/row_explanation';
import { DoseFacts } from '../components/dose_facts';
import { DosePhotos } from '../components/dose_photos';
import { ReactionsSection } from '../components/reactions_section';

export function DoseDetailPage({ navigation, route }: PageProps<'DoseDetail'>): ReactElement {
  const { profileId, doseId } = route.params;
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const services = useServices();
  const names = useCatalogueNames();
  const showToast = useToast();
  const canEdit = useCanEdit();
  const records = useProfileRecords(profileId);
  const warning = useProfileSchedule(profileId)?.doseEvaluations.get(doseId)?.warning;
  const dose = records?.doses.find(({ id }) => id === doseId);

  if (!records || !dose) {
    return <NotFoundScreen title={t('dose.detail.title')} />;
  }

  async function deleteDose(): Promise<void> {
    await services.records.delete('dose', doseId);
    showToast(t('dose.detail.deleted'));
    navigation.goBack();
  }

  const { vaccineId } = dose;
  // A restore, or another member's concurrent edit of the profile, can leave an impossible date.
  const dateError = validateEventDate(dose.dateGiven, records.profile, today);
  const editAction = {
    label: t('dose.form.editTitle'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('LogDose', { profileId, doseId }),
  } as const;
  return (
    <Screen title={t('dose.detail.title')} action={canEdit ? editAction : undefined}>
      <ProfileHeading profile={records.profile} />
      <CardList>
        <ListRow
          leading={<IconCircle name="check-bold" tone="completed" />}
          title={names.getDoseName(dose)}
          subtitle={names.formatDiseaseList(dose.diseaseIds)}
          onPress={
            vaccineId ? () => navigation.navigate('VaccineDetail', { vaccineId }) : undefined
          }
        />
      </CardList>
      {dateError && <Banner variant="error" message={describeDateError(formatter, dateError)} />}
      {warning && <Banner variant="warning" message={describeDoseWarning(t, warning)} />}
      <DoseFacts profile={records.profile} dose={dose} />
      <DosePhotos dose={dose} />
      <ReactionsSection records={records} dose={dose} />
      {canEdit && (
        <DeleteRecordButton
          label={t('dose.detail.delete')}
          dialogTitle={t('dose.detail.deleteTitle')}
          dialogMessage={t('dose.detail.deleteMessage')}
          onDelete={deleteDose}
        />
      )}
    </Screen>
  );
}
