import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { ProfileRecords } from '@/domain/records/record_types';
import { type CountryChangeDifference, diffCountryChange } from '@/domain/schedule/country_change';
import type { Schedule, ScheduleRow } from '@/domain/schedule/schedule_types';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter_context';
import { joinDetails } from '@/i18n/text_lists';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';

import { Badge } from '../../components/badge';
import { Banner } from '../../components/banner';
import { CardList } from '../../components/card';
import { FallbackNotice } from '../../components/fallback_notice';
import { SectionHeader } from '../../components/section_header';
import { Column, Row } from '../../components/stack';
import { StatusRow } from '../../components/status_row';
import { SourceRow } from '../../schedule/components/source_row';
import { useCoverageTitle } from '../../schedule/hooks/use_row_title';
import {
  describeCategory,
  describeDosePosition,
  describeRowStatus,
  type RowStatusDescription,
} from '../../schedule/row_description';

/** In display order. */
const CHANGE_KINDS = ['added', 'removed', 'reclassified', 'rescheduled'] as const;

type ChangeKind = (typeof CHANGE_KINDS)[number];
type RowChange = RowStatusDescription & { row: ScheduleRow };

function describeChanges(
  difference: CountryChangeDifference,
  formatter: Formatter,
  today: CalendarDate,
): Record<ChangeKind, RowChange[]> {
  const { t } = formatter;
  const describePrevious = (value: string): string =>
    t('profile.changeCountry.previous', { value });
  return {
    added: difference.added.map((row) => ({ row, ...describeRowStatus(row, formatter, today) })),
    removed: difference.removed.map((row) => ({
      row,
      tone: 'neutral',
      status: t('profile.changeCountry.noLongerListed'),
    })),
    reclassified: difference.reclassified.map(({ row, previousCategory }) => ({
      row,
      tone: 'catchUp',
      status: t(`schedule.category.${row.category}`),
      statusDetail: describePrevious(t(`schedule.category.${previousCategory}`)),
    })),
    rescheduled: difference.rescheduled.map(({ row, previousDueDate }) => ({
      row,
      tone: 'upcoming',
      status: formatter.formatDate(row.dueDate),
      statusDetail: describePrevious(formatter.formatDate(previousDueDate)),
    })),
  };
}

function ChangeSection({
  kind,
  changes,
}: {
  kind: ChangeKind;
  changes: RowChange[];
}): ReactElement {
  const { t } = useTranslation();
  const getCoverageTitle = useCoverageTitle();
  return (
    <Column gap="sm">
      <SectionHeader title={t(`profile.changeCountry.${kind}`)} count={changes.length} />
      {changes.map(({ row, ...status }) => (
        <StatusRow
          key={row.key}
          {...status}
          title={getCoverageTitle(row)}
          subtitle={describeDosePosition(t, row)}
          badges={kind === 'added' ? [describeCategory(t, row.category)] : []}
        />
      ))}
    </Column>
  );
}

interface CountryChangePreviewProps {
  records: ProfileRecords;
  /** The schedule of the current country, without the series of trips. */
  previousSchedule: Schedule;
  toCountry: string;
}

export function CountryChangePreview(props: CountryChangePreviewProps): ReactElement {
  const { records, previousSchedule, toCountry } = props;
  const formatter = useFormatter();
  const { t } = formatter;
  const dataset = useDataset();
  const today = useToday();
  const difference = useMemo(
    () => diffCountryChange(records, dataset, today, toCountry, previousSchedule),
    [records, dataset, today, toCountry, previousSchedule],
  );
  const { keptDoseCount, schedule } = difference;
  const changes = describeChanges(difference, formatter, today);
  const changedKinds = CHANGE_KINDS.filter((kind) => changes[kind].length > 0);
  return (
    <>
      {schedule.isFallback && <FallbackNotice countryCode={toCountry} />}
      {keptDoseCount > 0 && (
        <Banner
          variant="success"
          message={t('profile.changeCountry.kept', { count: keptDoseCount })}
        />
      )}
      {changedKinds.length === 0 && <Banner message={t('profile.changeCountry.noDifference')} />}
      <Row isWrapping>
        {changedKinds.map((kind) => (
          <Badge
            key={kind}
            label={joinDetails([t(`profile.changeCountry.${kind}`), String(changes[kind].length)])}
          />
        ))}
      </Row>
      {changedKinds.map((kind) => (
        <ChangeSection key={kind} kind={kind} changes={changes[kind]} />
      ))}
      {schedule.source && (
        <CardList>
          <SourceRow source={schedule.source} />
        </CardList>
      )}
    </>
  );
}
