import { View } from "react-native";

import { UnconfirmedProjectCard } from "./UnconfirmedProjectCard";
import { useUnconfirmedProjects } from "../../hooks/members/useUnconfirmedProjects";
import { Text } from "../ui/Text";

/** The shared projects that the account was on before the user proved its email. */
export function UnconfirmedProjects() {
  const projects = useUnconfirmedProjects();
  if (projects.length === 0) return null;
  return (
    <View className="w-full max-w-content gap-3 self-center px-4 pb-3">
      <View className="gap-1">
        <Text role="heading" variant="cardTitle">
          {projects.length === 1 ? "Is this your project?" : "Are these your projects?"}
        </Text>
        <Text variant="secondary" color="text-secondary">
          Your email wasn’t verified until now, so someone else could have signed up with it. Keep only what you created
          or joined yourself.
        </Text>
      </View>
      {projects.map((project) => (
        <UnconfirmedProjectCard key={project.id} project={project} />
      ))}
    </View>
  );
}
