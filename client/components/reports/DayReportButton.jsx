import { useStartDayReport } from "../../hooks/reports/useStartDayReport";
import { hasPermission } from "../../utils/permissions";
import { Button } from "../ui/Button";

/** Starts a report of the photos of the local date `date`. Other props go to the Button. */
export function DayReportButton({ project, date, ...buttonProps }) {
  const { mutate: startDayReport, isPending } = useStartDayReport(project.id);

  if (!hasPermission(project, "buildReports")) return null;
  return (
    <Button
      label="Make report"
      icon="document-text-outline"
      variant="link"
      isCompact
      isLoading={isPending}
      onPress={() => startDayReport(date)}
      {...buttonProps}
    />
  );
}
