import { usePreference } from "../usePreference";

/** Like useState, for the tags of the next photo. They apply only to the project and the day that they were set for. */
export function useCaptureTags({ projectId, localDate }) {
  const [captureTags, setCaptureTags] = usePreference("captureTags");
  const isCurrent = captureTags?.projectId === projectId && captureTags.localDate === localDate;
  return [isCurrent ? captureTags.tags : [], (tags) => setCaptureTags({ projectId, localDate, tags })];
}
