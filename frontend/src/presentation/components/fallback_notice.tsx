import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountryName } from '../hooks/use_country_name';
import { Banner } from './banner';

/** For a country that has no national schedule in the dataset. */
export function FallbackNotice({ countryCode }: { countryCode: string }): ReactElement {
  const { t } = useTranslation();
  const country = useCountryName()(countryCode);
  return <Banner icon="earth" message={t('profile.fallback', { country })} />;
}
