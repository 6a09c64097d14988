import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMembers } from '@/store/hooks/family_hooks';
import { useUserId } from '@/store/hooks/session_hooks';
import type { Member } from '@/store/replica/replica_schemas';

import { IconAvatar } from '../../components/avatar';
import { LoadingState } from '../../components/empty_state';
import { Icon } from '../../components/icon';
import { SectionHeader } from '../../components/section_header';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { joinLabelParts, Touchable } from '../../components/touchable';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { MemberMenu } from './member_menu';
import { RoleBadge } from './role_badge';
import { RowCard } from './row_card';

export function MembersSection({ isOwner }: { isOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const userId = useUserId();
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
  const { displayName, email, role } = member;
  const name = isCurrentUser ? t('family.members.you', { name: displayName }) : displayName;
  const content = (
    <Row gap="md" style={styles.row}>
      <IconAvatar icon="account" colorIndex={colorIndex} />
      <Column isFlexible>
        <Row isWrapping>
          <Text variant="row" style={styles.name}>
            {name}
          </Text>
          <RoleBadge role={role} />
        </Row>
        <Text variant="caption">{email}</Text>
      </Column>
      {isManageable && <Icon name="chevron-right" color={colors.control} />}
    </Row>
  );
  if (!isManageable) return <RowCard>{content}</RowCard>;
  return (
    <RowCard>
      <Touchable
        label={joinLabelParts(name, email, t(`family.roles.${role}`))}
        onPress={() => setIsMenuOpen(true)}
      >
        {content}
      </Touchable>
      <MemberMenu member={member} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  name: { flexShrink: 1 },
});
