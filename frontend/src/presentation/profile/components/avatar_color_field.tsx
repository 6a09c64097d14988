import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/field';
import { Icon } from '../../components/icon';
import { Row } from '../../components/stack';
import { Touchable } from '../../components/touchable';
import { getAvatarColor } from '../../theme/palette';
import { useTheme } from '../../theme/theme';

/** In the order of `AVATAR_COLORS`. */
const COLOR_NAMES = ['pink', 'purple', 'orange', 'blue', 'green', 'grey'] as const;

interface AvatarColorFieldProps {
  value: number;
  onChange: (colorIndex: number) => void;
}

export function AvatarColorField({ value, onChange }: AvatarColorFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Field label={t('profile.form.colour')}>
      <Row role="radiogroup" aria-label={t('profile.form.colour')} gap="xs" isWrapping>
        {COLOR_NAMES.map((colorName, colorIndex) => (
          <Touchable
            key={colorName}
            role="radio"
            label={t(`profile.form.colours.${colorName}`)}
            aria-checked={colorIndex === value}
            onPress={() => onChange(colorIndex)}
          >
            <View style={[styles.swatch, { backgroundColor: getAvatarColor(colorIndex) }]}>
              {colorIndex === value && <Icon name="check-bold" size={20} color={colors.onAvatar} />}
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
