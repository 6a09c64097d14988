import type { ReactElement, ReactNode } from 'react';

import type { PageForm } from '../forms/use_page_form';
import { Button } from './button';
import { Screen } from './screen';

interface FormScreenProps<Values> {
  title: string;
  form: PageForm<Values>;
  saveLabel: string;
  children: ReactNode;
}

/** A page with a close button, a pinned save button, and the discard dialog of `form`. */
export function FormScreen<Values>(props: FormScreenProps<Values>): ReactElement {
  const { title, form, saveLabel, children } = props;
  return (
    <Screen
      title={title}
      leading="close"
      submitCount={form.submitCount}
      footer={
        <Button
          icon="check"
          label={saveLabel}
          isLoading={form.isSaving}
          onPress={form.submitForm}
        />
      }
    >
      {children}
      {form.discardDialog}
    </Screen>
  );
}
