import { useMemo, useState } from "react";
import { View } from "react-native";

import { MapPhotoCard } from "./MapPhotoCard";
import { PhotoPin } from "./PhotoPin";
import { RAISED_SHADOW } from "../../config/theme";
import { usePhotoMap } from "../../hooks/gallery/usePhotoMap";
import { useAdapters } from "../../hooks/useAdapters";
import { formatCount, joinDetails } from "../../utils/text";
import { EmptyGallery } from "../gallery/EmptyGallery";
import { NoticeCard } from "../gallery/NoticeCard";
import { QueryFallback } from "../ui/QueryFallback";
import { Skeleton, SkeletonBlock } from "../ui/Skeleton";

const MAP_SKELETON = (
  <Skeleton label="Loading the map" className="px-4">
    <SkeletonBlock className="aspect-square" />
  </Skeleton>
);

const formatUnlocatedMessage = (count) => `${formatCount(count, "photo")} ${count === 1 ? "has" : "have"} no location`;

/** `onOpenList({ title, filter })` asks for a list of the photos at one spot, or of those without a location. */
export function PhotoMap({ project, filter, onOpenList }) {
  const { MapView } = useAdapters().map;
  const { query, points, overviewPoints, unlocatedCount, isOfflineResult, setVisibleBounds } = usePhotoMap(
    project,
    filter,
  );
  const [selectedPhotoId, setSelectedPhotoId] = useState(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const selectedPoint = points.find((point) => point.photo.id === selectedPhotoId);
  const { centerLat: lat, centerLng: lng, radiusM } = project;
  const site = useMemo(() => (lat === null ? null : { lat, lng, radiusM }), [lat, lng, radiusM]);

  const openList = (title, conditions) => onOpenList({ title, filter: { ...filter, ...conditions } });

  function handlePointPress(point) {
    setSelectedPhotoId(point.count === 1 ? point.photo.id : null);
    if (point.count > 1) openList("At this spot", point.bounds);
  }

  const isEmpty = overviewPoints.length + unlocatedCount === 0;
  const isLoaded = Boolean(query.data || project.isPending) || (isOfflineResult && !isEmpty);
  if (!isLoaded) return <QueryFallback query={query} subject="the map" skeleton={MAP_SKELETON} />;
  if (isEmpty) return <EmptyGallery project={project} />;

  const notice = joinDetails(
    isOfflineResult && "Only the photos on this phone",
    unlocatedCount > 0 && formatUnlocatedMessage(unlocatedCount),
  );
  return (
    <View className="flex-1 border-t border-border">
      <MapView
        points={points}
        overviewPoints={overviewPoints}
        site={site}
        renderPin={(pin) => <PhotoPin pin={pin} isSelected={pin.point === selectedPoint} />}
        bottomInset={footerHeight}
        onPointPress={handlePointPress}
        onBackgroundPress={() => setSelectedPhotoId(null)}
        onBoundsChange={setVisibleBounds}
      />
      <View
        className="absolute bottom-0 w-full max-w-content gap-2 self-center px-3 pb-3"
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {selectedPoint && <MapPhotoCard pinPhoto={selectedPoint.photo} />}
        {!selectedPoint && notice !== "" && (
          <NoticeCard
            icon={isOfflineResult ? "phone-portrait-outline" : "location-outline"}
            message={notice}
            style={{ boxShadow: RAISED_SHADOW }}
            onPress={unlocatedCount > 0 ? () => openList("No location", { hasLocation: false }) : undefined}
          />
        )}
      </View>
    </View>
  );
}
