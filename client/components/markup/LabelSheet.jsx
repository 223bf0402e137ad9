import { object, string } from "yup";

import { MAX_LABEL_LENGTH } from "../../config/markup";
import { FormField } from "../ui/FormField";
import { FormSheet } from "../ui/FormSheet";

const labelSchema = object({
  text: string().trim().required("Type a note.").max(MAX_LABEL_LENGTH, "That note is too long."),
});

// Fonts have no glyph for a tab or a carriage return, which pasted text can contain.
const normalizeLabelText = (text) => text.trim().replace(/\r\n?/g, "\n").replace(/\t/g, " ");

/** Edits the text of `shape`, which is new when it has no `text`. */
export function LabelSheet({ isOpen, shape, onSubmit, onClose }) {
  return (
    <FormSheet
      isOpen={isOpen}
      title={shape?.text ? "Edit note" : "Add a note"}
      subject="this note"
      initialValues={{ text: shape?.text }}
      validationSchema={labelSchema}
      submitLabel={shape?.text ? "Update note" : "Add to photo"}
      onSubmit={async ({ text }) => onSubmit(normalizeLabelText(text))}
      onClose={onClose}
    >
      <FormField name="text" label="Note" characterLimit={MAX_LABEL_LENGTH} multiline autoFocus />
    </FormSheet>
  );
}
