import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';
import type { LabelledAction } from './banner';
import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { joinLabelParts, Touchable } from './touchable';

const MAX_LARGE_TITLE_LENGTH = 22;

export interface HeaderProps {
  title: string;
  /** `close` for forms, `none` for tabs. */
  leading?: 'back' | 'close' | 'none';
  action?: LabelledAction & { icon: IconName };
  /** Makes the title a button with a chevron. */
  titleAction?: LabelledAction;
  /** Shown on the header's colour, under the title. */
  headerContent?: ReactNode;
}

export function Header(props: HeaderProps): ReactElement {
  const { title, leading = 'back', action, titleAction, headerContent } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { colors } = useTheme();
  const styles = useStyles();
  const titleText = (
    <Text
      variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}
      weight="bold"
      color="onHeader"
      align="center"
      role={titleAction ? undefined : 'heading'}
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
      style={styles.title}
    >
      {title}
    </Text>
  );
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        <View style={styles.side}>
          {leading !== 'none' && (
            <IconButton
              label={t(`common.${leading}`)}
              icon={leading === 'back' ? 'chevron-left' : 'close'}
              color="onHeader"
              onPress={navigation.goBack}
            />
          )}
        </View>
        {titleAction ? (
          <Touchable
            label={joinLabelParts(title, titleAction.label)}
            onPress={() => titleAction.onPress()}
            style={styles.center}
          >
            {titleText}
            <Icon name="chevron-down" color={colors.onHeader} />
          </Touchable>
        ) : (
          <View style={styles.center}>{titleText}</View>
        )}
        <View style={styles.side}>{action && <IconButton {...action} color="onHeader" />}</View>
      </View>
      {headerContent}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { backgroundColor: colors.header },
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  side: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  center: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
}));
