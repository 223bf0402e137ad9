import { Text } from "./Text";

export function SectionTitle(textProps) {
  return <Text role="heading" variant="section" color="muted" {...textProps} />;
}
