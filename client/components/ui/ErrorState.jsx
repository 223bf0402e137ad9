import { EmptyState } from "./EmptyState";

export function ErrorState({ title, message, onRetry, isRetrying }) {
  const action = { label: "Retry", icon: "refresh", isLoading: isRetrying, onPress: onRetry };
  return <EmptyState icon="alert-circle-outline" title={title} message={message} action={action} />;
}
