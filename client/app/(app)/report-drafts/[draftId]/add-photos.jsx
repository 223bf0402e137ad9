import { Screen } from "../../../../components/app/Screen";
import { DraftLoader } from "../../../../components/reportBuilder/DraftLoader";
import { ReportPhotoPicker } from "../../../../components/reportBuilder/ReportPhotoPicker";

export default function AddReportPhotosScreen() {
  return (
    <Screen>
      <DraftLoader>{(draft) => <ReportPhotoPicker draft={draft} />}</DraftLoader>
    </Screen>
  );
}
