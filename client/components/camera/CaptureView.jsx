import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";

import { CameraHeader } from "./CameraHeader";
import { CaptureTags } from "./CaptureTags";
import { LightModeButton } from "./LightModeButton";
import { LivePreview } from "./LivePreview";
import { LowSpaceBanner } from "./LowSpaceBanner";
import { ProjectPicker } from "./ProjectPicker";
import { SensorBadges } from "./SensorBadges";
import { ShutterBar } from "./ShutterBar";
import { SiteCenterPrompt } from "./SiteCenterPrompt";
import { Viewfinder } from "./Viewfinder";
import { useCameraSettings } from "../../hooks/capture/useCameraSettings";
import { useCapture } from "../../hooks/capture/useCapture";
import { useCaptureProject } from "../../hooks/capture/useCaptureProject";
import { useCaptureTags } from "../../hooks/capture/useCaptureTags";
import { useDeferredClose } from "../../hooks/capture/useDeferredClose";
import { useSensors } from "../../hooks/capture/useSensors";
import { formatStampText } from "../../utils/capture/stampText";
import { getLocalDate } from "../../utils/dates";
import { getSiteStatus } from "../../utils/projects/projectSites";
import { Banner } from "../ui/Banner";

/** The live camera. `projects` are those in which the user may capture; there is at least one. */
export function CaptureView({ projects, locationAccess }) {
  const { selectedProjectId: initialProjectId, viewedProjectId } = useLocalSearchParams();
  const isFocused = useIsFocused();
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState("stopped");
  const [lastPhoto, setLastPhoto] = useState(null);
  const { settings, changeZoom, selectNextLightMode, switchFacing } = useCameraSettings();
  const { displayedSample, readSample } = useSensors({
    isLocationAvailable: locationAccess.isAvailable,
    facing: settings.facing,
  });
  const { capturedAt, readings } = displayedSample;
  const { project, selectProject } = useCaptureProject({
    projects,
    position: readings,
    initialProjectId,
    // Losing the position between two photos must not change the project.
    recentProjectId: lastPhoto?.projectId ?? viewedProjectId,
  });
  const [tags, setTags] = useCaptureTags({ projectId: project.id, localDate: getLocalDate(capturedAt) });
  const capture = useCapture({ cameraRef, readSample, onSaved: setLastPhoto });
  // Unmounting the preview cancels the picture that it is taking.
  const isPreviewMounted = isFocused || capture.isPending;
  useDeferredClose(capture.isPending);

  return (
    <>
      <CameraHeader action={<LightModeButton lightMode={settings.lightMode} onPress={selectNextLightMode} />}>
        <ProjectPicker projects={projects} project={project} position={readings} onSelect={selectProject} />
      </CameraHeader>
      <Viewfinder
        preview={
          isPreviewMounted && (
            <LivePreview key={settings.facing} ref={cameraRef} {...settings} onStatusChange={setCameraStatus} />
          )
        }
        stampText={formatStampText({ capturedAt, ...readings, projectName: project.name })}
        zoom={settings.zoom}
        onZoomChange={changeZoom}
      >
        {locationAccess.isAvailable ? (
          <SensorBadges readings={readings} />
        ) : (
          <Banner
            tone="overlay"
            icon="location-outline"
            message="Location is off, so photos won’t say where they were taken."
            action={{ label: "Turn on", onPress: locationAccess.enableLocation }}
          />
        )}
        {getSiteStatus(project, readings) === "outside" && (
          <Banner tone="warning" icon="navigate" message="You’re outside this project’s site." />
        )}
        {cameraStatus === "failed" && (
          <Banner message="The camera didn’t start. Close other apps that use it, then open it again." />
        )}
        <LowSpaceBanner />
        <SiteCenterPrompt project={project} lastPhoto={lastPhoto} />
      </Viewfinder>
      <CaptureTags projectId={project.id} tags={tags} onChange={setTags} />
      <ShutterBar
        projectId={project.id}
        facing={settings.facing}
        isReady={cameraStatus === "ready" && !capture.isPending}
        isCapturing={capture.isPending}
        onCapture={() => capture.mutate({ project, tags })}
        onSwitchFacing={switchFacing}
      />
    </>
  );
}
