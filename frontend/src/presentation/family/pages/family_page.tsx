import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveFamily } from '@/store/hooks/family_hooks';
import { useSyncStatus } from '@/store/hooks/sync_hooks';
import { useServices } from '@/store/services_context';

import { Banner } from '../../components/banner';
import { Screen } from '../../components/screen';
import { FamilyCard } from '../components/family_card';
import { InvitesSection } from '../components/invites_section';
import { ManageSection } from '../components/manage_section';
import { MembersSection } from '../components/members_section';

export function FamilyPage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const family = useActiveFamily();
  const isOffline = useSyncStatus().state === 'offline';
  const isOwner = family?.role === 'owner';
  return (
    <Screen
      title={t('common.tabs.family')}
      leading="none"
      action={{
        icon: 'qrcode-scan',
        label: t('family.join.title'),
        onPress: () => navigation.navigate('JoinFamily'),
      }}
      onRefresh={() => services.sync.syncNow()}
    >
      {isOffline && <Banner icon="cloud-off-outline" message={t('family.offline')} />}
      {family && (
        <Fragment key={family.id}>
          <FamilyCard family={family} />
          <MembersSection isOwner={isOwner} />
          {isOwner && <InvitesSection familyName={family.name} />}
          <ManageSection family={family} />
        </Fragment>
      )}
    </Screen>
  );
}
