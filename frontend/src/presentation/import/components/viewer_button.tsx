import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useIsCompactWindow } from '../../hooks/use_compact_window';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';

interface ViewerButtonProps {
  label: string;
  /** Shown instead of `label`; empty for a button with an icon only. */
  text?: string;
  icon: IconName;
  onPress: () => void;
}

/** A small control that stays legible on top of a photo. */
export function ViewerButton({
  label,
  text = label,
  icon,
  onPress,
}: ViewerButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.target}>
      <View style={styles.pill}>
        <Icon name={icon} size={18} color={colors.onViewer} />
        {text !== '' && !(isCompact && text === label) && (
          <Text
            variant="caption"
            weight="medium"
            color="onViewer"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.text}
          >
            {text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { paddingHorizontal: 2 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.viewer,
    borderColor: colors.control,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  text: { flexShrink: 1 },
}));
