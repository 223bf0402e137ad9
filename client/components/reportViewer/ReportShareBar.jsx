import { View } from "react-native";

import { RevokeLinkAction } from "./RevokeLinkAction";
import { useCopyLink, useShareReport } from "../../hooks/reports/useShareLinks";
import { useSharePdf } from "../../hooks/reports/useSharePdf";
import { useAdapters } from "../../hooks/useAdapters";
import { useToast } from "../../hooks/useToast";
import { getErrorMessage } from "../../utils/errorMessages";
import { formatShareTitle } from "../../utils/reports/shareLinks";
import { ExportToDriveAction } from "../drives/ExportToDriveAction";
import { ActionBarItem } from "../ui/ActionBar";
import { BottomBar } from "../ui/BottomBar";
import { Button } from "../ui/Button";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

/** Every member can send the PDF as a file. Only those who manage the report handle its link. */
export function ReportShareBar({ project, report }) {
  const { sharing } = useAdapters();
  const showToast = useToast();
  const copyLink = useCopyLink();
  const shareReport = useShareReport(report);
  const shareTitle = formatShareTitle(report.title, project);
  const sharePdf = useSharePdf(report, `${shareTitle}.pdf`);

  const onError = (error) => showToast({ message: getErrorMessage(error), isError: true });
  const sendLinkTo = (handleUrl) =>
    shareReport.mutate(null, { onSuccess: (link) => handleUrl(link.shareUrl), onError });
  const pdfAction = { icon: "share-outline", label: "Share PDF", onPress: () => sharePdf.mutate(null, { onError }) };

  return (
    <BottomBar>
      {sharePdf.isPending && <ProgressBar label="Downloading the PDF" progress={sharePdf.progress} />}
      <View className="-mx-2 -my-1 flex-row">
        {report.canManage && (
          <ActionBarItem icon="copy-outline" label="Copy link" onPress={() => sendLinkTo(copyLink)} />
        )}
        {report.canManage && <ActionBarItem {...pdfAction} isDisabled={sharePdf.isPending} />}
        <ExportToDriveAction report={report} />
        {report.canManage && <RevokeLinkAction report={report} />}
      </View>
      {report.canManage ? (
        <Button
          label="Share link"
          icon="link"
          isLoading={shareReport.isPending}
          onPress={() => sendLinkTo((url) => sharing.shareLink(url, shareTitle))}
        />
      ) : (
        <Button {...pdfAction} isLoading={sharePdf.isPending} />
      )}
      {report.canManage && report.isShared && (
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.3} className="text-center">
          Shared: anyone with the link can view
        </Text>
      )}
    </BottomBar>
  );
}
