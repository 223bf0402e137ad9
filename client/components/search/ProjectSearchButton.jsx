import { useRouter } from "expo-router";

import { IconButton } from "../ui/IconButton";

export function ProjectSearchButton({ project }) {
  const router = useRouter();
  return (
    <IconButton
      icon="search-outline"
      label="Search this project"
      onPress={() => router.navigate(`/projects/${project.id}/search`)}
    />
  );
}
