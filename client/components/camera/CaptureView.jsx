import { useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";

import { CameraHeader } from "./CameraHeader";
import { CameraNotice } from "./CameraNotice";
import { CaptureTags } from "./CaptureTags";
import { LightModeButton } from "./LightModeButton";
import { LivePreview } from "./LivePreview";
import { LowSpaceNotice } from "./LowSpaceNotice";
import { ProjectPicker } from "./ProjectPicker";
import { SensorBadges } from "./SensorBadges";
import { ShutterBar } from "./ShutterBar";
import { SiteCenterPrompt } from "./SiteCenterPrompt";
import { StampPreview } from "./StampPreview";
import { Viewfinder } from "./Viewfinder";
import { useCameraSettings } from "../../hooks/capture/useCameraSettings";
import { useCapture } from "../../hooks/capture/useCapture";
import { useCaptureProject } from "../../hooks/capture/useCaptureProject";
import { useCaptureTags } from "../../hooks/capture/useCaptureTags";
import { useDeferredClose } from "../../hooks/capture/useDeferredClose";
import { useSensors } from "../../hooks/capture/useSensors";
import { useIsScreenActive } from "../../hooks/useDeviceState";
import { getLocalDate } from "../../utils/dates";
import { getSiteStatus } from "../../utils/projects/projectSites";
import { ErrorState } from "../ui/ErrorState";

/** The live camera. `projects` are those in which the user may capture; there is at least one. */
export function CaptureView({ projects, locationAccess }) {
  const { selectedProjectId: initialProjectId, viewedProjectId } = useLocalSearchParams();
  const isScreenActive = useIsScreenActive();
  const cameraRef = useRef(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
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
  // Android resets the zoom of a preview that stays mounted in the background. Unmounting cancels a picture in progress.
  const isPreviewMounted = isScreenActive || capture.isPending;
  useDeferredClose(capture.isPending);

  return (
    <>
      <CameraHeader action={<LightModeButton lightMode={settings.lightMode} onPress={selectNextLightMode} />}>
        <ProjectPicker projects={projects} project={project} position={readings} onSelect={selectProject} />
      </CameraHeader>
      {hasCameraFailed ? (
        <ErrorState
          title="The camera didn’t start"
          message="Another app may be using it. Close that app, then try again."
          onRetry={() => setHasCameraFailed(false)}
        />
      ) : (
        <Viewfinder
          preview={
            isPreviewMounted && (
              <LivePreview
                key={settings.facing}
                ref={cameraRef}
                {...settings}
                onReadyChange={setIsCameraReady}
                onError={() => setHasCameraFailed(true)}
              />
            )
          }
          stamp={<StampPreview {...displayedSample} projectName={project.name} />}
          zoom={settings.zoom}
          onZoomChange={changeZoom}
        >
          {locationAccess.isAvailable ? (
            <SensorBadges readings={readings} />
          ) : (
            <CameraNotice
              icon="location-outline"
              message="Location is off."
              action={{ label: "Turn on", onPress: locationAccess.enableLocation }}
            />
          )}
          {getSiteStatus(project, readings) === "outside" && (
            <CameraNotice icon="navigate" message="You’re outside this project’s site." />
          )}
          <LowSpaceNotice />
          <SiteCenterPrompt project={project} lastPhoto={lastPhoto} />
        </Viewfinder>
      )}
      <CaptureTags projectId={project.id} tags={tags} onChange={setTags} />
      <ShutterBar
        projectId={project.id}
        facing={settings.facing}
        isReady={isCameraReady && !capture.isPending}
        isCapturing={capture.isPending}
        onCapture={() => capture.mutate({ project, tags })}
        onSwitchFacing={switchFacing}
      />
    </>
  );
}
