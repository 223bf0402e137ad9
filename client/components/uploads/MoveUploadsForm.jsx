import { useRouter } from "expo-router";
import { useState } from "react";

import { useCaptureProjects } from "../../hooks/useProjects";
import { useToast } from "../../hooks/useToast";
import { useMoveUploads } from "../../hooks/useUploadActions";
import { useFilteredRecords } from "../../hooks/useUploadRecords";
import { formatCount } from "../../utils/text";
import { isOriginal, isPending } from "../../utils/uploadRecords";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { RadioGroup } from "../ui/RadioGroup";
import { Text } from "../ui/Text";

/** Moves a pending photo to another project, alone or with the other pending photos of its project. */
export function MoveUploadsForm({ record, onDone }) {
  const router = useRouter();
  const showToast = useToast();
  const moveUploads = useMoveUploads();
  const [sourceProjectId] = useState(record.projectId);
  const projects = (useCaptureProjects().data ?? []).filter(({ id }) => id !== sourceProjectId);
  const [selectedProjectId, setSelectedProjectId] = useState(null);
  const project = projects.find(({ id }) => id === selectedProjectId) ?? projects[0];
  const sourceRecords = useFilteredRecords(
    (item) => item.projectId === sourceProjectId && isOriginal(item) && isPending(item),
  );

  function handleMove(records) {
    const onSuccess = () => {
      onDone();
      showToast({ message: `${formatCount(records.length, "photo")} moved to ${project.name}` });
    };
    moveUploads.mutate({ photoIds: records.map(({ id }) => id), projectId: project.id }, { onSuccess });
  }

  function handleNewProject() {
    onDone();
    router.navigate("/new-project");
  }

  if (!project) {
    return (
      <>
        <Text color="text-secondary">You have no other project to add photos to. Create one, then come back here.</Text>
        <Button label="New project" icon="add" onPress={handleNewProject} />
      </>
    );
  }
  return (
    <>
      <Text color="text-secondary">The stamp keeps the name of the project that the photo was taken in.</Text>
      <RadioGroup
        label="Project"
        options={projects.map(({ id, name, address }) => ({ value: id, label: name, description: address }))}
        value={project.id}
        onChange={setSelectedProjectId}
      />
      {moveUploads.isError && <Banner message="That didn’t save. Free up space on this phone and try again." />}
      {sourceRecords.length > 1 && (
        <Button
          label={`Move all ${formatCount(sourceRecords.length, "photo")}`}
          isLoading={moveUploads.isPending}
          onPress={() => handleMove(sourceRecords)}
        />
      )}
      <Button
        label="Move this photo"
        variant={sourceRecords.length > 1 ? "secondary" : "primary"}
        isDisabled={moveUploads.isPending}
        onPress={() => handleMove([record])}
      />
    </>
  );
}
