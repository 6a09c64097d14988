import type { FormikProps, FormikValues } from 'formik';

type TextKeys<Values> = {
  [Key in keyof Values]: Values[Key] extends string ? Key : never;
}[keyof Values] &
  string;

/** A field's error shows once the user has tried to save. */
export function getFieldError<Values extends FormikValues>(
  form: FormikProps<Values>,
  name: keyof Values & string,
): string | undefined {
  const { touched, error } = form.getFieldMeta(name);
  return touched ? error : undefined;
}

interface TextFieldBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** Returns the props that connect a `TextField` to the text value `name` of `form`. */
export function bindTextField<Values extends FormikValues>(
  form: FormikProps<Values>,
  name: TextKeys<Values>,
): TextFieldBinding {
  return {
    value: form.values[name],
    error: getFieldError(form, name),
    onChangeText: (text) => void form.setFieldValue(name, text),
  };
}
