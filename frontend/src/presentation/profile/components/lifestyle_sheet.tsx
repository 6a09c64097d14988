import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/records/record_types';
import { listOptIns } from '@/domain/schedule/opt_ins';
import { toggleValue } from '@/domain/utils/toggle_value';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { Button } from '../../components/button';
import { CardList } from '../../components/card';
import { ChoiceRow } from '../../components/list_row';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { useProfileUpdate } from '../hooks/use_profile_update';

interface LifestyleSheetProps {
  profile: Profile;
  onClose: () => void;
}

export function LifestyleSheet({ profile, onClose }: LifestyleSheetProps): ReactElement {
  const { t } = useTranslation();
  const names = useCatalogueNames();
  const optIns = listOptIns(useDataset(), profile);
  const { updateProfile, isSaving } = useProfileUpdate(profile);
  const [conditions, setConditions] = useState(profile.conditions);
  return (
    <Sheet
      title={t('profile.lifestyle.title')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={() => updateProfile({ conditions }, onClose)}
        />
      }
      onClose={onClose}
    >
      <Text color="secondary">{t('profile.lifestyle.intro')}</Text>
      <CardList>
        {optIns.map(({ condition, diseaseIds }) => {
          const { title, hint } = names.getOptInText(condition);
          const diseases = names.formatDiseaseList(diseaseIds);
          return (
            <ChoiceRow
              key={condition}
              role="switch"
              title={title}
              subtitle={`${hint}\n${t('profile.lifestyle.adds', { diseases })}`}
              isChecked={conditions.includes(condition)}
              onPress={() => setConditions(toggleValue(conditions, condition))}
            />
          );
        })}
      </CardList>
    </Sheet>
  );
}
