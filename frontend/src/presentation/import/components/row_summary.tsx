import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import { hasVaccine } from '@/domain/import/import_draft';
import type { ReviewedRow, RowStatus } from '@/domain/import/row_review';
import type { Dose } from '@/domain/records/record_types';
import { useFormatter } from '@/i18n/formatter_context';

import type { BadgeProps } from '../../components/badge';
import { StatusRow } from '../../components/status_row';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { describeDoseNumber } from '../../schedule/row_description';
import type { Tone } from '../../theme/palette';

const STATUS_TONES: Record<RowStatus, Tone> = {
  ready: 'completed',
  duplicate: 'neutral',
  proposed: 'upcoming',
  incomplete: 'due',
};

interface RowSummaryProps {
  reviewedRow: ReviewedRow;
  /** The dose that a ready row becomes. */
  dose: Dose | undefined;
  birthDate: CalendarDate;
  onPress: () => void;
}

export function RowSummary({
  reviewedRow,
  dose,
  birthDate,
  onPress,
}: RowSummaryProps): ReactElement {
  const { row, status, date, dateProblem, hasOverlongText } = reviewedRow;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getVaccineName } = useCatalogueNames();

  const badges: BadgeProps[] = [];
  if (!hasVaccine(row))
    badges.push({
      label: t('import.review.whichVaccine'),
      tone: 'due',
      icon: 'help-circle-outline',
    });
  if (row.unknownStatus)
    badges.push({ label: t('import.review.wasGiven'), tone: 'due', icon: 'help-circle-outline' });
  if (hasOverlongText) badges.push({ label: t('import.review.tooLong'), tone: 'due' });
  if (status === 'duplicate') badges.push({ label: t('import.review.duplicate'), tone: 'neutral' });
  if (dose?.intervalWarning)
    badges.push({ label: t('import.review.givenEarly'), tone: 'due', icon: 'alert-outline' });

  function describeDate(): { status: string; statusDetail: string } {
    if (date && !dateProblem) {
      return {
        status: formatter.formatDate(date),
        statusDetail: formatter.formatAgeAtEvent(birthDate, date),
      };
    }
    const dueAge =
      status === 'proposed' &&
      row.scheduledDate &&
      formatter.formatAgeAtEvent(birthDate, row.scheduledDate);
    return {
      status: t(`import.review.dateProblems.${dateProblem ?? 'missing_date'}`),
      statusDetail: dueAge || row.dateText,
    };
  }

  function getSubtitle(): string | undefined {
    if (dose) return describeDoseNumber(t, dose.doseNumber);
    if (status !== 'proposed' || !row.scheduledDate) return undefined;
    return t('import.review.dueAround', { date: formatter.formatDate(row.scheduledDate) });
  }

  return (
    <StatusRow
      tone={STATUS_TONES[status]}
      title={
        row.vaccineId
          ? getVaccineName(row.vaccineId)
          : row.vaccineText || t('import.review.unnamedRow')
      }
      subtitle={getSubtitle()}
      badges={badges}
      {...describeDate()}
      onPress={onPress}
    />
  );
}
