import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SEXES, SPECIES } from '@/domain/records/record_schemas';

import { Avatar, IconAvatar, SPECIES_ICONS } from '../../components/avatar';
import { ChipGroup } from '../../components/chip';
import { Field } from '../../components/field';
import { SegmentedControl } from '../../components/segmented_control';
import { Column, Row } from '../../components/stack';
import { TextField } from '../../components/text_field';
import { bindTextField, getFieldError } from '../../forms/form_fields';
import { SPACING } from '../../theme/metrics';
import { normalizeValues, type ProfileFormValues } from '../profile_form_values';

const AVATAR_SIZE = 64;

interface FormProps {
  form: FormikProps<ProfileFormValues>;
}

export function KindField({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('profile.form.kind')}
      options={[
        { value: 'human', label: t('profile.form.kinds.human'), icon: 'account' },
        { value: 'pet', label: t('profile.form.kinds.pet'), icon: 'paw' },
      ]}
      value={form.values.kind}
      onChange={(kind) => void form.setFieldValue('kind', kind)}
    />
  );
}

function AvatarPreview({ values }: { values: ProfileFormValues }): ReactElement {
  const { kind, species, birthDate, avatarColorIndex } = values;
  if (kind === 'human' && birthDate) return <Avatar profile={values} size={AVATAR_SIZE} />;
  const icon = kind === 'human' ? 'account' : SPECIES_ICONS[species ?? 'other'];
  return <IconAvatar icon={icon} colorIndex={avatarColorIndex} size={AVATAR_SIZE} />;
}

export function NameField({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.nameRow}>
      <Column style={styles.avatar}>
        <AvatarPreview values={normalizeValues(form.values)} />
      </Column>
      <Column isFlexible>
        <TextField
          {...bindTextField(form, 'name')}
          label={t('profile.form.name')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Column>
    </Row>
  );
}

export function SpeciesField({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  const options = SPECIES.map((species) => ({
    value: species,
    label: t(`common.species.${species}`),
    icon: SPECIES_ICONS[species],
  }));
  return (
    <Field label={t('profile.form.species')} error={getFieldError(form, 'species')}>
      <ChipGroup
        label={t('profile.form.species')}
        options={options}
        value={form.values.species}
        onChange={(species) => void form.setFieldValue('species', species)}
      />
    </Field>
  );
}

export function SexField({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { kind } = form.values;
  const hint = kind === 'human' ? t('profile.form.sexHint') : undefined;
  const options = SEXES.map((sex) => ({
    value: sex,
    label: t(sex === 'unknown' ? 'profile.form.sexUnknown' : `common.sexes.${kind}.${sex}`),
  }));
  return (
    <Field label={t('profile.form.sex')} hint={hint}>
      <SegmentedControl
        label={t('profile.form.sex')}
        options={options}
        value={form.values.sex}
        onChange={(sex) => void form.setFieldValue('sex', sex)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  nameRow: { alignItems: 'flex-start' },
  avatar: { paddingTop: SPACING.sm },
});
