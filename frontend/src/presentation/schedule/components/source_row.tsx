import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import type { Source } from '@/domain/schedule/rule_model';
import { useFormatter } from '@/i18n/formatter_context';

import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list_row';
import { useToast } from '../../components/toast';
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
  const { links } = useAdapters();
  const showToast = useToast();
  const citation = formatSource(useFormatter(), source);
  const { url, isModelLabelled } = source;
  const lines = [description, citation, isModelLabelled && t('schedule.source.unverified')];

  async function openWebPage(pageUrl: string): Promise<void> {
    if (!(await links.openWebPage(pageUrl))) showToast(t('schedule.source.openFailed'), 'error');
  }

  return (
    <ListRow
      title={title ?? t('schedule.source.title')}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={url ? <Icon name="open-in-new" size={18} /> : null}
      onPress={url ? () => void openWebPage(url) : undefined}
    />
  );
}
