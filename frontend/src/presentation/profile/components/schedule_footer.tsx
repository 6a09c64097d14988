import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/records/record_types';
import type { Schedule } from '@/domain/schedule/schedule_types';

import { CardList } from '../../components/card';
import { Column } from '../../components/stack';
import { Text } from '../../components/text';
import { InformationSection } from '../../schedule/components/information_section';
import { SourceRow } from '../../schedule/components/source_row';
import { EmptySchedule } from './empty_schedule';

interface ScheduleFooterProps {
  profile: Profile;
  schedule: Schedule;
}

export function ScheduleFooter({ profile, schedule }: ScheduleFooterProps): ReactElement {
  const { t } = useTranslation();
  const { rows, information, source } = schedule;
  return (
    <Column gap="md">
      {rows.length === 0 && <EmptySchedule profile={profile} />}
      {information.length > 0 && <InformationSection kind={profile.kind} items={information} />}
      {source && rows.length > 0 && (
        <CardList>
          <SourceRow source={source} />
        </CardList>
      )}
      <Text variant="caption" align="center">
        {t('common.disclaimer')}
      </Text>
    </Column>
  );
}
