import { object, string } from "yup";

import INPUT_LIMITS from "../../config/inputLimits.json";
import { FormField } from "../ui/FormField";
import { FormSheet } from "../ui/FormSheet";

const { maxLength } = INPUT_LIMITS.DriveFolderCreate.name;
const FOLDER_SCHEMA = object({
  name: string()
    .trim()
    .required("Enter a name for the folder.")
    .max(maxLength, `Use ${maxLength} characters or fewer.`),
});

export function NewFolderSheet({ isOpen, onClose, onSubmit }) {
  return (
    <FormSheet
      isOpen={isOpen}
      title="New folder"
      subject="this folder"
      initialValues={{ name: "" }}
      validationSchema={FOLDER_SCHEMA}
      submitLabel="Create folder"
      onSubmit={({ name }) => onSubmit(name)}
      onClose={onClose}
    >
      <FormField name="name" label="Folder name" icon="folder-outline" placeholder="Site photos" shouldSubmitOnReturn />
    </FormSheet>
  );
}
