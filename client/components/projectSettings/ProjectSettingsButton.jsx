import { useRouter } from "expo-router";

import { IconButton } from "../ui/IconButton";

export function ProjectSettingsButton({ project }) {
  const router = useRouter();
  if (project.isPending) return null;
  return (
    <IconButton
      icon="settings-outline"
      label="Project settings"
      onPress={() => router.navigate(`/project-settings/${project.id}`)}
    />
  );
}
