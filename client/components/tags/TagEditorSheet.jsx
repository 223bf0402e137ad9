import { useFormikContext } from "formik";
import { View } from "react-native";
import { object, string } from "yup";

import { useProjectTags } from "../../hooks/gallery/useProjectTags";
import {
  deduplicateTags,
  excludeTags,
  findMatchingTags,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  parseTags,
} from "../../utils/photos/tags";
import { Chip } from "../ui/Chip";
import { FormField } from "../ui/FormField";
import { FormSheet } from "../ui/FormSheet";
import { SectionTitle } from "../ui/SectionTitle";

const MAX_SUGGESTION_COUNT = 12;

/** The chosen tags, and those that are still text in the field. */
const getAllTags = ({ tags, text = "" }) => deduplicateTags([...tags, ...parseTags(text)]);

const tagFormSchema = object({
  text: string()
    .test("length", `Keep each tag to ${MAX_TAG_LENGTH} characters.`, (text = "") =>
      parseTags(text).every((tag) => [...tag].length <= MAX_TAG_LENGTH),
    )
    .test(
      "count",
      `A photo can have up to ${MAX_TAG_COUNT} tags.`,
      (_text, { parent }) => getAllTags(parent).length <= MAX_TAG_COUNT,
    ),
});

function TagFields({ projectId }) {
  const { values, errors, setValues, setFieldValue } = useFormikContext();
  const { tags: projectTags } = useProjectTags(projectId);
  const typedTags = parseTags(values.text);
  const suggestions = findMatchingTags(excludeTags(projectTags, values.tags), typedTags.at(-1) ?? "");

  function addTags(tags) {
    setValues({ tags: deduplicateTags([...values.tags, ...tags]), text: "" });
  }

  return (
    <>
      {values.tags.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {values.tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={`Remove tag ${tag}`}
              trailingIcon="close"
              isSelected
              onPress={() => setFieldValue("tags", excludeTags(values.tags, [tag]))}
            />
          ))}
        </View>
      )}
      <FormField
        name="text"
        label="Add a tag"
        icon="pricetag-outline"
        placeholder="Unit 12, drywall"
        hint="Separate tags with commas."
        error={errors.text}
        autoFocus={values.tags.length + projectTags.length === 0}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => !errors.text && addTags(typedTags)}
      />
      {suggestions.length > 0 && (
        <View className="gap-1">
          <SectionTitle>Used in this project</SectionTitle>
          <View className="flex-row flex-wrap gap-x-2">
            {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((tag) => (
              <Chip
                key={tag}
                label={tag}
                aria-label={`Add tag ${tag}`}
                icon="add"
                onPress={() => addTags([...typedTags.slice(0, -1), tag])}
              />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

/** Edits `tags`, with suggestions from a project. `onSubmit(tags)` can be async. Other props go to the FormSheet. */
export function TagEditorSheet({ projectId, tags, onSubmit, ...sheetProps }) {
  return (
    <FormSheet
      title="Tags"
      subject="these tags"
      submitLabel="Save tags"
      initialValues={{ tags, text: "" }}
      validationSchema={tagFormSchema}
      onSubmit={async (values) => onSubmit(getAllTags(values))}
      {...sheetProps}
    >
      <TagFields projectId={projectId} />
    </FormSheet>
  );
}
