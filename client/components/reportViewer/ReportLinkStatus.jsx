import { useState } from "react";

import { RevokeLinkSheet } from "../sharing/RevokeLinkSheet";
import { Banner } from "../ui/Banner";

/** Says that the report has a live link, and offers to revoke it. */
export function ReportLinkStatus({ report }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {report.isShared && (
        <Banner
          tone="success"
          icon="link"
          message="Anyone with the link can view"
          action={{ label: "Revoke", onPress: () => setIsConfirming(true) }}
        />
      )}
      <RevokeLinkSheet
        projectId={report.projectId}
        link={{ kind: "report", id: report.id }}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
