import type { ReactElement } from 'react';

import { useWebPageOpener } from '../hooks/use_web_page_opener';
import { Icon, type IconName } from './icon';
import { ListRow } from './list_row';

interface LinkRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Without it, the row is not pressable. */
  url: string | undefined;
}

/** A row that opens a web page. */
export function LinkRow({ url, ...content }: LinkRowProps): ReactElement {
  const openWebPage = useWebPageOpener();
  return (
    <ListRow
      {...content}
      trailing={url ? <Icon name="open-in-new" size={18} /> : null}
      onPress={url ? () => void openWebPage(url) : undefined}
    />
  );
}
