import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/card';
import { ConfirmDialog } from '../../components/confirm_dialog';
import { ListRow } from '../../components/list_row';
import { SectionHeader } from '../../components/section_header';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);
  const closeDisclaimer = () => setIsDisclaimerOpen(false);
  return (
    <>
      <SectionHeader title={t('settings.sections.about')} />
      <CardList>
        <ListRow
          icon="book-open-page-variant-outline"
          title={t('settings.sources.title')}
          onPress={() => navigation.navigate('DataSources')}
        />
        <ListRow
          icon="stethoscope"
          title={t('settings.disclaimer')}
          onPress={() => setIsDisclaimerOpen(true)}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </CardList>
      {isDisclaimerOpen && (
        <ConfirmDialog
          icon="stethoscope"
          title={t('onboarding.welcome.advice.title')}
          message={t('common.disclaimer')}
          confirmLabel={t('onboarding.welcome.advice.action')}
          cancelLabel={null}
          onConfirm={closeDisclaimer}
          onCancel={closeDisclaimer}
        />
      )}
    </>
  );
}
