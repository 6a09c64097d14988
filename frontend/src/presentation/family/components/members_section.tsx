import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers } from '@/store/hooks/family_hooks';
import { useUser } from '@/store/hooks/session_hooks';
import type { Member } from '@/store/replica/replica_schemas';

import { IconAvatar } from '../../components/avatar';
import { LoadingState } from '../../components/empty_state';
import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list_row';
import { SectionHeader } from '../../components/section_header';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { useTheme } from '../../theme/theme';
import { MemberMenu } from './member_menu';
import { RoleBadge } from './role_badge';
import { RowCard } from './row_card';

export function MembersSection({ isOwner }: { isOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const userId = useUser()?.id;
  return (
    <>
      <SectionHeader title={t('family.members.title')} />
      {members.length === 0 && <LoadingState />}
      <Column gap="sm">
        {members.map((member, index) => (
          <MemberRow
            key={member.userId}
            member={member}
            colorIndex={index + 1}
            isCurrentUser={member.userId === userId}
            isManageable={isOwner && member.userId !== userId}
          />
        ))}
      </Column>
      {members.length === 1 && <Text variant="secondary">{t('family.members.alone')}</Text>}
    </>
  );
}

interface MemberRowProps {
  member: Member;
  colorIndex: number;
  isCurrentUser: boolean;
  isManageable: boolean;
}

function MemberRow(props: MemberRowProps): ReactElement {
  const { member, colorIndex, isCurrentUser, isManageable } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = member.displayName;
  return (
    <RowCard>
      <ListRow
        title={isCurrentUser ? t('family.members.you', { name }) : name}
        subtitle={member.email}
        leading={<IconAvatar icon="account" colorIndex={colorIndex} />}
        trailing={
          <Row gap="xs">
            <RoleBadge role={member.role} />
            {isManageable && <Icon name="dots-vertical" size={20} color={colors.control} />}
          </Row>
        }
        trailingLabel={t(`family.roles.${member.role}`)}
        onPress={isManageable ? () => setIsMenuOpen(true) : undefined}
      />
      <MemberMenu member={member} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </RowCard>
  );
}
