import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Profile } from '@/domain/records/record_types';

import { Avatar } from '../../components/avatar';
import { Text } from '../../components/text';
import { useIsCompactWindow } from '../../hooks/use_compact_window';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const AVATAR_SIZE = 34;

/** Overlapping avatars, and the number of travellers beyond them. */
export function TravellerAvatars({ profiles }: { profiles: readonly Profile[] }): ReactElement {
  const styles = useStyles();
  const maxAvatarCount = useIsCompactWindow() ? 1 : 2;
  const hiddenCount = profiles.length - maxAvatarCount;
  return (
    <View style={styles.row}>
      {profiles.slice(0, maxAvatarCount).map((profile, index) => (
        <View key={profile.id} style={[styles.outline, index > 0 && styles.overlap]}>
          <Avatar profile={profile} size={AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && <Text variant="label">{`+${hiddenCount}`}</Text>}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  outline: { borderWidth: 2, borderRadius: RADIUS.pill, borderColor: colors.card },
  overlap: { marginStart: -SPACING.md },
}));
