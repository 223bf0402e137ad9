import { useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { fitContainer, Gallery } from "react-native-zoom-toolkit";

import { PhotoImage } from "./PhotoImage";
import { Icon } from "../ui/Icon";

const PAGE_GAP = 16;
// Gallery's long press cannot be disabled, and it cancels a swipe or a pinch that starts from a resting finger.
const LONG_PRESS_DURATION_MS = 60_000;
const INDEX_DELTA_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_DELTA_BY_ACTION).map((name) => ({ name }));

/** Shows `photos[index]` as `viewedPhoto`, within `size`. A swipe changes the photo; a pinch or a double tap zooms. */
export function PhotoPager({ photos, index, viewedPhoto, size, onPhotoChange, onTap }) {
  const galleryRef = useRef(null);
  const galleryIndexRef = useRef(index);
  // Gallery copies its `data` to the UI thread.
  const photoIds = useMemo(() => photos.map((photo) => photo.id), [photos]);
  // Gallery keeps the onIndexChange and onZoomBegin of its first render, so those read current values from this ref.
  const latestValuesRef = useRef({ photoIds, onPhotoChange });
  // The full image is several times the size of the preview, so it is downloaded only for zooming.
  const [zoomedPhotoId, setZoomedPhotoId] = useState(null);

  useEffect(() => {
    latestValuesRef.current = { photoIds, onPhotoChange };
  }, [photoIds, onPhotoChange]);

  // The index of the displayed photo changes when a newer photo joins the list.
  useEffect(() => {
    if (index === galleryIndexRef.current) return;
    galleryIndexRef.current = index;
    galleryRef.current.setIndex(index);
  }, [index]);

  function handleIndexChange(galleryIndex) {
    // Gallery also reports its initial index, and the index of each setIndex call.
    if (galleryIndex === galleryIndexRef.current) return;
    galleryIndexRef.current = galleryIndex;
    latestValuesRef.current.onPhotoChange(latestValuesRef.current.photoIds[galleryIndex]);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const nextPhotoId = photoIds[index + INDEX_DELTA_BY_ACTION[nativeEvent.actionName]];
    if (nextPhotoId) onPhotoChange(nextPhotoId);
  }

  function renderPhoto(photoId, photoIndex) {
    const isViewed = photoId === viewedPhoto.id;
    const photo = isViewed ? viewedPhoto : photos[photoIndex];
    const imageProps = { photo, versionId: isViewed ? photo.currentVersionId : undefined, contentFit: "contain" };
    return (
      <View
        className="items-center justify-center"
        style={[fitContainer(photo.width / photo.height, size), { pointerEvents: "none" }]}
      >
        <Icon name="image-outline" size={40} color="muted" />
        <PhotoImage {...imageProps} rendition="thumbnail" transition={0} />
        <PhotoImage {...imageProps} rendition="preview" />
        {photoId === zoomedPhotoId && <PhotoImage {...imageProps} allowDownscaling={false} />}
      </View>
    );
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Photo"
      aria-valuemin={1}
      aria-valuemax={photos.length}
      aria-valuenow={index + 1}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      className="bg-media"
      style={size}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <Gallery
        ref={galleryRef}
        data={photoIds}
        initialIndex={index}
        keyExtractor={(photoId) => photoId}
        renderItem={renderPhoto}
        windowSize={3}
        gap={PAGE_GAP}
        tapOnEdgeToItem={false}
        longPressDuration={LONG_PRESS_DURATION_MS}
        onIndexChange={handleIndexChange}
        onZoomBegin={(zoomedIndex) => setZoomedPhotoId(latestValuesRef.current.photoIds[zoomedIndex])}
        onTap={onTap}
      />
    </View>
  );
}
