import { useState } from "react";

import { UploadSheet } from "./UploadSheet";
import { usePendingEdits } from "../../hooks/uploads/usePendingEdits";
import { useFilteredRecords } from "../../hooks/uploads/useUploadRecords";
import { describeFailure, getBlockingErrorCode } from "../../utils/uploads/uploadFailures";
import { isOriginal } from "../../utils/uploads/uploadRecords";
import { Banner } from "../ui/Banner";

/** Says in Photo Detail that the photo, or one of its versions, needs attention. */
export function UploadFailureBanner({ photoId }) {
  const edits = usePendingEdits();
  const [record] = useFilteredRecords((item) => item.photoId === photoId && getBlockingErrorCode(item, edits));
  const errorCode = record && getBlockingErrorCode(record, edits);
  const [sheetProps, setSheetProps] = useState(null);

  return (
    <>
      {record && (
        <Banner
          message={`${isOriginal(record) ? "This photo" : "A version"} didn’t upload. ${describeFailure(errorCode).summary}.`}
          action={{ label: "Options", onPress: () => setSheetProps({ record, errorCode, isOpen: true }) }}
        />
      )}
      {sheetProps && (
        <UploadSheet
          key={sheetProps.record.id}
          {...sheetProps}
          onClose={() => setSheetProps({ ...sheetProps, isOpen: false })}
        />
      )}
    </>
  );
}
