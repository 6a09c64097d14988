import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import type { Source } from '@/domain/schedule/rule_model';
import { useFormatter } from '@/i18n/formatter_context';

import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list_row';
import { useToast } from '../../components/toast';

interface SourceRowProps {
  title: string;
  /** Sentences shown above the source's name and date. */
  description?: string;
  source: Source;
}

/** Names a source with its date, and opens its official page. */
export function SourceRow({ title, description, source }: SourceRowProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const showToast = useToast();
  const date = useFormatter().formatDate(source.date);
  const { name, url } = source;

  async function openPage(pageUrl: string): Promise<void> {
    const isOpened = await links.openWebPage(pageUrl);
    if (!isOpened) showToast(t('travel.sources.openFailed'), 'error');
  }

  const lines = [
    description,
    t('travel.detail.source', { name, date }),
    source.isModelLabelled && t('travel.detail.unchecked'),
  ];
  return (
    <ListRow
      title={title}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={url ? <Icon name="open-in-new" size={20} /> : null}
      onPress={url ? () => void openPage(url) : undefined}
    />
  );
}
