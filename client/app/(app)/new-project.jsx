import { useRouter } from "expo-router";
import { FormikProvider, useFormik } from "formik";
import { useEffect } from "react";

import { OfflineBanner } from "../../components/app/OfflineBanner";
import { Screen } from "../../components/app/Screen";
import { ScreenHeader } from "../../components/app/ScreenHeader";
import { UnsavedChangesGuard } from "../../components/app/UnsavedChangesGuard";
import { ProjectFields } from "../../components/projects/ProjectFields";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { FormBottomBar } from "../../components/ui/FormBottomBar";
import { ScrollContent } from "../../components/ui/ScrollContent";
import { Text } from "../../components/ui/Text";
import { useCreateProject } from "../../hooks/projects/useProjects";
import { getErrorMessage } from "../../utils/errorMessages";
import { canUpgradeResolve } from "../../utils/plans/planLimits";
import { EMPTY_PROJECT_FORM, projectFormSchema, toProjectFields } from "../../utils/projects/projectForm";

export default function NewProjectScreen() {
  const router = useRouter();
  const { mutate: createProject, data: project, error, isPending } = useCreateProject();
  const form = useFormik({
    initialValues: EMPTY_PROJECT_FORM,
    validationSchema: projectFormSchema,
    onSubmit: (values) => createProject(toProjectFields(values)),
  });

  // An effect runs after the render that disables the guard.
  useEffect(() => {
    if (project) router.dismissTo(`/projects/${project.id}`, { withAnchor: true });
  }, [project, router]);

  return (
    <Screen>
      <ScreenHeader title="New project" />
      <OfflineBanner message="You’re offline. The project will sync later." />
      <ScrollContent>
        <FormikProvider value={form}>
          <ProjectFields autoFocus />
        </FormikProvider>
      </ScrollContent>
      <FormBottomBar>
        {error && !canUpgradeResolve(error.code) && <Banner message={getErrorMessage(error)} />}
        {form.submitCount > 0 && !form.isValid && (
          <Text variant="secondary" color="danger-text" className="text-center">
            Check the fields above.
          </Text>
        )}
        <Button label="Create project" isLoading={isPending} onPress={form.submitForm} />
      </FormBottomBar>
      <UnsavedChangesGuard isEnabled={form.dirty && !project} subject="this project" />
    </Screen>
  );
}
