import { useRouter } from "expo-router";

import { hasPermission } from "../../utils/permissions";

/** The `action` of an EmptyState that opens the camera for `project`. It is null when the user's role cannot capture. */
export function useCaptureAction(project) {
  const router = useRouter();
  if (!project || !hasPermission(project, "capture")) return null;
  return {
    label: "Take a photo",
    icon: "camera",
    onPress: () => router.navigate({ pathname: "/camera", params: { selectedProjectId: project.id } }),
  };
}
