import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Duration } from '@/domain/dates/duration';
import { getPlan } from '@/domain/travel/dose_plan';
import type { TravelItem } from '@/domain/travel/travel_types';
import { useFormatter } from '@/i18n/formatter_context';
import { joinList } from '@/i18n/text_lists';
import { useToday } from '@/store/hooks/schedule_hooks';

import { CardList } from '../../components/card';
import { DetailRow } from '../../components/list_row';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { PetRuleList } from './pet_rule_list';

function listPlannedIntervals({ outline, timing }: TravelItem): Duration[] {
  const rules = outline?.remainingRules.slice(1, getPlan(timing)?.remainingDoseCount ?? 0) ?? [];
  return rules.flatMap(({ recommendedInterval }) => recommendedInterval ?? []);
}

/** The dates, doses and entry rules of an item. A fact that doesn't apply is left out. */
export function ItemFacts({ item }: { item: TravelItem }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const names = useCatalogueNames();
  const today = useToday();
  const { timing, givenDoseCount, leadDays } = item;
  const plan = getPlan(timing);
  const remainingDoseCount = plan?.remainingDoseCount ?? 0;
  const petRules = item.petEntry?.rules.filter(({ duration }) => duration !== 'P0D') ?? [];

  const formatDate = (date: string): string => formatter.formatDate(date, 'full');

  const valuesByLabel = {
    [t('travel.detail.lastStart')]:
      timing.status === 'can_complete' && formatDate(timing.plan.lastStartDate),
    [t('travel.detail.earliest')]:
      plan && plan.earliestDate > today && formatDate(plan.earliestDate),
    [t('travel.detail.ready')]: timing.status === 'too_late' && formatDate(timing.plan.readyDate),
    [t('travel.detail.remaining')]:
      remainingDoseCount > 0 &&
      t('travel.detail.dosesOf', {
        vaccine: names.getVaccineName(item.vaccineId),
        count: remainingDoseCount,
      }),
    [t('travel.detail.intervals')]: joinList(
      t,
      listPlannedIntervals(item).map((interval) => formatter.formatDuration(interval)),
    ),
    [t('travel.detail.lead')]: plan && leadDays > 0 && t('time.span.days', { count: leadDays }),
    [t('travel.detail.given')]:
      givenDoseCount > 0 && t('travel.row.doses', { count: givenDoseCount }),
    [t('travel.detail.validUntil')]:
      timing.status === 'covered' && timing.validUntil && formatDate(timing.validUntil),
  };
  const petRulesByLabel = {
    [t('travel.pet.rules')]: petRules.filter((rule) => !rule.isConditional),
    [t('travel.pet.conditional')]: petRules.filter((rule) => rule.isConditional),
  };
  const rows = [
    ...Object.entries(valuesByLabel).flatMap(([label, value]) =>
      value ? [<DetailRow key={label} label={label} value={value} />] : [],
    ),
    ...Object.entries(petRulesByLabel).flatMap(([label, rules]) =>
      rules.length > 0 ? [<PetRuleList key={label} label={label} rules={rules} />] : [],
    ),
  ];
  return rows.length > 0 ? <CardList>{rows}</CardList> : null;
}
