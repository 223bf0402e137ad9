import { Screen } from "../../../../components/app/Screen";
import { DraftLoader } from "../../../../components/reportBuilder/DraftLoader";
import { ReportBuilder } from "../../../../components/reportBuilder/ReportBuilder";

export default function ReportBuilderScreen() {
  return (
    <Screen>
      <DraftLoader>{(draft) => <ReportBuilder key={draft.id} draft={draft} />}</DraftLoader>
    </Screen>
  );
}
