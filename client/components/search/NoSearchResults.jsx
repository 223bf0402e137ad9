import { View } from "react-native";

import { SearchShortcutRow } from "./SearchShortcutRow";
import { formatMatchCount } from "../../utils/searchText";
import { IconCircle } from "../ui/IconCircle";
import { RowGroup } from "../ui/RowGroup";
import { ScrollContent } from "../ui/ScrollContent";
import { Text } from "../ui/Text";

/** It starts at the top of the screen, where the open keyboard does not cover it. */
export function NoSearchResults({ suggestions, onSearch }) {
  const hasSuggestions = suggestions.length > 0;
  return (
    <ScrollContent>
      <View className="items-center gap-1 pt-4">
        {!hasSuggestions && <IconCircle icon="search-outline" size={80} />}
        <Text role="heading" variant="title" className="mt-2 text-center">
          No photos match
        </Text>
        <Text color="muted" className="text-center">
          {hasSuggestions
            ? "Leave out one part to see more."
            : "Search reads captions, tags and project names. Try other words or another date."}
        </Text>
      </View>
      {hasSuggestions && (
        <RowGroup>
          {suggestions.map((suggestion) => (
            <SearchShortcutRow
              key={suggestion.query}
              icon="remove"
              label={`Without “${suggestion.omittedText}”`}
              description={formatMatchCount(suggestion)}
              onPress={() => onSearch(suggestion.query)}
            />
          ))}
        </RowGroup>
      )}
    </ScrollContent>
  );
}
