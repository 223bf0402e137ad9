import { View } from "react-native";

import { formatUsage } from "../../utils/plans/planText";
import { Card } from "../ui/Card";
import { ProgressBar } from "../ui/ProgressBar";
import { RowText } from "../ui/RowText";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";

export function ExportProgressCard({ dataExport: { exportedPhotoCount, photoCount } }) {
  const hasStarted = photoCount > 0;
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <RowText
          label="Packing your files"
          description={hasStarted ? formatUsage(exportedPhotoCount, photoCount, "photo") : "Getting started"}
        />
        <Spinner />
      </View>
      <ProgressBar label="Export" progress={hasStarted ? exportedPhotoCount / photoCount : 0} />
      <Text variant="secondary" color="text-secondary">
        You can leave this screen. We’ll email you when it’s ready.
      </Text>
    </Card>
  );
}
