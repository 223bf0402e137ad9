import { useRouter } from "expo-router";
import { useMemo, useState } from "react";

import { Screen } from "../../../components/app/Screen";
import { EmptyState } from "../../../components/ui/EmptyState";
import { PageHeader } from "../../../components/ui/PageHeader";
import { EditSheet } from "../../../components/uploads/EditSheet";
import { UploadList } from "../../../components/uploads/UploadList";
import { UploadSheet } from "../../../components/uploads/UploadSheet";
import { usePendingEdits } from "../../../hooks/uploads/usePendingEdits";
import { useFilteredRecords } from "../../../hooks/uploads/useUploadRecords";
import { usePolledValue } from "../../../hooks/usePolledValue";
import { groupUploadRows } from "../../../utils/uploads/uploadListItems";

export default function UploadsScreen() {
  const router = useRouter();
  const records = useFilteredRecords(() => true);
  const edits = usePendingEdits();
  const nowMs = usePolledValue(Date.now, { intervalMs: 60_000, initialValue: Date.now });
  const rowGroups = useMemo(() => groupUploadRows(records, edits, nowMs), [records, edits, nowMs]);
  // The row stays selected while its sheet animates out.
  const [{ row, isOpen }, setSelection] = useState({ row: null, isOpen: false });
  const sheetProps = { isOpen, onClose: () => setSelection({ row, isOpen: false }) };

  return (
    <Screen hasTabBar>
      <PageHeader title="Uploads" />
      {Object.values(rowGroups).some((rows) => rows.length > 0) ? (
        <UploadList
          rowGroups={rowGroups}
          onRowSelect={(selectedRow) => setSelection({ row: selectedRow, isOpen: true })}
        />
      ) : (
        <EmptyState
          icon="cloud-done-outline"
          title="Nothing waiting"
          message="Photos taken without signal wait here, and upload by themselves."
          action={{ label: "Take a photo", icon: "camera", onPress: () => router.navigate("/camera") }}
        />
      )}
      {row?.record && <UploadSheet key={row.key} record={row.record} errorCode={row.errorCode} {...sheetProps} />}
      {row?.edit && <EditSheet edit={row.edit} {...sheetProps} />}
    </Screen>
  );
}
