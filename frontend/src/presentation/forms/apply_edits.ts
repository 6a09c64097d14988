import type { FormikValues } from 'formik';

/** Returns `storedValues` with the fields in which `values` differ from `initialValues`. */
export function applyEdits<Values extends FormikValues>(
  storedValues: Values,
  initialValues: Values,
  values: Values,
): Values {
  const editedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
  );
  return { ...storedValues, ...Object.fromEntries(editedEntries) };
}
