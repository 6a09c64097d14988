import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAge } from '@/domain/dates/age';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Profile, Species } from '@/domain/records/record_types';
import { useToday } from '@/store/hooks/schedule_hooks';

import { getAvatarColor } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { ProgressRing } from './progress_ring';

export const SPECIES_ICONS: Record<Species, IconName> = {
  dog: 'dog',
  cat: 'cat',
  ferret: 'rodent',
  horse: 'horse-variant',
  other: 'paw',
};

const RING_INSET = 5;

type AvatarProfile = Pick<Profile, 'species' | 'sex' | 'birthDate' | 'avatarColorIndex'>;

function getProfileIcon(profile: AvatarProfile, today: CalendarDate): IconName {
  if (profile.species) return SPECIES_ICONS[profile.species];
  if (getAge(profile.birthDate, today).years < 3) return 'baby-face-outline';
  return ({ f: 'face-woman', m: 'face-man', unknown: 'emoticon-happy-outline' } as const)[
    profile.sex
  ];
}

interface IconAvatarProps {
  icon: IconName;
  colorIndex: number;
  size?: number;
}

export function IconAvatar({ icon, colorIndex, size = 40 }: IconAvatarProps): ReactElement {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.centered, shape, { backgroundColor: getAvatarColor(colorIndex) }]}>
      <Icon name={icon} size={Math.round(size * 0.62)} color={colors.onAvatar} />
    </View>
  );
}

interface AvatarProps {
  profile: AvatarProfile;
  size?: number;
  /** From 0 to 1; draws a ring within `size`. */
  progress?: number;
}

export function Avatar({ profile, size = 40, progress }: AvatarProps): ReactElement {
  const icon = getProfileIcon(profile, useToday());
  const hasRing = progress !== undefined;
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      {hasRing && <ProgressRing size={size} progress={progress} />}
      <IconAvatar
        icon={icon}
        colorIndex={profile.avatarColorIndex}
        size={hasRing ? size - 2 * RING_INSET : size}
      />
    </View>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
