import { View } from "react-native";

import { formatCount } from "../../utils/text";
import { Card } from "../ui/Card";
import { IconList } from "../ui/IconList";
import { SectionTitle } from "../ui/SectionTitle";

const KEPT_ITEMS = [
  "Your photos in other people’s projects, under “Former member”",
  "PDFs that were already made there, unchanged",
];

export function DeletionEffects({ preview: { unsharedProjects, assignedSeatCount }, erasedUploadCount }) {
  const erasedItems = [
    "Your profile, company, logo and drive connections",
    ...unsharedProjects.map(({ name, photoCount }) => `${name} (${formatCount(photoCount, "photo")})`),
    assignedSeatCount > 0 && `${formatCount(assignedSeatCount, "seat")} that you gave out`,
    erasedUploadCount > 0 && `${formatCount(erasedUploadCount, "photo")} that only this phone has`,
    "Any photo that another phone of yours hasn’t uploaded",
  ];
  return (
    <>
      <View className="gap-2">
        <SectionTitle>What is erased</SectionTitle>
        <Card className="p-3.5">
          <IconList lines={erasedItems.filter(Boolean)} icon="close" iconColor="danger-text" />
        </Card>
      </View>
      <View className="gap-2">
        <SectionTitle>What stays with your teams</SectionTitle>
        <Card className="p-3.5">
          <IconList lines={KEPT_ITEMS} iconColor="success-text" />
        </Card>
      </View>
    </>
  );
}
