import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/records/record_types';
import type { InformationItem } from '@/domain/schedule/schedule_types';

import { CardList } from '../../components/card';
import { ListRow } from '../../components/list_row';
import { SectionHeader } from '../../components/section_header';
import { Column } from '../../components/stack';
import { Text } from '../../components/text';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';

const PREVIEW_COUNT = 3;

interface InformationSectionProps {
  kind: Profile['kind'];
  items: readonly InformationItem[];
}

/** The vaccines that may apply and are never due. */
export function InformationSection({ kind, items }: InformationSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useCatalogueNames();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: t(isExpanded ? 'common.showLess' : 'common.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Column gap="sm">
      <Column>
        <SectionHeader
          title={t('schedule.information.title')}
          count={items.length}
          tone="neutral"
          action={items.length > PREVIEW_COUNT ? toggleAction : undefined}
        />
        <Text variant="secondary">{t(`schedule.information.${kind}`)}</Text>
      </Column>
      <CardList>
        {(isExpanded ? items : items.slice(0, PREVIEW_COUNT)).map(({ key, vaccineId, reason }) => (
          <ListRow
            key={key}
            title={names.getVaccineName(vaccineId)}
            subtitle={t(`schedule.information.reasons.${reason}`)}
            onPress={() => navigation.navigate('VaccineDetail', { vaccineId })}
          />
        ))}
      </CardList>
    </Column>
  );
}
