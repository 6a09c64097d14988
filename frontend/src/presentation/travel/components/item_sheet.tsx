import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Profile } from '@/domain/records/record_types';
import type { TravelItem } from '@/domain/travel/travel_types';
import { useFormatter } from '@/i18n/formatter_context';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { CardList } from '../../components/card';
import { ChoiceRow } from '../../components/list_row';
import { Sheet } from '../../components/sheet';
import { useItemNames } from '../hooks/use_item_names';
import { describeTimingWarning, listItemNotes } from '../item_notes';
import { ItemFacts } from './item_facts';
import { ItemReasons } from './item_reasons';

interface ItemSheetProps {
  item: TravelItem;
  profile: Profile;
  departure: CalendarDate;
  /** Each action is absent if the user may not take it. */
  onToggleOptIn?: (optInKey: string) => void;
  onLogDose?: () => void;
  onAddPastVaccines?: () => void;
  onClose: () => void;
}

export function ItemSheet(props: ItemSheetProps): ReactElement {
  const { item, profile, departure, onToggleOptIn, onLogDose, onAddPastVaccines, onClose } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getItemName, getDiseaseKeyName } = useItemNames();
  const { optInKey } = item;
  const isCovered = item.timing.status === 'covered';
  const timingWarning = describeTimingWarning(item, formatter);
  const notes = listItemNotes(
    item,
    { birthDate: profile.birthDate, departure },
    item.spacedDiseaseKeys.map(getDiseaseKeyName),
    formatter,
  );
  const hasNoRoutineRecord = item.level === 'routine' && !isCovered && item.givenDoseCount === 0;
  return (
    <Sheet
      title={getItemName(item)}
      onClose={onClose}
      footer={
        onLogDose && <Button icon="needle" label={t('travel.detail.logDose')} onPress={onLogDose} />
      }
    >
      {timingWarning && <Banner variant="warning" message={timingWarning} />}
      {hasNoRoutineRecord && onAddPastVaccines && (
        <Banner
          message={t('travel.note.noRecord')}
          actions={[{ label: t('travel.detail.addPast'), onPress: onAddPastVaccines }]}
        />
      )}
      {optInKey && onToggleOptIn && !isCovered && (
        <CardList>
          <ChoiceRow
            role="switch"
            title={t('travel.detail.optIn')}
            subtitle={t('travel.detail.optInHint')}
            isChecked={item.isSelected}
            onPress={() => onToggleOptIn(optInKey)}
          />
        </CardList>
      )}
      <ItemFacts item={item} />
      {notes.map((note) => (
        <Banner key={note} message={note} />
      ))}
      <ItemReasons item={item} />
    </Sheet>
  );
}
