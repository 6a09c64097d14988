import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/records/record_types';
import type { ScheduleQuestion } from '@/domain/schedule/schedule_types';

import { Banner } from '../../components/banner';
import { CountryPicker } from '../../components/country_picker';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { useCountryName } from '../../hooks/use_country_name';
import { useProfileUpdate } from '../hooks/use_profile_update';

interface BirthCountryQuestionProps {
  profile: Profile;
  question: ScheduleQuestion;
}

export function BirthCountryQuestion(props: BirthCountryQuestionProps): ReactElement {
  const { profile, question } = props;
  const { t } = useTranslation();
  const getCountryName = useCountryName();
  const diseases = useCatalogueNames().formatDiseaseList(question.diseaseIds);
  const { updateProfile } = useProfileUpdate(profile);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Banner
        icon="map-marker-question-outline"
        title={t('profile.birthCountry.title', { name: profile.name })}
        message={t('profile.birthCountry.message', { diseases })}
        actions={[
          {
            label: getCountryName(question.countryCode),
            onPress: () => updateProfile({ birthCountry: question.countryCode }),
          },
          { label: t('profile.birthCountry.other'), onPress: () => setIsPickerOpen(true) },
        ]}
      />
      {isPickerOpen && (
        <CountryPicker
          title={t('profile.form.birthCountry')}
          onSelect={(birthCountry) => updateProfile({ birthCountry })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
