import { FormikProvider, useFormik } from "formik";
import { useEffect, useState } from "react";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { DiscardSheet } from "./DiscardSheet";
import { Sheet } from "./Sheet";
import { getErrorMessage } from "../../utils/errorMessages";

function SheetForm({
  initialValues,
  validationSchema,
  onSubmit,
  onSubmitted,
  onDirtyChange,
  submitLabel,
  submitIcon,
  errorMessages,
  children,
}) {
  const form = useFormik({
    initialValues,
    validationSchema,
    onSubmit(values, { setStatus }) {
      setStatus(null);
      return onSubmit(values).then(onSubmitted, (error) => setStatus({ error }));
    },
  });

  useEffect(() => onDirtyChange(form.dirty), [form.dirty, onDirtyChange]);

  return (
    <FormikProvider value={form}>
      {children}
      {form.status?.error && <Banner message={getErrorMessage(form.status.error, errorMessages)} />}
      <Button label={submitLabel} icon={submitIcon} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </FormikProvider>
  );
}

/**
 * A Formik form in a sheet; `children` are its fields. It closes when the promise of `onSubmit(values)` resolves, shows
 * the error when that rejects, and asks before it discards `subject`. `errorMessages` maps error codes to texts.
 */
export function FormSheet({ isOpen, onClose, title, subject, ...formProps }) {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function handleDiscard() {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={title}
        hasUnsavedInput={isDirty}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <SheetForm {...formProps} onSubmitted={onClose} onDirtyChange={setIsDirty} />
      </Sheet>
      <DiscardSheet
        isOpen={isConfirmingDiscard}
        subject={subject}
        onDiscard={handleDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
