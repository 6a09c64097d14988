import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFamilySchedules } from '@/store/hooks/schedule_hooks';

import { Banner } from '../../components/banner';
import { SectionHeader } from '../../components/section_header';
import { Column } from '../../components/stack';
import { listOpenDoses } from '../next_doses';
import { FamilyDoseRow } from './family_dose_row';

const NEXT_DOSE_COUNT = 5;

export function NextDosesSection(): ReactElement {
  const { t } = useTranslation();
  const nextDoses = listOpenDoses(useFamilySchedules()).slice(0, NEXT_DOSE_COUNT);
  return (
    <Column gap="sm">
      <SectionHeader title={t('home.nextDoses')} />
      {nextDoses.length === 0 && <Banner message={t('home.nothingPlanned')} />}
      {nextDoses.map(({ profile, row }) => (
        <FamilyDoseRow key={profile.id + row.key} profile={profile} row={row} />
      ))}
    </Column>
  );
}
