import { useState } from "react";

import { useUpdateProject } from "../../hooks/projects/useProjectSettings";
import { useToast } from "../../hooks/useToast";
import { hasPermission } from "../../utils/permissions";
import { getProjectChanges, toProjectFormValues } from "../../utils/projects/projectChanges";
import { projectFormSchema } from "../../utils/projects/projectForm";
import { formatNumber } from "../../utils/text";
import { ProjectFields } from "../projects/ProjectFields";
import { FormSheet } from "../ui/FormSheet";
import { RowGroup } from "../ui/RowGroup";
import { SettingsRow } from "../ui/SettingsRow";

export function ProjectDetailsSection({ project }) {
  const updateProject = useUpdateProject(project.id);
  const showToast = useToast();
  const currentValues = toProjectFormValues(project);
  const [initialValues, setInitialValues] = useState(currentValues);
  const [isEditing, setIsEditing] = useState(false);

  function handleEditPress() {
    setInitialValues(currentValues);
    setIsEditing(true);
  }

  async function handleSubmit(values) {
    await updateProject.mutateAsync(getProjectChanges(initialValues, values));
    showToast({ message: "Project saved" });
  }

  const onPress = hasPermission(project, "editProject") ? handleEditPress : undefined;
  return (
    <>
      <RowGroup title="Details">
        <SettingsRow icon="business-outline" label="Name" description={project.name} onPress={onPress} />
        <SettingsRow
          icon="location-outline"
          label="Address"
          description={project.address ?? "Not set"}
          onPress={onPress}
        />
        <SettingsRow
          icon="locate-outline"
          label="Site centre"
          description={currentValues.center || "Not set"}
          onPress={onPress}
        />
        <SettingsRow
          icon="radio-button-on-outline"
          label="Site radius"
          description={`${formatNumber(project.radiusM)} m`}
          onPress={onPress}
        />
      </RowGroup>
      <FormSheet
        isOpen={isEditing}
        title="Edit project"
        subject="your changes"
        initialValues={initialValues}
        validationSchema={projectFormSchema}
        submitLabel="Save"
        onSubmit={handleSubmit}
        onClose={() => setIsEditing(false)}
      >
        <ProjectFields />
      </FormSheet>
    </>
  );
}
