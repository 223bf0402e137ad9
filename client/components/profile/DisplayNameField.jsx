import { FormField } from "../ui/FormField";

export function DisplayNameField(fieldProps) {
  return (
    <FormField
      name="displayName"
      label="Your name"
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      {...fieldProps}
    />
  );
}
