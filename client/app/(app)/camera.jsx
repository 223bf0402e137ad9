import { DarkScreen } from "../../components/app/DarkScreen";
import { CameraHeader } from "../../components/camera/CameraHeader";
import { CameraUnavailable } from "../../components/camera/CameraUnavailable";
import { CaptureView } from "../../components/camera/CaptureView";
import { useDevicePermission } from "../../hooks/capture/useDevicePermission";
import { useLocationAccess } from "../../hooks/capture/useLocationAccess";
import { useCaptureProjects } from "../../hooks/projects/useProjects";
import { useAdapters } from "../../hooks/useAdapters";

export default function CameraScreen() {
  const projectsQuery = useCaptureProjects();
  const hasProjects = projectsQuery.data?.length > 0;
  const cameraPermission = useDevicePermission(useAdapters().camera, { shouldRequest: hasProjects });
  const locationAccess = useLocationAccess();
  const isLocationDecided = ![null, "undetermined"].includes(locationAccess.permissionStatus);

  return (
    <DarkScreen>
      {hasProjects && cameraPermission.isGranted && isLocationDecided ? (
        <CaptureView projects={projectsQuery.data} locationAccess={locationAccess} />
      ) : (
        <>
          <CameraHeader />
          <CameraUnavailable
            projectsQuery={projectsQuery}
            cameraPermission={cameraPermission}
            locationAccess={locationAccess}
          />
        </>
      )}
    </DarkScreen>
  );
}
