import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { PhotoActionBar } from "./PhotoActionBar";
import { PhotoDetails } from "./PhotoDetails";
import { PhotoPager } from "./PhotoPager";
import { useVersionView } from "../../hooks/editor/useVersions";
import { usePhotoSequence } from "../../hooks/photos/usePhotoSequence";
import { useBackButton } from "../../hooks/useBackButton";
import { useGoBack } from "../../hooks/useGoBack";
import { formatCaptureLabel } from "../../utils/photos/photoTimes";
import { formatNumber, joinDetails } from "../../utils/text";
import { OfflineBanner } from "../app/OfflineBanner";
import { ScreenHeader } from "../app/ScreenHeader";
import { SharePhotoButton } from "../photoActions/SharePhotoButton";
import { AddToReportAction } from "../reports/AddToReportAction";
import { IconButton } from "../ui/IconButton";
import { EditorActions } from "../versions/EditorActions";

const MAX_IMAGE_HEIGHT_RATIO = 0.45;

export function PhotoViewer({ photo, onPhotoChange }) {
  const goBack = useGoBack();
  const { width, height: windowHeight } = useWindowDimensions();
  const { photos, index, totalCount, isTotalCapped, isInGallery } = usePhotoSequence(photo);
  const versionView = useVersionView(photo);
  const { currentPhoto, viewedPhoto } = versionView;
  const [bodyHeight, setBodyHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleExpanded = () => setIsExpanded((wasExpanded) => !wasExpanded);
  const collapsedHeight = Math.min(
    (width * currentPhoto.height) / currentPhoto.width,
    windowHeight * MAX_IMAGE_HEIGHT_RATIO,
  );

  useBackButton(useIsFocused() && isExpanded, toggleExpanded);

  function handleDeleted() {
    const neighbor = photos[index + 1] ?? photos[index - 1];
    if (neighbor) onPhotoChange(neighbor.id);
    else goBack();
  }

  return (
    <>
      <ScreenHeader
        title={formatCaptureLabel(photo)}
        subtitle={joinDetails(
          photo.uploaderName,
          isInGallery && `${formatNumber(index + 1)} of ${formatNumber(totalCount)}${isTotalCapped ? "+" : ""}`,
        )}
      >
        <IconButton
          icon={isExpanded ? "contract-outline" : "expand-outline"}
          label={isExpanded ? "Show details" : "Fill the screen"}
          onPress={toggleExpanded}
        />
        <SharePhotoButton photo={viewedPhoto} />
      </ScreenHeader>
      <OfflineBanner message={photo.canEdit ? "You’re offline. Changes upload later." : "You’re offline."} />
      <View className="flex-1" onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}>
        <PhotoPager
          key={isInGallery}
          photos={photos}
          index={index}
          viewedPhoto={viewedPhoto}
          size={{ width, height: isExpanded ? bodyHeight : collapsedHeight }}
          onPhotoChange={onPhotoChange}
          onTap={toggleExpanded}
        />
        {!isExpanded && <PhotoDetails key={photo.id} photo={photo} versionView={versionView} />}
      </View>
      <PhotoActionBar photo={viewedPhoto} onDeleted={handleDeleted}>
        <EditorActions photo={viewedPhoto} />
        <AddToReportAction photos={[{ ...viewedPhoto, versionId: viewedPhoto.currentVersionId }]} />
      </PhotoActionBar>
    </>
  );
}
