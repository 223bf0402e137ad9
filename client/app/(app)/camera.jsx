import { useRouter } from "expo-router";

import { DarkScreen } from "../../components/app/DarkScreen";
import { CameraHeader } from "../../components/camera/CameraHeader";
import { CaptureView } from "../../components/camera/CaptureView";
import { EmptyState } from "../../components/ui/EmptyState";
import { QueryFallback } from "../../components/ui/QueryFallback";
import { Skeleton, SkeletonBlock } from "../../components/ui/Skeleton";
import { useAdapters } from "../../hooks/useAdapters";
import { useDevicePermission } from "../../hooks/useDevicePermission";
import { useProjects } from "../../hooks/useProjects";
import { hasPermission } from "../../utils/permissions";

const CAMERA_SKELETON = (
  <Skeleton label="Starting the camera">
    <SkeletonBlock className="aspect-[3/4] w-full" />
  </Skeleton>
);

const selectCaptureProjects = (projects) => projects.filter((project) => hasPermission(project, "capture"));

function CameraUnavailable({ projectsQuery, permission }) {
  const router = useRouter();
  const { systemSettings } = useAdapters();

  if (projectsQuery.data?.length === 0) {
    return (
      <EmptyState
        icon="business-outline"
        title="Photos need a project"
        message="Create one, or ask a project’s Admin to make you an Editor."
        action={{ label: "New project", icon: "add", onPress: () => router.replace("/new-project") }}
      />
    );
  }
  if (permission.isRefused) {
    return (
      <EmptyState
        icon="camera-outline"
        title="Snapline needs the camera"
        message="It’s how stamped jobsite photos are taken. They go to your project, never to your camera roll."
        action={
          permission.status === "blocked"
            ? { label: "Open Settings", icon: "settings-outline", onPress: systemSettings.openAppSettings }
            : { label: "Allow the camera", onPress: permission.requestPermission }
        }
      />
    );
  }
  return <QueryFallback query={projectsQuery} subject="your projects" skeleton={CAMERA_SKELETON} />;
}

export default function CameraScreen() {
  const projectsQuery = useProjects({ select: selectCaptureProjects });
  const hasProjects = projectsQuery.data?.length > 0;
  const permission = useDevicePermission(useAdapters().camera, { shouldRequest: hasProjects });

  return (
    <DarkScreen>
      {hasProjects && permission.isGranted ? (
        <CaptureView projects={projectsQuery.data} />
      ) : (
        <>
          <CameraHeader />
          <CameraUnavailable projectsQuery={projectsQuery} permission={permission} />
        </>
      )}
    </DarkScreen>
  );
}
