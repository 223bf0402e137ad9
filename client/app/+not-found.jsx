import { Screen } from "../components/app/Screen";
import { EmptyState } from "../components/ui/EmptyState";
import { useGoBack } from "../hooks/useGoBack";

export default function NotFoundScreen() {
  const goBack = useGoBack();
  return (
    <Screen>
      <EmptyState
        icon="trail-sign-outline"
        title="That link doesn’t lead anywhere"
        message="Part of it may be missing. Ask the sender for a new one."
        action={{ label: "Open Snapline", onPress: goBack }}
      />
    </Screen>
  );
}
