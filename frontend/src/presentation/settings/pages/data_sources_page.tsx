import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataset } from '@/store/hooks/schedule_hooks';

import { Banner } from '../../components/banner';
import { Card, CardList, Divider } from '../../components/card';
import { LinkRow } from '../../components/link_row';
import { Screen } from '../../components/screen';
import { SectionHeader } from '../../components/section_header';
import { Text } from '../../components/text';
import { CountrySources } from '../components/country_sources';
import { CC_BY_URL, CREDIT_GROUPS, type SourceCredit } from '../source_credits';

function CreditRow({ name, licence, url }: SourceCredit): ReactElement {
  const { t } = useTranslation();
  const isTranslated = licence === 'publicDomain' || licence === 'factsOnly';
  return (
    <LinkRow
      title={name ?? t('settings.sources.otherPages')}
      subtitle={isTranslated ? t(`settings.sources.licences.${licence}`) : licence}
      url={url}
    />
  );
}

export function DataSourcesPage(): ReactElement {
  const { t } = useTranslation();
  const { rulesVersion } = useDataset();
  return (
    <Screen title={t('settings.sources.title')}>
      <Banner message={t('settings.sources.introduction')} />
      <CountrySources />
      {CREDIT_GROUPS.map(({ name, credits }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`settings.sources.groups.${name}`)} />
          <CardList>
            {credits.map((credit, index) => (
              <CreditRow key={index} {...credit} />
            ))}
          </CardList>
        </Fragment>
      ))}
      <SectionHeader title={t('settings.sources.termsTitle')} />
      <Card>
        <Text variant="secondary">{t('settings.sources.cdcTerms')}</Text>
        <Text variant="secondary">{t('settings.sources.codeTerms')}</Text>
        <Divider />
        <LinkRow title="Creative Commons CC BY 4.0" url={CC_BY_URL} />
      </Card>
      <Text variant="caption" align="center" selectable>
        {t('settings.sources.rulesVersion', { version: rulesVersion })}
      </Text>
    </Screen>
  );
}
