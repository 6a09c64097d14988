import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';

import { useCatalogueNames } from '../../catalogue/use_catalogue_names';
import { Avatar } from '../../components/avatar';
import { StatusRow } from '../../components/status_row';
import {
  describeDosePosition,
  describeRowStatus,
  listWarningBadges,
} from '../../schedule/row_description';
import type { FamilyDose } from '../next_doses';

export function FamilyDoseRow({ profile, row }: FamilyDose): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useCatalogueNames();
  return (
    <StatusRow
      {...describeRowStatus(row, useFormatter(), useToday())}
      title={
        row.vaccineId
          ? names.getVaccineName(row.vaccineId)
          : names.formatDiseaseList(row.diseaseIds)
      }
      subtitle={`${profile.name} · ${describeDosePosition(t, row)}`}
      badges={listWarningBadges(t, row)}
      leading={<Avatar profile={profile} size={30} />}
      onPress={() => navigation.navigate('Profile', { profileId: profile.id, rowKey: row.key })}
    />
  );
}
