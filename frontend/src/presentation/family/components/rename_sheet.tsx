import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import type { FamilySummary } from '@/store/replica/replica_schemas';
import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text_field';
import { bindTextField } from '../../hooks/form_fields';
import { useActionRunner } from '../../hooks/use_action_runner';
import { createFamilyNameSchema } from '../family_name_schema';

interface RenameSheetProps {
  family: FamilySummary;
  onClose: () => void;
}

export function RenameSheet(props: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('family.manage.rename')} onClose={props.onClose}>
      <RenameForm {...props} />
    </Sheet>
  );
}

function RenameForm({ family, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, isRunning } = useActionRunner();
  const form = useFormik({
    initialValues: { name: family.name },
    validationSchema: yup.object({ name: createFamilyNameSchema(t) }),
    onSubmit: ({ name }) =>
      runAction(async () => {
        await services.records.updateFamily({ name: name.trim() });
        onClose();
      }),
  });
  return (
    <>
      <TextField
        {...bindTextField(form, 'name')}
        label={t('onboarding.newFamily.name')}
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void form.submitForm()}
      />
      <Button label={t('common.save')} isLoading={isRunning} onPress={form.submitForm} />
    </>
  );
}
