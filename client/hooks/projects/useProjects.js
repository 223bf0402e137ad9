import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { listProjects } from "../../api/projects";
import { PROJECT_LIST_KEY } from "../../api/queryKeys";
import { hasPermission } from "../../utils/permissions";
import { applyProjectEdits } from "../../utils/uploads/pendingEdits";
import { usePlanLimitHandler } from "../plans/usePaywall";
import { usePendingEdits } from "../uploads/usePendingEdits";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";

/** The user's projects, including those that were created on this phone and are not on the server yet. */
export function useProjects({ select = (projects) => projects } = {}) {
  const { http, user } = useUserServices();
  const edits = usePendingEdits();
  return useQuery({
    queryKey: PROJECT_LIST_KEY,
    queryFn: () => listProjects(http),
    placeholderData: edits.some(({ type }) => type === "createProject") ? [] : undefined,
    select: (projects) => select(applyProjectEdits(projects, edits, user.id)),
  });
}

export const useCaptureProjects = () =>
  useProjects({ select: (projects) => projects.filter((project) => hasPermission(project, "capture")) });

/** `data` is null when the user is not a member of the project. */
export function useProject(projectId) {
  return useProjects({ select: (projects) => projects.find((project) => project.id === projectId) ?? null });
}

/** It works offline. Online, a plan limit opens the Paywall and creates nothing. */
export function useCreateProject() {
  const { crypto } = useAdapters();
  const { editQueue } = useUserServices();
  const [id] = useState(crypto.generateUuid);

  return useMutation({
    async mutationFn(fields) {
      await editQueue.submitNewProject({ id, ...fields });
      return { id };
    },
    onError: usePlanLimitHandler(),
  });
}

/** A mutation that takes a position. It works offline. */
export function useSetSiteCenter(projectId) {
  const { editQueue } = useUserServices();
  return useMutation({
    mutationFn: ({ lat, lng }) => editQueue.submitProjectEdit(projectId, { centerLat: lat, centerLng: lng }),
  });
}
