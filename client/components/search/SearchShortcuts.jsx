import { SearchShortcutRow } from "./SearchShortcutRow";
import { useRecentSearches } from "../../hooks/search/useRecentSearches";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { IconButton } from "../ui/IconButton";
import { RowGroup } from "../ui/RowGroup";
import { ScrollContent } from "../ui/ScrollContent";

const listExamples = (firstName) => [
  { icon: "calendar-outline", label: "last week’s foundation photos", description: "Dates, the way you say them" },
  { icon: "pricetag-outline", label: "rough-in before drywall", description: "Captions, tags and project names" },
  { icon: "person-outline", label: `by ${firstName} since Monday`, description: "Who took the photo" },
  { icon: "compass-outline", label: "framing facing north", description: "Where the camera pointed" },
];

/** Recent searches and examples, for an empty search box. */
export function SearchShortcuts({ onSearch }) {
  const [firstName] = useCurrentUser().displayName.split(" ");
  const { recentSearches, removeSearch } = useRecentSearches();

  return (
    <ScrollContent>
      {recentSearches.length > 0 && (
        <RowGroup title="Recent">
          {recentSearches.map((text) => (
            <SearchShortcutRow key={text} icon="time-outline" label={text} onPress={() => onSearch(text)}>
              <IconButton
                icon="close"
                label={`Remove “${text}” from recent searches`}
                size={20}
                color="muted"
                onPress={() => removeSearch(text)}
              />
            </SearchShortcutRow>
          ))}
        </RowGroup>
      )}
      <RowGroup title="Try asking for">
        {listExamples(firstName).map((example) => (
          <SearchShortcutRow key={example.label} {...example} onPress={() => onSearch(example.label)} />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
