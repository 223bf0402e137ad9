import { useFormik } from "formik";
import { View } from "react-native";

import { LinkActions } from "./LinkActions";
import INPUT_LIMITS from "../../config/inputLimits.json";
import { useCreateGalleryLink } from "../../hooks/reports/useShareLinks";
import { getErrorMessage } from "../../utils/errorMessages";
import { formatCount } from "../../utils/text";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { IconList } from "../ui/IconList";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

const LIMITS = INPUT_LIMITS.GalleryLinkCreate;
const EXPIRY_DAY_COUNTS = [7, 30, 90, null];
const ERROR_MESSAGES = { photo_unavailable: "One of these photos was just deleted or moved. Select them again." };

function listExposedData(photos) {
  const photosText = photos
    ? `The ${formatCount(photos.length, "photo")} you selected`
    : "Every photo in this project, including those added later";
  return [
    `${photosText}, to view and download at full size`,
    "Each photo’s time, GPS position, caption, tags and photographer",
    "The project’s name and address, and the company’s details",
  ];
}

/** Returns why a selection cannot be shared yet, or null. */
function findSelectionProblem(photos) {
  const pendingCount = photos.filter((photo) => photo.state !== "uploaded").length;
  if (pendingCount > 0) return `Waiting for ${formatCount(pendingCount, "photo")} to upload.`;
  if (photos.length <= LIMITS.photoIds.maxItems) return null;
  return `A link holds a selection of up to ${formatCount(LIMITS.photoIds.maxItems, "photo")}, or the whole project.`;
}

function GalleryLinkForm({ project, photos }) {
  const { mutate: createLink, data: link, error, isPending } = useCreateGalleryLink(project.id);
  const form = useFormik({
    initialValues: { expiresInDays: LIMITS.expiresInDays.default },
    onSubmit: (values) => createLink({ ...values, photoIds: photos?.map((photo) => photo.id) }),
  });
  const selectionProblem = photos && findSelectionProblem(photos);

  if (link) return <LinkActions project={project} link={link} />;
  return (
    <>
      <Card className="gap-2.5 p-3">
        <Text weight="semibold">Anyone with the link will see:</Text>
        <IconList icon="eye-outline" lines={listExposedData(photos)} />
      </Card>
      <View>
        <Text variant="label" color="text-secondary">
          Expires after
        </Text>
        <View role="radiogroup" aria-label="Expires after" className="flex-row flex-wrap gap-x-2">
          {EXPIRY_DAY_COUNTS.map((dayCount) => (
            <Chip
              key={String(dayCount)}
              role="radio"
              label={dayCount ? formatCount(dayCount, "day") : "Never"}
              aria-checked={dayCount === form.values.expiresInDays}
              isSelected={dayCount === form.values.expiresInDays}
              onPress={() => form.setFieldValue("expiresInDays", dayCount)}
            />
          ))}
        </View>
      </View>
      {selectionProblem && <Banner tone="warning" message={selectionProblem} />}
      {error && <Banner message={getErrorMessage(error, ERROR_MESSAGES)} />}
      <Button
        label="Create link"
        icon="link"
        isDisabled={Boolean(selectionProblem)}
        isLoading={isPending}
        onPress={form.submitForm}
      />
    </>
  );
}

/** Creates a public link to `photos`, or to the whole project when `photos` is omitted. */
export function GalleryLinkSheet({ project, photos, isOpen, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Share a gallery link" onClose={onClose}>
      <GalleryLinkForm project={project} photos={photos} />
    </Sheet>
  );
}
