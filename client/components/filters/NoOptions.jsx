import { InlineQueryFallback } from "../ui/InlineQueryFallback";
import { Text } from "../ui/Text";

/** Says why a filter has no options. */
export function NoOptions({ query, subject, emptyMessage }) {
  return query.data ? (
    <Text color="muted">{emptyMessage}</Text>
  ) : (
    <InlineQueryFallback query={query} subject={subject} />
  );
}
