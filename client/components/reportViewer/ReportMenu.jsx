import { useState } from "react";

import { DeleteReportSheet } from "./DeleteReportSheet";
import { useStartReport } from "../../hooks/reports/useStartReport";
import { IconButton } from "../ui/IconButton";
import { RowGroup } from "../ui/RowGroup";
import { SettingsRow } from "../ui/SettingsRow";
import { Sheet } from "../ui/Sheet";

/** For members who build reports. One who does not manage this report can only duplicate it. */
export function ReportMenu({ report, onGenerate }) {
  const { editReport, duplicateReport } = useStartReport(report.projectId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  const duplicateAction = {
    icon: "duplicate-outline",
    label: "Duplicate",
    description: "Start from a copy",
    onPress: () => duplicateReport(report),
  };
  const managerActions = [
    { icon: "create-outline", label: "Edit", description: "Change photos and text", onPress: () => editReport(report) },
    { icon: "refresh", label: "Regenerate", description: "Update logo and names", onPress: onGenerate },
    duplicateAction,
    { icon: "trash-outline", label: "Delete", onPress: () => setIsDeleting(true) },
  ];

  function handleActionPress(action) {
    setIsMenuOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Report options" onPress={() => setIsMenuOpen(true)} />
      <Sheet isOpen={isMenuOpen} title={report.title} onClose={() => setIsMenuOpen(false)}>
        <RowGroup>
          {(report.canManage ? managerActions : [duplicateAction]).map((action) => (
            <SettingsRow key={action.label} {...action} onPress={() => handleActionPress(action)} />
          ))}
        </RowGroup>
      </Sheet>
      <DeleteReportSheet report={report} isOpen={isDeleting} onClose={() => setIsDeleting(false)} />
    </>
  );
}
