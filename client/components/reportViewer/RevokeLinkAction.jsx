import { useState } from "react";

import { RevokeLinkSheet } from "../sharing/RevokeLinkSheet";
import { ActionBarItem } from "../ui/ActionBar";

/** An item of the Report Viewer's action bar, present while the report has a live link. */
export function RevokeLinkAction({ report }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {report.isShared && <ActionBarItem icon="unlink-outline" label="Revoke" onPress={() => setIsConfirming(true)} />}
      <RevokeLinkSheet
        projectId={report.projectId}
        link={{ kind: "report", id: report.id }}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
