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

  const facts = {
    lastStart: timing.status === 'can_complete' && formatDate(timing.plan.lastStartDate),
    earliest: plan && plan.earliestDate > today && formatDate(plan.earliestDate),
    ready: timing.status === 'too_late' && formatDate(timing.plan.readyDate),
    remaining:
      remainingDoseCount > 0 &&
      t('travel.detail.dosesOf', {
        vaccine: names.getVaccineName(item.vaccineId),
        count: remainingDoseCount,
      }),
    intervals: joinList(
      t,
      listPlannedIntervals(item).map((interval) => formatter.formatDuration(interval)),
    ),
    lead: plan && leadDays > 0 && t('time.span.days', { count: leadDays }),
    given: givenDoseCount > 0 && t('travel.row.doses', { count: givenDoseCount }),
    validUntil: timing.status === 'covered' && timing.validUntil && formatDate(timing.validUntil),
  };
  const petRuleGroups = {
    rules: petRules.filter((rule) => !rule.isConditional),
    conditional: petRules.filter((rule) => rule.isConditional),
  };
  const rows = [
    ...(Object.keys(facts) as (keyof typeof facts)[]).flatMap((name) => {
      const value = facts[name];
      return value ? <DetailRow key={name} label={t(`travel.detail.${name}`)} value={value} /> : [];
    }),
    ...(['rules', 'conditional'] as const)
      .filter((name) => petRuleGroups[name].length > 0)
      .map((name) => (
        <PetRuleList key={name} label={t(`travel.pet.${name}`)} rules={petRuleGroups[name]} />
      )),
  ];
  return rows.length > 0 ? <CardList>{rows}</CardList> : null;
}
