import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Profile } from '@/domain/records/record_types';

import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Avatar } from './avatar';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const AVATAR_SIZE = 48;
const MAX_NAME_WIDTH = 88;

interface ProfileSelectorProps {
  profiles: readonly Profile[];
  selectedIds: readonly string[];
  onToggle: (profileId: string) => void;
  /** `radio` if exactly one profile is selected. */
  role?: 'checkbox' | 'radio';
  /** Adds a dashed plus at the end. */
  onAdd?: () => void;
}

export function ProfileSelector(props: ProfileSelectorProps): ReactElement {
  const { profiles, selectedIds, onToggle, role = 'checkbox', onAdd } = props;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      {profiles.map((profile) => {
        const isSelected = selectedIds.includes(profile.id);
        return (
          <Touchable
            key={profile.id}
            role={role}
            label={profile.name}
            aria-checked={isSelected}
            onPress={() => onToggle(profile.id)}
            style={styles.item}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <Avatar profile={profile} size={AVATAR_SIZE} />
            </View>
            <Text
              variant={isSelected ? 'label' : 'secondary'}
              numberOfLines={1}
              style={{ maxWidth: MAX_NAME_WIDTH * fontScale }}
            >
              {profile.name}
            </Text>
          </Touchable>
        );
      })}
      {onAdd && (
        <Touchable label={t('common.add')} onPress={() => onAdd()} style={styles.item}>
          <View style={styles.ring}>
            <View style={styles.addCircle}>
              <Icon name="plus" />
            </View>
          </View>
          <Text variant="secondary">{t('common.add')}</Text>
        </Touchable>
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scroller: { flexGrow: 0 },
  item: { minWidth: 68, alignItems: 'center', paddingHorizontal: SPACING.xs },
  ring: { padding: 2, borderWidth: 3, borderRadius: RADIUS.pill, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.link },
  addCircle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
}));
