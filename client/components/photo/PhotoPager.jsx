import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { fitContainer, Gallery } from "react-native-zoom-toolkit";

import { PhotoImage } from "./PhotoImage";

const PAGE_GAP = 16;
const INDEX_DELTA_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(INDEX_DELTA_BY_ACTION).map((name) => ({ name }));

/** Shows `photos[index]` as `viewedPhoto`, within `size`. A swipe changes the photo; a pinch or a double tap zooms. */
export function PhotoPager({ photos, index, viewedPhoto, size, onIndexChange, onTap }) {
  const galleryRef = useRef(null);
  const galleryIndexRef = useRef(index);
  // The full image is several times the size of the preview, so it is downloaded only for zooming.
  const [zoomedPhotoId, setZoomedPhotoId] = useState(null);

  // The index of the displayed photo changes when a newer photo joins the list.
  useEffect(() => {
    if (index !== galleryIndexRef.current) galleryRef.current.setIndex(index);
  }, [index]);

  function handleIndexChange(galleryIndex) {
    galleryIndexRef.current = galleryIndex;
    onIndexChange(galleryIndex);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const nextIndex = index + INDEX_DELTA_BY_ACTION[nativeEvent.actionName];
    if (photos[nextIndex]) onIndexChange(nextIndex);
  }

  function renderPhoto(listedPhoto) {
    const isViewed = listedPhoto.id === viewedPhoto.id;
    const photo = isViewed ? viewedPhoto : listedPhoto;
    const imageProps = { photo, versionId: isViewed ? photo.currentVersionId : undefined, contentFit: "contain" };
    return (
      <View style={[fitContainer(photo.width / photo.height, size), { pointerEvents: "none" }]}>
        <PhotoImage {...imageProps} rendition="thumbnail" transition={0} />
        <PhotoImage {...imageProps} rendition="preview" />
        {photo.id === zoomedPhotoId && <PhotoImage {...imageProps} allowDownscaling={false} />}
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
        data={photos}
        initialIndex={index}
        keyExtractor={(photo) => photo.id}
        renderItem={renderPhoto}
        windowSize={3}
        gap={PAGE_GAP}
        tapOnEdgeToItem={false}
        onIndexChange={handleIndexChange}
        onZoomBegin={(zoomedIndex) => setZoomedPhotoId(photos[zoomedIndex].id)}
        onTap={onTap}
      />
    </View>
  );
}
