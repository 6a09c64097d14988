import type { ReactElement } from 'react';

import { isOpenStatus } from '@/domain/schedule/item_status';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter_context';

import { CardList } from '../../components/card';
import { DetailRow } from '../../components/list_row';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { describeDueReason } from '../row_explanation';
import { SourceRow } from './source_row';

function formatDueWindow(formatter: Formatter, { dueDate, windowEnd }: ScheduleRow): string {
  const from = formatter.formatDate(dueDate);
  return windowEnd && windowEnd > dueDate
    ? formatter.t('schedule.detail.dueWindow', { from, until: formatter.formatDate(windowEnd) })
    : from;
}

/** The facts that explain a row. Those without a value are left out. */
export function RowFacts({ row }: { row: ScheduleRow }): ReactElement {
  const formatter = useFormatter();
  const names = useCatalogueNames();
  const { t } = formatter;
  const { requirement, dateGiven, lastAllowedDate } = row;
  const isOpen = isOpenStatus(row.status);
  const skip = row.items[0]?.skip;
  const facts = [
    ['protectsAgainst', names.formatDiseaseList(row.diseaseIds)],
    ['dateGiven', dateGiven && formatter.formatDate(dateGiven)],
    ['skipReason', skip && !row.isReported && t(`schedule.skipReasons.${skip.reason}`)],
    ['notes', skip?.notes],
    ['dueDate', formatDueWindow(formatter, row)],
    ['why', describeDueReason(formatter, row.dueReason)],
    ['earliestDate', formatter.formatDate(row.earliestDate)],
    ['lastAllowedDate', isOpen && lastAllowedDate && formatter.formatDate(lastAllowedDate)],
    [
      'requirement',
      requirement &&
        t(`schedule.requirement.${requirement.kind}`, { authority: requirement.authority }),
    ],
  ] as const;
  return (
    <CardList>
      {facts.map(([name, value]) =>
        value ? <DetailRow key={name} label={t(`schedule.detail.${name}`)} value={value} /> : null,
      )}
      {row.source && <SourceRow source={row.source} />}
    </CardList>
  );
}
