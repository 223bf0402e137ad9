import { NEW_PASSWORD_HINT } from "../../utils/auth/authSchemas";
import { FormField } from "../ui/FormField";

/** Its return key submits the form, unless `fieldProps` say otherwise. */
export function PasswordField({ isNew, ...fieldProps }) {
  return (
    <FormField
      name="password"
      label="Password"
      icon="lock-closed-outline"
      hint={isNew ? NEW_PASSWORD_HINT : undefined}
      isPassword
      autoComplete={isNew ? "new-password" : "current-password"}
      shouldSubmitOnReturn
      {...fieldProps}
    />
  );
}
