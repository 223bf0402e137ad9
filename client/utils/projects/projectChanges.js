import { toProjectFields } from "./projectForm";
import { formatCoordinates } from "../capture/stampText";

/** The values of projectFormSchema for an existing project. */
export function toProjectFormValues({ name, address, radiusM, centerLat, centerLng }) {
  const center = centerLat === null ? "" : formatCoordinates({ lat: centerLat, lng: centerLng });
  return { name, address: address ?? "", radius: String(radiusM), center };
}

/** The API's fields for the values that the user edited, so that saving keeps a teammate's change to another field. */
export function getProjectChanges(initialValues, values) {
  const { name, address, radiusM, centerLat, centerLng } = toProjectFields(values);
  const isEdited = (valueName) => values[valueName] !== initialValues[valueName];
  return {
    ...(isEdited("name") && { name }),
    ...(isEdited("address") && { address }),
    ...(isEdited("radius") && { radiusM }),
    ...(isEdited("center") && { centerLat, centerLng }),
  };
}
