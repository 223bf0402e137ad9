import { View } from "react-native";

import { SearchShortcutRow } from "./SearchShortcutRow";
import { formatMatchCount } from "../../utils/searchText";
import { EmptyState } from "../ui/EmptyState";
import { RowGroup } from "../ui/RowGroup";
import { ScrollContent } from "../ui/ScrollContent";
import { Text } from "../ui/Text";

const TITLE = "No photos match";

export function NoSearchResults({ suggestions, onSearch }) {
  if (suggestions.length === 0) {
    const message = "Search reads captions, tags and project names. Try other words or another date.";
    return <EmptyState icon="search-outline" title={TITLE} message={message} />;
  }
  return (
    <ScrollContent>
      <View className="items-center gap-1 pt-6">
        <Text role="heading" variant="title" className="text-center">
          {TITLE}
        </Text>
        <Text color="muted" className="text-center">
          Leave out one part to see more.
        </Text>
      </View>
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
    </ScrollContent>
  );
}
