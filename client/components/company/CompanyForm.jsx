import { FormikProvider, useFormik } from "formik";
import { View } from "react-native";

import { LogoActions } from "./LogoActions";
import { ReportHeaderPreview } from "./ReportHeaderPreview";
import { useUpdateCompany } from "../../hooks/account/useCompany";
import { useNextField } from "../../hooks/useNextField";
import { useToast } from "../../hooks/useToast";
import { companyFormSchema, toCompanyFormValues } from "../../utils/companyForm";
import { getErrorMessage } from "../../utils/errorMessages";
import { UnsavedChangesGuard } from "../app/UnsavedChangesGuard";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { FormBottomBar } from "../ui/FormBottomBar";
import { FormField } from "../ui/FormField";
import { ScrollContent } from "../ui/ScrollContent";
import { SectionTitle } from "../ui/SectionTitle";

export function CompanyForm({ company }) {
  const showToast = useToast();
  const { mutate: updateCompany, error, isPending } = useUpdateCompany();
  const [contactLineRef, focusContactLineProps] = useNextField();
  const form = useFormik({
    initialValues: toCompanyFormValues(company),
    enableReinitialize: true,
    validationSchema: companyFormSchema,
    onSubmit: (values, { resetForm }) =>
      updateCompany(values, {
        onSuccess(savedCompany) {
          resetForm({ values: toCompanyFormValues(savedCompany) });
          showToast({ message: "Saved. New reports will use it." });
        },
      }),
  });

  return (
    <FormikProvider value={form}>
      <ScrollContent>
        <View className="gap-2">
          <SectionTitle>On your reports</SectionTitle>
          <ReportHeaderPreview {...form.values} logoVersion={company.logoVersion} />
          <LogoActions hasLogo={company.logoVersion !== null} />
        </View>
        <FormField
          name="name"
          label="Company name"
          icon="business-outline"
          autoCapitalize="words"
          {...focusContactLineProps}
        />
        <FormField
          ref={contactLineRef}
          name="contactLine"
          label="Contact line"
          icon="call-outline"
          hint="Phone, email, website or licence number."
          autoCapitalize="none"
          autoCorrect={false}
          shouldSubmitOnReturn
        />
      </ScrollContent>
      <FormBottomBar>
        {error && <Banner message={getErrorMessage(error)} />}
        <Button label="Save" isDisabled={!form.dirty} isLoading={isPending} onPress={form.submitForm} />
      </FormBottomBar>
      <UnsavedChangesGuard isEnabled={form.dirty} subject="your changes" />
    </FormikProvider>
  );
}
