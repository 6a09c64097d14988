import { type FormikProps, type FormikValues, useFormik } from 'formik';
import type { AnyObjectSchema } from 'yup';

import { useActionRunner } from '../hooks/use_action_runner';
import { type DiscardGuard, useDiscardGuard } from '../hooks/use_discard_guard';
import { applyEdits } from './apply_edits';

interface PageFormOptions<Values> {
  initialValues: Values;
  /** The edited record's current values, which a sync can change while the form is open. */
  storedValues?: Values;
  validationSchema: AnyObjectSchema;
  /** Stores valid `values` and leaves the page through `guard`. A rejection is shown in a toast. */
  onSave: (values: Values, guard: DiscardGuard) => Promise<void>;
}

export type PageForm<Values> = FormikProps<Values> & DiscardGuard & { isSaving: boolean };

/** The state of a `FormScreen`: a Formik form that saves once at a time and guards its edits. */
export function usePageForm<Values extends FormikValues>(
  options: PageFormOptions<Values>,
): PageForm<Values> {
  const { storedValues, onSave, ...formikConfig } = options;
  const { runAction, isRunning } = useActionRunner();
  const form = useFormik({
    ...formikConfig,
    onSubmit: (values): Promise<void> => {
      const savedValues = storedValues
        ? applyEdits(storedValues, form.initialValues, values)
        : values;
      return runAction(() => onSave(savedValues, guard));
    },
  });
  const guard = useDiscardGuard(form.dirty);
  return { ...form, ...guard, isSaving: isRunning };
}
