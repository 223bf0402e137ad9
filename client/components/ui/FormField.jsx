import { useField, useFormikContext } from "formik";

import { TextField } from "./TextField";

/**
 * A TextField for the Formik value `name`. Its error appears after the first submission: an error that appeared on
 * blur would move the control that the user is pressing.
 */
export function FormField({ name, error, ...textFieldProps }) {
  const { submitCount } = useFormikContext();
  const [{ value }, meta, { setValue }] = useField(name);
  return (
    <TextField
      value={value}
      onChangeText={setValue}
      error={(submitCount > 0 && meta.error) || error}
      {...textFieldProps}
    />
  );
}
