import { useState } from "react";
import { View } from "react-native";

import { OVERLAY_MAX_FONT_SCALE } from "./overlayText";
import { useSetSiteCenter } from "../../hooks/projects/useProjects";
import { useToast } from "../../hooks/useToast";
import { getErrorMessage } from "../../utils/errorMessages";
import { hasPermission } from "../../utils/permissions";
import { canBeSiteCenter } from "../../utils/projects/projectSites";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

/** Offers to make the position of `lastPhoto` the center of a project that has none. */
export function SiteCenterPrompt({ project, lastPhoto }) {
  const showToast = useToast();
  const [answeredProjectIds, setAnsweredProjectIds] = useState([]);
  const setSiteCenter = useSetSiteCenter(project.id);
  const canSetCenter = project.centerLat === null && (project.isPending || hasPermission(project, "editProject"));
  const hasPosition = lastPhoto?.projectId === project.id && canBeSiteCenter(lastPhoto);
  const closePrompt = () => setAnsweredProjectIds([...answeredProjectIds, project.id]);

  function handleConfirm() {
    closePrompt();
    setSiteCenter.mutate(lastPhoto, {
      onSuccess: () => showToast({ message: "Site saved" }),
      onError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
    });
  }

  if (!canSetCenter || !hasPosition || answeredProjectIds.includes(project.id)) return null;
  return (
    <View role="alert" className="rounded-lg bg-background px-3 pb-1 pt-2.5">
      <Text variant="cardTitle" maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}>
        Is this the site?
      </Text>
      <Text variant="secondary" color="text-secondary" maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}>
        Photos taken here will go to this project.
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-x-2">
        <Button label="Yes, it is" isCompact onPress={handleConfirm} />
        <Button label="Not now" variant="secondary" isCompact onPress={closePrompt} />
      </View>
    </View>
  );
}
