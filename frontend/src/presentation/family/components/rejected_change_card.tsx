import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/formatter_context';
import { joinDetails } from '@/i18n/text_lists';
import { translateErrorCode } from '@/i18n/translate_error';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useProfileRecords } from '@/store/hooks/record_hooks';
import type { RejectedChange } from '@/store/replica/family_view';
import type { SyncedRecord } from '@/store/replica/replica_schemas';
import { useServices } from '@/store/services_context';

import { ActionDialog } from '../../components/action_dialog';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { SPACING } from '../../theme/metrics';

function getProfileId(record: SyncedRecord): string {
  return 'profileId' in record ? record.profileId : record.id;
}

/** "Mia · Infanrix hexa · 2 Dec 2026" */
function useRecordDescription(record: SyncedRecord): string {
  const formatter = useFormatter();
  const { getDoseName, getDiseaseName } = useCatalogueNames();
  const profileName = useProfileRecords(getProfileId(record))?.profile.name;
  const parts = ['name' in record ? record.name : profileName];
  if ('dateGiven' in record)
    parts.push(getDoseName(record), formatter.formatDate(record.dateGiven));
  if ('diseaseId' in record) parts.push(getDiseaseName(record.diseaseId));
  if ('onset' in record) parts.push(formatter.formatInstant(record.onset));
  if ('date' in record) parts.push(formatter.formatDate(record.date));
  if ('departure' in record) parts.push(formatter.formatDate(record.departure));
  return joinDetails(parts);
}

/** Returns the function that opens the page on which the record is edited, if there is one. */
function useEditAction({ type, record }: RejectedChange): (() => void) | null {
  const navigation = useNavigation();
  const profileId = getProfileId(record);
  const hasProfile = useProfileRecords(profileId) !== undefined;
  if (!useCanEdit() || record.deleted) return null;
  if (type === 'family')
    return () => navigation.navigate('Tabs', { screen: 'Family' }, { pop: true });
  if (type === 'travelPlan') return () => navigation.navigate('Travel', { planId: record.id });
  if (!hasProfile) return null;
  if (type === 'profile') return () => navigation.navigate('ProfileForm', { profileId });
  if (type === 'dose')
    return () => navigation.navigate('LogDose', { profileId, doseId: record.id });
  if ('doseId' in record) {
    const params = { profileId, doseId: record.doseId, reactionId: record.id };
    return () => navigation.navigate('ReactionForm', params);
  }
  return () => navigation.navigate('Profile', { profileId });
}

export function RejectedChangeCard({ change }: { change: RejectedChange }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const description = useRecordDescription(change.record);
  const openEditor = useEditAction(change);
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <Card style={{ paddingBottom: SPACING.xs }}>
      <Column>
        <Text variant="row">{t(`family.rejected.types.${change.type}`)}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </Column>
      <Banner variant="error" message={translateErrorCode(t, change.code)} />
      <Row gap="xl" isWrapping>
        {openEditor && (
          <Button
            variant="link"
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={openEditor}
          />
        )}
        <Button
          variant="dangerLink"
          icon="trash-can-outline"
          label={t('common.discard.confirm')}
          onPress={() => setIsDiscarding(true)}
        />
      </Row>
      {isDiscarding && (
        <ActionDialog
          isDestructive
          icon="trash-can-outline"
          title={t('family.rejected.discardTitle')}
          message={t('family.rejected.discardMessage')}
          confirmLabel={t('common.discard.confirm')}
          action={() => services.records.discardRejectedChange(change.record.id)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}
