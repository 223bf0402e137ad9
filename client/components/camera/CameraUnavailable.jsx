import { useRouter } from "expo-router";
import { View } from "react-native";

import { useAdapters } from "../../hooks/useAdapters";
import { JoinWithCodeButton } from "../invitations/JoinWithCodeButton";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { QueryFallback } from "../ui/QueryFallback";
import { Skeleton } from "../ui/Skeleton";

const CAMERA_SKELETON = (
  <View className="flex-1 justify-end pb-4">
    <Skeleton label="Starting the camera" className="items-center gap-3">
      <View className="h-10 w-20 rounded-full bg-border" />
      <View className="h-20 w-20 rounded-full bg-border" />
    </Skeleton>
  </View>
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
    const canRequest = cameraPermission.status === "denied";
    const requestAction = { label: "Allow the camera", onPress: cameraPermission.requestPermission };
    const settingsAction = {
      label: "Open Settings",
      icon: "settings-outline",
      onPress: systemSettings.openAppSettings,
    };
    return (
      <EmptyState
        icon="camera-outline"
        title="Snapline needs the camera"
        message="It’s how stamped jobsite photos are taken. They go to your project, never to your camera roll."
        action={canRequest ? requestAction : settingsAction}
      >
        {canRequest && <Button variant="link" isCompact {...settingsAction} />}
      </EmptyState>
    );
  }
  if (cameraPermission.isGranted && locationAccess.permissionStatus === "undetermined") {
    return (
      <EmptyState
        icon="location-outline"
        title="Stamp where you are"
        message="Your location goes on each photo and picks the site you’re on. It’s optional, and used only while Snapline is open."
        action={{ label: "Continue", onPress: locationAccess.enableLocation }}
      />
    );
  }
  return <QueryFallback query={projectsQuery} subject="your projects" skeleton={CAMERA_SKELETON} />;
}
