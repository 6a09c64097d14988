import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';

import { useToast } from '../components/toast';

/** Returns the function that opens an https address in the browser, and reports a failure. */
export function useWebPageOpener(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const showToast = useToast();
  return async (url) => {
    if (!(await links.openWebPage(url))) showToast(t('schedule.source.openFailed'), 'error');
  };
}
