import { FormikProvider, useFormik } from "formik";

import { MailedCodeField } from "./MailedCodeField";
import { PasswordField } from "./PasswordField";
import { useResetPassword, useSendResetMail } from "../../hooks/auth/useAuthentication";
import { MAILED_CODE_ERROR_MESSAGES, passwordResetSchema } from "../../utils/auth/authSchemas";
import { getErrorMessage } from "../../utils/errorMessages";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

export function PasswordResetForm({ email }) {
  const sendMail = useSendResetMail();
  const reset = useResetPassword();
  const form = useFormik({
    initialValues: { code: "", newPassword: "" },
    validationSchema: passwordResetSchema,
    onSubmit: (values) => reset.mutate({ email, ...values }),
  });
  return (
    <FormikProvider value={form}>
      <MailedCodeField email={email} sendMail={sendMail} />
      <PasswordField name="newPassword" label="New password" isNew />
      {reset.error && <Banner message={getErrorMessage(reset.error, MAILED_CODE_ERROR_MESSAGES)} />}
      <Button label="Save and sign in" isLoading={reset.isPending} className="mt-2" onPress={form.submitForm} />
    </FormikProvider>
  );
}
