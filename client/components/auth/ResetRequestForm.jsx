import { FormikProvider, useFormik } from "formik";

import { EmailField } from "./EmailField";
import { useSendResetMail } from "../../hooks/auth/useAuthentication";
import { resetRequestSchema } from "../../utils/auth/authSchemas";
import { getErrorMessage } from "../../utils/errorMessages";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

export function ResetRequestForm({ initialEmail, onSent }) {
  const sendMail = useSendResetMail();
  const form = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: resetRequestSchema,
    onSubmit: ({ email }) => sendMail.mutate(email, { onSuccess: () => onSent(email.trim()) }),
  });
  return (
    <FormikProvider value={form}>
      <EmailField shouldSubmitOnReturn />
      {sendMail.error && <Banner message={getErrorMessage(sendMail.error)} />}
      <Button label="Send code" isLoading={sendMail.isPending} className="mt-2" onPress={form.submitForm} />
    </FormikProvider>
  );
}
