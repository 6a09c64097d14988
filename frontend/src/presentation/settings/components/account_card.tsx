import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/records/limits';
import { useMembers } from '@/store/hooks/family_hooks';
import { useUser } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

import { IconAvatar } from '../../components/avatar';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { NameSheet } from '../../components/name_sheet';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { joinLabelParts, Touchable } from '../../components/touchable';
import { createTextSchema } from '../../forms/text_rules';

export function AccountCard(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const user = useUser();
  const memberIndex = useMembers().findIndex(({ userId }) => userId === user?.id);
  const [isEditing, setIsEditing] = useState(false);
  if (!user) return null;
  return (
    <>
      <Touchable
        label={joinLabelParts(t('settings.name.title'), user.displayName, user.email)}
        onPress={() => setIsEditing(true)}
      >
        <Card>
          <Row gap="md">
            <IconAvatar icon="account" colorIndex={memberIndex + 1} size={52} />
            <Column isFlexible>
              <Text variant="section">{user.displayName}</Text>
              <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
                {user.email}
              </Text>
            </Column>
            <Icon name="pencil-outline" />
          </Row>
        </Card>
      </Touchable>
      {isEditing && (
        <NameSheet
          title={t('settings.name.title')}
          label={t('settings.name.label')}
          hint={t('settings.name.hint')}
          initialName={user.displayName}
          nameSchema={createTextSchema(t, LIMITS.nameLength).required(t('settings.name.required'))}
          onSave={(displayName) => services.auth.updateAccount({ displayName })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
