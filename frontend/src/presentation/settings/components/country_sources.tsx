import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/formatter_context';
import { useActiveFamily } from '@/store/hooks/family_hooks';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { CardList } from '../../components/card';
import { CountryField } from '../../components/country_picker';
import { FallbackNotice } from '../../components/fallback_notice';
import { LinkRow } from '../../components/link_row';
import { formatSourceDate, getSourceName } from '../../schedule/row_explanation';

/** Lists the documents behind the schedule of a chosen country, as the dataset records them. */
export function CountrySources(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dataset = useDataset();
  const [countryCode, setCountryCode] = useState(useActiveFamily()?.country ?? null);
  const nationalSchedule = countryCode ? dataset.getCountrySchedule(countryCode) : undefined;
  const { sources } = nationalSchedule ?? dataset.getInternationalSchedule();
  return (
    <>
      <CountryField
        label={t('settings.sources.byCountry')}
        value={countryCode}
        onChange={setCountryCode}
      />
      {countryCode && !nationalSchedule && <FallbackNotice countryCode={countryCode} />}
      <CardList>
        {sources.map((source) => (
          <LinkRow
            key={source.id}
            title={getSourceName(t, source)}
            subtitle={
              source.isModelLabelled
                ? t('schedule.source.unverified')
                : formatSourceDate(formatter, source)
            }
            url={source.url}
          />
        ))}
      </CardList>
    </>
  );
}
