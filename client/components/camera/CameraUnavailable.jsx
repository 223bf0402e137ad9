import { useRouter } from "expo-router";

import { useAdapters } from "../../hooks/useAdapters";
import { JoinWithCodeButton } from "../invitations/JoinWithCodeButton";
import { EmptyState } from "../ui/EmptyState";
import { QueryFallback } from "../ui/QueryFallback";
import { Skeleton, SkeletonBlock } from "../ui/Skeleton";

const CAMERA_SKELETON = (
  <Skeleton label="Starting the camera">
    <SkeletonBlock className="aspect-[3/4] w-full" />
  </Skeleton>
);

/** The next thing that the camera needs: a project, the camera permission, or an answer about location. */
export function CameraUnavailable({ projectsQuery, cameraPermission, locationAccess }) {
  const router = useRouter();
  const { systemSettings } = useAdapters();

  if (projectsQuery.data?.length === 0) {
    return (
      <EmptyState
        icon="business-outline"
        title="Photos need a project"
        message="Create one, or ask a project’s Admin to make you an Editor."
        action={{ label: "New project", icon: "add", onPress: () => router.replace("/new-project") }}
      >
        <JoinWithCodeButton />
      </EmptyState>
    );
  }
  if (cameraPermission.isRefused) {
    return (
      <EmptyState
        icon="camera-outline"
        title="Snapline needs the camera"
        message="It’s how stamped jobsite photos are taken. They go to your project, never to your camera roll."
        action={
          cameraPermission.status === "blocked"
            ? { label: "Open Settings", icon: "settings-outline", onPress: systemSettings.openAppSettings }
            : { label: "Allow the camera", onPress: cameraPermission.requestPermission }
        }
      />
    );
  }
  if (cameraPermission.isGranted && locationAccess.permissionStatus === "undetermined") {
    return (
      <EmptyState
        icon="location-outline"
        title="Stamp where you are"
        message="Your location adds coordinates, heading and elevation to each photo, and picks the site you’re on. It’s used only while Snapline is open, and the camera works without it."
        action={{ label: "Continue", onPress: locationAccess.enableLocation }}
      />
    );
  }
  return <QueryFallback query={projectsQuery} subject="your projects" skeleton={CAMERA_SKELETON} />;
}
