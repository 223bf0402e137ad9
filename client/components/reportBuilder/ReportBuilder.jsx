import { FormikProvider, useFormik } from "formik";
import { useRef } from "react";

import { BuilderHeader } from "./BuilderHeader";
import { GenerateBar } from "./GenerateBar";
import { ReportFields } from "./ReportFields";
import { ReportItemList } from "./ReportItemList";
import { useSubmitDraft } from "../../hooks/reports/useSubmitDraft";
import { reportSchema } from "../../utils/reports/reportForms";
import { OfflineBanner } from "../app/OfflineBanner";

export function ReportBuilder({ draft }) {
  const listRef = useRef(null);
  const submission = useSubmitDraft(draft);
  const form = useFormik({
    initialValues: { title: draft.title },
    validationSchema: reportSchema,
    onSubmit: submission.generatePdf,
  });

  function handleGenerate() {
    // The title's error would otherwise be out of sight in a long report.
    if (!reportSchema.isValidSync(form.values)) listRef.current.scrollToOffset({ offset: 0 });
    form.submitForm();
  }

  return (
    <FormikProvider value={form}>
      <BuilderHeader draft={draft} />
      <OfflineBanner message="You’re offline. Generate the PDF later." />
      <ReportItemList
        ref={listRef}
        draft={draft}
        unavailablePhotoIds={submission.unavailablePhotoIds}
        header={<ReportFields draft={draft} />}
      />
      <GenerateBar draft={draft} submission={submission} onGenerate={handleGenerate} />
    </FormikProvider>
  );
}
