import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { bindTextField } from '../forms/form_fields';
import { useActionRunner } from '../hooks/use_action_runner';
import { Button } from './button';
import { Sheet } from './sheet';
import { TextField } from './text_field';

interface NameSheetProps {
  title: string;
  label: string;
  hint?: string;
  initialName: string;
  nameSchema: yup.StringSchema<string>;
  /** Receives the trimmed name. If it rejects, the sheet stays open. */
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

/** A sheet that edits one name. */
export function NameSheet(props: NameSheetProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <NameForm {...props} />
    </Sheet>
  );
}

function NameForm(props: NameSheetProps): ReactElement {
  const { label, hint, initialName, nameSchema, onSave, onClose } = props;
  const { t } = useTranslation();
  const { runAction, isRunning } = useActionRunner();
  const form = useFormik({
    initialValues: { name: initialName },
    validationSchema: yup.object({ name: nameSchema }),
    onSubmit: ({ name }) =>
      runAction(async () => {
        await onSave(name.trim());
        onClose();
      }),
  });
  return (
    <>
      <TextField
        {...bindTextField(form, 'name')}
        label={label}
        hint={hint}
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void form.submitForm()}
      />
      <Button label={t('common.save')} isLoading={isRunning} onPress={form.submitForm} />
    </>
  );
}
