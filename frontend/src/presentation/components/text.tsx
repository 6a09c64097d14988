import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { joinDetails } from '@/i18n/text_lists';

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

const RIGHT_TO_LEFT_MARK = '\u200F';

/** Keeps the parts of "Infanrix hexa · 18 ديسمبر" in right-to-left order, whatever their script. */
function orderPartsRightToLeft(text: string): string {
  const parts = text.split(' · ');
  return parts.length > 1 ? joinDetails(parts.map((part) => RIGHT_TO_LEFT_MARK + part)) : text;
}

export function Text({
  variant = 'body',
  color,
  tone,
  weight,
  align,
  style,
  children,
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
    >
      {isRtl && typeof children === 'string' ? orderPartsRightToLeft(children) : children}
    </NativeText>
  );
}
