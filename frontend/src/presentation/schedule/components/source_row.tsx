import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Source } from '@/domain/schedule/rule_model';
import { useFormatter } from '@/i18n/formatter_context';

import { LinkRow } from '../../components/link_row';
import { formatSource } from '../row_explanation';

interface SourceRowProps {
  source: Source;
  title?: string;
  /** Shown above the citation. */
  description?: string;
}

/** Names a source with its date, and opens its web page if it has one. */
export function SourceRow({ source, title, description }: SourceRowProps): ReactElement {
  const { t } = useTranslation();
  const citation = formatSource(useFormatter(), source);
  const { url, isModelLabelled } = source;
  const lines = [description, citation, isModelLabelled && t('schedule.source.unverified')];
  return (
    <LinkRow
      title={title ?? t('schedule.source.title')}
      subtitle={lines.filter(Boolean).join('\n')}
      url={url}
    />
  );
}
