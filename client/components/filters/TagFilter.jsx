import { useState } from "react";
import { View } from "react-native";

import { FilterButtons } from "./FilterButtons";
import { FilterChip } from "./FilterChip";
import { NoOptions } from "./NoOptions";
import { useProjectTags } from "../../hooks/gallery/useProjectTags";
import { excludeTags, findMatchingTags, hasTag, MAX_TAG_COUNT } from "../../utils/photos/tags";
import { formatCount } from "../../utils/text";
import { Chip } from "../ui/Chip";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";

const MAX_LISTED_TAG_COUNT = 15;

function TagOptions({ query, projectTags, tags, onChange }) {
  const [searchText, setSearchText] = useState("");
  const matchingTags = findMatchingTags(projectTags, searchText).slice(0, MAX_LISTED_TAG_COUNT);
  const listedTags = [...matchingTags, ...excludeTags(tags, matchingTags)];

  function renderTag(tag) {
    const isSelected = hasTag(tags, tag);
    return (
      <Chip
        key={tag}
        role="checkbox"
        aria-checked={isSelected}
        label={tag}
        icon={isSelected ? "checkmark" : "pricetag-outline"}
        isSelected={isSelected}
        disabled={!isSelected && tags.length === MAX_TAG_COUNT}
        onPress={() => onChange(isSelected ? excludeTags(tags, [tag]) : [...tags, tag])}
      />
    );
  }

  if (projectTags.length + tags.length === 0) {
    return <NoOptions query={query} subject="the tags" emptyMessage="No photo in this project has a tag yet." />;
  }
  return (
    <>
      <Text color="text-secondary">Shows photos that have every tag you pick.</Text>
      {projectTags.length > MAX_LISTED_TAG_COUNT && (
        <TextField
          label="Find a tag"
          icon="search"
          placeholder={`Search ${formatCount(projectTags.length, "tag")}`}
          hint={matchingTags.length === 0 && "No tag in this project has those letters."}
          value={searchText}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={setSearchText}
        />
      )}
      <View className="flex-row flex-wrap gap-x-2">{listedTags.map(renderTag)}</View>
    </>
  );
}

export function TagFilter({ projectId, tags = [], onChange }) {
  // Loaded with the gallery, so that the offline cache has the tags.
  const { query, tags: projectTags } = useProjectTags(projectId);
  return (
    <FilterChip title="Tagged" emptyLabel="Tags" valueLabels={tags}>
      {(closeSheet) => (
        <>
          <TagOptions query={query} projectTags={projectTags} tags={tags} onChange={onChange} />
          <FilterButtons clearLabel="Clear tags" onClear={() => onChange([])} onClose={closeSheet} />
        </>
      )}
    </FilterChip>
  );
}
