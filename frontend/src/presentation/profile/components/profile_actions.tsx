import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/domain/records/record_types';
import { useCanEdit } from '@/store/hooks/family_hooks';

import { IconCircle } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useIsLargeText } from '../../hooks/use_large_text';
import { SPACING } from '../../theme/metrics';

export function ProfileActions({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const isLargeText = useIsLargeText();
  const actions = [
    { page: 'LogDose', icon: 'needle', label: t('schedule.detail.logDose'), isVisible: canEdit },
    {
      page: 'ImportPaper',
      icon: 'camera-outline',
      label: t('profile.actions.importPaper'),
      isVisible: canEdit,
    },
    {
      page: 'Travel',
      icon: 'airplane',
      label: t('profile.actions.travel'),
      isVisible: !profile.diedOn,
    },
    { page: 'History', icon: 'history', label: t('profile.actions.history'), isVisible: true },
  ] as const;
  return (
    <View style={styles.actions}>
      {actions
        .filter(({ isVisible }) => isVisible)
        .map(({ page, icon, label }) => (
          <Touchable
            key={page}
            label={label}
            onPress={() => navigation.navigate(page, { profileId: profile.id })}
            style={[styles.action, { flexBasis: isLargeText ? '50%' : '25%' }]}
          >
            <IconCircle name={icon} size={44} />
            <Text variant="caption" color="heading" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  action: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-start', gap: SPACING.xs },
});
