import { SiteCenterField } from "./SiteCenterField";
import { useNextField } from "../../hooks/useNextField";
import { FormField } from "../ui/FormField";

/** The fields of projectFormSchema. */
export function ProjectFields({ autoFocus }) {
  const [addressRef, focusAddressProps] = useNextField();
  return (
    <>
      <FormField
        name="name"
        label="Project name"
        icon="business-outline"
        hint="Stamped on every photo."
        autoCapitalize="words"
        autoFocus={autoFocus}
        {...focusAddressProps}
      />
      <FormField
        ref={addressRef}
        name="address"
        label="Address (optional)"
        icon="location-outline"
        autoCapitalize="words"
      />
      <SiteCenterField />
      <FormField
        name="radius"
        label="Site radius in metres"
        icon="radio-button-on-outline"
        hint="How far from the centre still counts as on site."
        inputMode="numeric"
        enterKeyHint="done"
      />
    </>
  );
}
