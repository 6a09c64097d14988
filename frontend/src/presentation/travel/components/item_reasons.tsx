import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdviceReason, TravelItem } from '@/domain/travel/travel_types';
import { groupBy } from '@/domain/utils/group_by';

import { CardList } from '../../components/card';
import { SectionHeader } from '../../components/section_header';
import { Text } from '../../components/text';
import { useCountryName } from '../../hooks/use_country_name';
import { SourceRow } from '../../schedule/components/source_row';

/** What each destination says about an item, with the sources. */
export function ItemReasons({ item }: { item: TravelItem }): ReactElement {
  const { t } = useTranslation();
  const getCountryName = useCountryName();
  const { scheduleSource, petEntry } = item;
  // A country that the itinerary visits twice makes the same statement twice.
  const reasonGroups = groupBy(item.reasons, ({ countryCode, level }) => `${countryCode}/${level}`);
  const isUnchecked =
    scheduleSource?.isModelLabelled || petEntry?.rules.some((rule) => rule.isModelLabelled);

  function getTitle({ countryCode, level }: AdviceReason): string {
    const country = getCountryName(countryCode);
    return petEntry ? country : `${country} · ${t(`travel.level.${level}`)}`;
  }

  function describeReason({ originCountry, condition }: AdviceReason): string {
    const sentences = [
      petEntry && t('travel.pet.confirm'),
      originCountry && t('travel.detail.origin', { country: getCountryName(originCountry) }),
      condition && t(`travel.condition.${condition}`),
    ];
    return sentences.filter(Boolean).join(' ');
  }

  return (
    <>
      {reasonGroups.size > 0 && (
        <>
          <SectionHeader title={t('travel.sources.title')} />
          <CardList>
            {[...reasonGroups].map(([key, [reason]]) => (
              <SourceRow
                key={key}
                title={getTitle(reason)}
                description={describeReason(reason)}
                source={reason.source}
              />
            ))}
          </CardList>
        </>
      )}
      {scheduleSource && !petEntry && (
        <Text variant="caption">
          {t('travel.detail.scheduleSource', { name: scheduleSource.name })}
        </Text>
      )}
      {isUnchecked && <Text variant="caption">{t('schedule.source.unverified')}</Text>}
    </>
  );
}
