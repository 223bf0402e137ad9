import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useProjects } from "../../hooks/projects/useProjects";
import { useUserServices } from "../../hooks/useSession";
import { useToast } from "../../hooks/useToast";
import { movePhotos } from "../../services/photos/photoActions";
import { getErrorMessage } from "../../utils/errorMessages";
import { listMoveDestinations } from "../../utils/photos/photoPermissions";
import { formatCount } from "../../utils/text";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { RadioGroup } from "../ui/RadioGroup";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

const OWNER_RULE = "Only a project’s Owner can move its photos to someone else’s project.";
const ERROR_MESSAGES = {
  network_error: "Moving uploaded photos needs a connection. Try again when you have signal.",
  move_needs_owner: OWNER_RULE,
};

function MoveForm({ photos, onMoved, onClose }) {
  const services = useUserServices();
  const showToast = useToast();
  const projects = useProjects().data ?? [];
  const isOwner = photos.every(({ projectId }) => projects.find(({ id }) => id === projectId)?.role === "owner");
  const destinations = listMoveDestinations(photos, projects);
  const [destinationId, setDestinationId] = useState(destinations.length === 1 ? destinations[0].id : null);
  const destination = destinations.find(({ id }) => id === destinationId);
  const move = useMutation({
    async mutationFn() {
      await movePhotos(services, photos, destination.id);
      onClose();
      onMoved?.();
      showToast({ message: `${formatCount(photos.length, "photo")} moved to ${destination.name}` });
    },
  });

  if (destinations.length === 0) {
    return (
      <>
        <Text color="text-secondary">
          There’s no project to move to. It has to be one where you can take photos. {!isOwner && OWNER_RULE}
        </Text>
        <Button label="OK" variant="secondary" onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <Text color="text-secondary">Stamps don’t change, so they keep the project name they were taken with.</Text>
      <RadioGroup
        label="Project"
        options={destinations.map(({ id, name, address }) => ({ value: id, label: name, description: address }))}
        value={destinationId}
        onChange={setDestinationId}
      />
      {move.error && <Banner message={getErrorMessage(move.error, ERROR_MESSAGES)} />}
      <Button
        label={`Move ${formatCount(photos.length, "photo")}`}
        isDisabled={!destination}
        isLoading={move.isPending}
        onPress={() => move.mutate()}
      />
    </>
  );
}

export function MovePhotosSheet({ isOpen, photos, onMoved, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Move to another project" onClose={onClose}>
      <MoveForm photos={photos} onMoved={onMoved} onClose={onClose} />
    </Sheet>
  );
}
