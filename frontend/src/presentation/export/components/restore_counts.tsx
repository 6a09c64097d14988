import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countRecords, type RestorePlan } from '@/domain/export/restore_plan';

import { IconCircle } from '../../components/icon';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';

/** What a restore would add, by kind. */
export function RestoreCounts({ plan }: { plan: RestorePlan }): ReactElement {
  const { t } = useTranslation();
  const { profile, dose } = plan.records;
  const otherCount = countRecords(plan.records) - profile.length - dose.length;
  const counts = [
    { kind: 'profiles', icon: 'account-group-outline', count: profile.length },
    { kind: 'doses', icon: 'needle', count: dose.length },
    { kind: 'others', icon: 'text-box-outline', count: otherCount },
    { kind: 'photos', icon: 'image-outline', count: plan.photos.length },
  ] as const;
  return (
    <Column gap="sm">
      {counts
        .filter(({ count }) => count > 0)
        .map(({ kind, icon, count }) => (
          <Row key={kind} gap="md">
            <IconCircle name={icon} size={32} />
            <Column isFlexible>
              <Text>{t(`export.backup.counts.${kind}`)}</Text>
            </Column>
            <Text variant="row" color="heading">
              {count}
            </Text>
          </Row>
        ))}
    </Column>
  );
}
