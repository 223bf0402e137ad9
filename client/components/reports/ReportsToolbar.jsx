import { View } from "react-native";

import { useEntitlements } from "../../hooks/plans/useEntitlements";
import { useStartDayReport } from "../../hooks/reports/useStartDayReport";
import { useStartReport } from "../../hooks/reports/useStartReport";
import { formatIsoDate } from "../../utils/gallery/dateRanges";
import { formatCount } from "../../utils/text";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { Text } from "../ui/Text";

export function ReportsToolbar({ project }) {
  const { startReport } = useStartReport(project.id);
  const startDayReport = useStartDayReport(project.id);
  const { hasReports, remainingReportCount } = useEntitlements(project.id).data ?? {};

  return (
    <View className="w-full max-w-content self-center px-4 py-2">
      <ButtonRow className="gap-y-0">
        <Button
          label="Today’s report"
          variant="secondary"
          isCompact
          isLoading={startDayReport.isPending}
          onPress={() => startDayReport.mutate(formatIsoDate(new Date()))}
        />
        <Button label="New report" icon="add" isCompact onPress={() => startReport()} />
      </ButtonRow>
      {hasReports && remainingReportCount !== null && (
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.4} className="pt-1">
          {formatCount(remainingReportCount, "report")} left this month
        </Text>
      )}
    </View>
  );
}
