import { FormField } from "../ui/FormField";

export function EmailField(fieldProps) {
  return (
    <FormField
      name="email"
      label="Email"
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
