import { useField, useFormikContext } from "formik";
import { useEffect, useEffectEvent, useRef } from "react";

import { TextField } from "./TextField";

/**
 * A TextField for the Formik value `name`. Its error appears after the first submission: an error that appeared on
 * blur would move the control that the user is pressing. A submission focuses the first invalid field, which scrolls
 * it into view.
 */
export function FormField({ ref, name, error, shouldSubmitOnReturn, ...textFieldProps }) {
  const { errors, isSubmitting, submitCount, submitForm } = useFormikContext();
  const [{ value }, meta, { setValue }] = useField(name);
  const ownRef = useRef(null);
  const inputRef = ref ?? ownRef;
  const focusIfFirstInvalid = useEffectEvent(() => Object.keys(errors)[0] === name && inputRef.current.focus());

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusIfFirstInvalid();
  }, [isSubmitting, submitCount]);

  return (
    <TextField
      ref={inputRef}
      value={value}
      onChangeText={setValue}
      error={(submitCount > 0 && meta.error) || error}
      {...(shouldSubmitOnReturn && { enterKeyHint: "go", onSubmitEditing: submitForm })}
      {...textFieldProps}
    />
  );
}
