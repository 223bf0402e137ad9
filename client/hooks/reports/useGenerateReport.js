import { useMutation } from "@tanstack/react-query";

import { useCacheReport } from "./useReports";
import { useUserServices } from "../useSession";
import { useStartReport } from "./useStartReport";
import { generateReportPdf } from "../../api/reports";
import { getErrorMessage } from "../../utils/errorMessages";
import { canUpgradeResolve } from "../../utils/plans/planLimits";
import { useOpenPaywall } from "../plans/usePaywall";
import { useToast } from "../useToast";

const ITEM_ERROR_CODES = ["photo_unavailable", "report_empty"];

/** A mutation that requests a new PDF of a saved report. */
export function useGenerateReport(report) {
  const { http } = useUserServices();
  const { editReport } = useStartReport(report.projectId);
  const openPaywall = useOpenPaywall();
  const showToast = useToast();

  function handleError(error) {
    if (canUpgradeResolve(error.code)) {
      openPaywall(error.code);
      return;
    }
    const editAction = { label: "Edit", onPress: () => editReport(report) };
    const action = ITEM_ERROR_CODES.includes(error.code) ? editAction : undefined;
    showToast({ message: getErrorMessage(error), isError: true, action });
  }

  return useMutation({
    mutationFn: () => generateReportPdf(http, report.id),
    onSuccess: useCacheReport(),
    onError: handleError,
  });
}
