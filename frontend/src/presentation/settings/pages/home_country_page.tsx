import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveFamily } from '@/store/hooks/family_hooks';
import { useProfiles } from '@/store/hooks/record_hooks';
import { useServices } from '@/store/services_context';

import { Avatar } from '../../components/avatar';
import { Badge } from '../../components/badge';
import { CardList } from '../../components/card';
import { CountryField } from '../../components/country_picker';
import { ListRow } from '../../components/list_row';
import { NotFoundScreen } from '../../components/not_found_screen';
import { Screen } from '../../components/screen';
import { SectionHeader } from '../../components/section_header';
import { Text } from '../../components/text';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useCountryName } from '../../hooks/use_country_name';
import type { PageProps } from '../../navigation/route_types';

export function HomeCountryPage({ navigation }: PageProps<'HomeCountry'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const family = useActiveFamily();
  const profiles = useProfiles();
  const showToast = useToast();
  const getCountryName = useCountryName();
  const { runAction } = useActionRunner();
  const title = t('onboarding.newFamily.country');
  const reviewLabel = t('settings.homeCountry.review');

  async function saveHomeCountry(country: string): Promise<void> {
    if (country === family?.country) return;
    await services.records.updateFamily({ country });
    showToast(t('settings.homeCountry.saved'));
  }

  if (!family) return <NotFoundScreen title={title} />;
  return (
    <Screen title={title}>
      <CountryField
        label={title}
        hint={t('settings.homeCountry.hint')}
        value={family.country}
        onChange={(country) => void runAction(() => saveHomeCountry(country))}
      />
      {profiles.length > 0 && (
        <>
          <SectionHeader title={t('settings.homeCountry.profiles')} />
          <Text variant="secondary">{t('settings.homeCountry.profilesHint')}</Text>
          <CardList>
            {profiles.map(({ profile }) => {
              const isAbroad = profile.country !== family.country;
              const params = { profileId: profile.id, toCountry: family.country };
              return (
                <ListRow
                  key={profile.id}
                  leading={<Avatar profile={profile} />}
                  title={profile.name}
                  subtitle={getCountryName(profile.country)}
                  trailing={isAbroad ? <Badge tone="due" label={reviewLabel} /> : undefined}
                  trailingLabel={isAbroad ? reviewLabel : undefined}
                  onPress={() => navigation.navigate('ChangeCountry', params)}
                />
              );
            })}
          </CardList>
        </>
      )}
    </Screen>
  );
}
