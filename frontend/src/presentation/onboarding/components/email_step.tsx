import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { useFormatter } from '@/i18n/formatter_context';
import { translateError } from '@/i18n/translate_error';
import { useAppStatus } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { IconIllustration } from '../../components/illustrations/icon_illustration';
import { PlainScreen } from '../../components/plain_screen';
import { TextField } from '../../components/text_field';
import { bindTextField } from '../../forms/form_fields';
import { EraseDeviceButton } from '../../settings/components/erase_device_button';
import { Introduction } from './introduction';

/** Detects typing errors only. The server decides whether an address is valid. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onCancel?: () => void;
}

export function EmailStep({ initialEmail, onCodeSent, onCancel }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const services = useServices();
  const isRevoked = useAppStatus() === 'session_revoked';
  const [failure, setFailure] = useState<string | null>(null);
  const invalidMessage = t('onboarding.signIn.emailInvalid');

  const form = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: yup.object({
      email: yup.string().trim().required(invalidMessage).matches(EMAIL_PATTERN, invalidMessage),
    }),
    onSubmit: async ({ email }) => {
      setFailure(null);
      try {
        await services.auth.requestCode(email.trim(), language);
        onCodeSent(email.trim());
      } catch (error) {
        setFailure(translateError(t, error));
      }
    },
  });

  return (
    <PlainScreen
      footer={
        <>
          <Button
            label={t('onboarding.signIn.sendCode')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
          {onCancel && <Button variant="link" label={t('common.cancel')} onPress={onCancel} />}
        </>
      }
    >
      <Introduction
        illustration={<IconIllustration icon="shield-check-outline" />}
        title={t('onboarding.signIn.title')}
        message={t(isRevoked ? 'errors.session_revoked' : 'onboarding.signIn.message')}
      />
      <TextField
        {...bindTextField(form, 'email')}
        label={t('onboarding.signIn.email')}
        placeholder={t('onboarding.signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void form.submitForm()}
      />
      {failure && <Banner variant="error" message={failure} />}
      {isRevoked && (
        <EraseDeviceButton onErased={() => form.resetForm({ values: { email: '' } })} />
      )}
    </PlainScreen>
  );
}
