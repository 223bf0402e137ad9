import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";

import { CameraHeader } from "./CameraHeader";
import { ProjectPicker } from "./ProjectPicker";
import { SensorBadges } from "./SensorBadges";
import { ShutterBar } from "./ShutterBar";
import { Viewfinder } from "./Viewfinder";
import { useAdapters } from "../../hooks/useAdapters";
import { useCapture } from "../../hooks/useCapture";
import { useCaptureProject } from "../../hooks/useCaptureProject";
import { useDevicePermission } from "../../hooks/useDevicePermission";
import { useSensors } from "../../hooks/useSensors";
import { getSiteStatus } from "../../utils/projectSites";
import { formatStampText } from "../../utils/stampText";
import { Banner } from "../ui/Banner";

/** The live camera. `projects` are those in which the user may capture; there is at least one. */
export function CaptureView({ projects }) {
  const { camera, location, systemSettings } = useAdapters();
  const { selectedProjectId: initialProjectId, viewedProjectId } = useLocalSearchParams();
  const isFocused = useIsFocused();
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState("starting");
  const locationPermission = useDevicePermission(location, { shouldRequest: true });
  const { displayedSample, readSample } = useSensors({ hasLocationPermission: locationPermission.isGranted });
  const { capturedAt, readings } = displayedSample;
  const { project, selectProject } = useCaptureProject({
    projects,
    position: readings,
    initialProjectId,
    viewedProjectId,
  });
  const capture = useCapture({ cameraRef, readSample });
  const enableLocation =
    locationPermission.status === "blocked" ? systemSettings.openAppSettings : locationPermission.requestPermission;

  return (
    <>
      <CameraHeader>
        <ProjectPicker projects={projects} project={project} position={readings} onSelect={selectProject} />
      </CameraHeader>
      <Viewfinder
        preview={
          isFocused && (
            <camera.Preview
              ref={cameraRef}
              onReady={() => setCameraStatus("ready")}
              onError={() => setCameraStatus("failed")}
            />
          )
        }
        stampText={formatStampText({ capturedAt, ...readings, projectName: project.name })}
      >
        {locationPermission.isGranted && <SensorBadges readings={readings} />}
        {locationPermission.isRefused && (
          <Banner
            tone="overlay"
            icon="location-outline"
            message="Location is off, so photos won’t say where they were taken."
            action={{ label: "Turn on", onPress: enableLocation }}
          />
        )}
        {getSiteStatus(project, readings) === "outside" && (
          <Banner tone="warning" icon="navigate" message="You’re outside this project’s site." />
        )}
        {cameraStatus === "failed" && (
          <Banner message="The camera didn’t start. Close other apps that use it, then open it again." />
        )}
      </Viewfinder>
      <ShutterBar
        projectId={project.id}
        isReady={cameraStatus === "ready" && !capture.isPending}
        onCapture={() => capture.mutate(project)}
      />
    </>
  );
}
