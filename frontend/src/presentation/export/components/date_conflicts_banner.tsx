import type { ReactElement } from 'react';

import type { DateConflict } from '@/domain/export/date_conflicts';
import { useFormatter } from '@/i18n/formatter_context';
import { joinDetails } from '@/i18n/text_lists';

import { Banner } from '../../components/banner';
import { describeDateError } from '../../forms/date_rules';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';

const LISTED_CONFLICT_COUNT = 5;

export function DateConflictsBanner({
  conflicts,
}: {
  conflicts: readonly DateConflict[];
}): ReactElement | null {
  const formatter = useFormatter();
  const { getDoseName } = useCatalogueNames();
  if (conflicts.length === 0) return null;

  const lines = conflicts
    .slice(0, LISTED_CONFLICT_COUNT)
    .map(({ profile, dose, error }) =>
      joinDetails([profile.name, getDoseName(dose), describeDateError(formatter, error)]),
    );
  return (
    <Banner
      variant="warning"
      title={formatter.t('export.backup.dateConflicts', { number: conflicts.length })}
      message={lines.join('\n')}
    />
  );
}
