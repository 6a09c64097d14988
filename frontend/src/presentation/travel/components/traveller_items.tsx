import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Profile } from '@/domain/records/record_types';
import { getPlan } from '@/domain/travel/dose_plan';
import { groupItems, ITEM_GROUPS } from '@/domain/travel/item_groups';
import type { TravelItem } from '@/domain/travel/travel_types';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useToday } from '@/store/hooks/schedule_hooks';

import { SectionHeader } from '../../components/section_header';
import { Column } from '../../components/stack';
import { Text } from '../../components/text';
import { ItemRow } from './item_row';
import { ItemSheet } from './item_sheet';

interface TravellerItemsProps {
  profile: Profile;
  items: TravelItem[];
  departure: CalendarDate;
  /** Absent if the trip is read-only. */
  onToggleOptIn?: (optInKey: string) => void;
}

/** One traveller's vaccines, grouped by their timing. */
export function TravellerItems(props: TravellerItemsProps): ReactElement {
  const { profile, items, departure, onToggleOptIn } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const today = useToday();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const openItem = items.find(({ key }) => key === openKey);
  const itemsByGroup = groupItems(items);

  function logDose({ vaccineId }: TravelItem): void {
    setOpenKey(null);
    navigation.navigate('LogDose', { profileId: profile.id, vaccineId });
  }

  function addPastVaccines(): void {
    setOpenKey(null);
    navigation.navigate('PastVaccines', { profileId: profile.id });
  }

  return (
    <>
      {ITEM_GROUPS.filter((group) => itemsByGroup.has(group)).map((group) => (
        <Column key={group} gap="sm">
          <SectionHeader title={t(`travel.group.${group}`)} />
          {group === 'optional' && onToggleOptIn && (
            <Text variant="secondary">{t('travel.optionalHint')}</Text>
          )}
          {itemsByGroup.get(group)?.map((item) => (
            <ItemRow
              key={item.key}
              item={item}
              dates={{ today, departure }}
              onPress={() => setOpenKey(item.key)}
              onLogDose={canEdit ? () => logDose(item) : undefined}
            />
          ))}
        </Column>
      ))}
      {openItem && (
        <ItemSheet
          item={openItem}
          profile={profile}
          departure={departure}
          onToggleOptIn={onToggleOptIn}
          onLogDose={canEdit && getPlan(openItem.timing) ? () => logDose(openItem) : undefined}
          onAddPastVaccines={canEdit ? addPastVaccines : undefined}
          onClose={() => setOpenKey(null)}
        />
      )}
    </>
  );
}
