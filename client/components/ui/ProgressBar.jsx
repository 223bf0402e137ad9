import { View } from "react-native";

/** `progress` is from 0 to 1. */
export function ProgressBar({ label, progress }) {
  const percentage = Math.round(Math.min(1, progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full bg-accent-strong" style={{ width: `${percentage}%` }} />
    </View>
  );
}
