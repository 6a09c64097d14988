import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Colors, Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { type FontWeight, TEXT_VARIANTS, type TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  /** Takes precedence over `color`. */
  tone?: Tone;
  weight?: FontWeight;
  align?: 'center';
}

export function Text({
  variant = 'body',
  color,
  tone,
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, tones, fonts, isRtl } = useTheme();
  const defaults = TEXT_VARIANTS[variant];
  return (
    <NativeText
      {...textProps}
      style={[
        fonts[weight ?? defaults.weight],
        {
          fontSize: defaults.fontSize,
          lineHeight: defaults.lineHeight,
          color: tone ? tones[tone].text : colors[color ?? defaults.color],
          textAlign: align,
          writingDirection: isRtl ? 'rtl' : 'ltr',
        },
        style,
      ]}
    />
  );
}
