import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveFamily, useFamilies } from '@/store/hooks/family_hooks';
import { useServices } from '@/store/services_context';

import { CardList } from '../../components/card';
import { ChoiceRow, ListRow } from '../../components/list_row';
import { Sheet } from '../../components/sheet';
import { useActionRunner } from '../../hooks/use_action_runner';

export function FamilySwitcher({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const families = useFamilies();
  const activeFamilyId = useActiveFamily()?.id;
  const { runAction } = useActionRunner();

  async function selectFamily(familyId: string): Promise<void> {
    await services.families.setActive(familyId);
    onClose();
  }

  function openPage(name: 'NewFamily' | 'JoinFamily'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet title={t('family.switcher.title')} onClose={onClose}>
      <CardList>
        {families.map(({ id, name, role }) => (
          <ChoiceRow
            key={id}
            role="radio"
            icon="home-heart"
            title={name}
            subtitle={t(`family.roles.${role}`)}
            isChecked={id === activeFamilyId}
            onPress={() => runAction(() => selectFamily(id))}
          />
        ))}
      </CardList>
      <CardList>
        <ListRow
          icon="home-plus-outline"
          title={t('onboarding.familySetup.create')}
          onPress={() => openPage('NewFamily')}
        />
        <ListRow
          icon="qrcode-scan"
          title={t('family.join.title')}
          onPress={() => openPage('JoinFamily')}
        />
      </CardList>
    </Sheet>
  );
}
