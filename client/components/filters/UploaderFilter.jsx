import { FilterButtons } from "./FilterButtons";
import { FilterChip } from "./FilterChip";
import { NoOptions } from "./NoOptions";
import { useProjectUploaders } from "../../hooks/gallery/useProjectUploaders";
import { SelectionMark } from "../selection/SelectionMark";
import { Avatar } from "../ui/Avatar";
import { RowGroup } from "../ui/RowGroup";
import { RowText } from "../ui/RowText";
import { Touchable } from "../ui/Touchable";

export function UploaderFilter({ projectId, uploaderIds = [], onChange }) {
  const { query, uploaders } = useProjectUploaders(projectId);
  // A chosen person leaves the list when their last photo is moved or deleted.
  const getName = (uploaderId) => uploaders.find(({ id }) => id === uploaderId)?.displayName ?? "1 person";

  function renderUploader({ id, displayName, isCurrentUser }) {
    const isSelected = uploaderIds.includes(id);
    return (
      <Touchable
        key={id}
        role="checkbox"
        aria-label={displayName}
        aria-checked={isSelected}
        className="min-h-14 flex-row items-center gap-3 px-3 py-2"
        onPress={() => onChange(isSelected ? uploaderIds.filter((otherId) => otherId !== id) : [...uploaderIds, id])}
      >
        <Avatar name={displayName} />
        <RowText label={isCurrentUser ? `${displayName} (you)` : displayName} />
        <SelectionMark isSelected={isSelected} />
      </Touchable>
    );
  }

  return (
    <FilterChip title="Taken by" emptyLabel="Anyone" valueLabels={uploaderIds.map(getName)}>
      {(closeSheet) => (
        <>
          {uploaders.length > 0 ? (
            <RowGroup>{uploaders.map(renderUploader)}</RowGroup>
          ) : (
            <NoOptions query={query} subject="the people" emptyMessage="Nobody has a photo in this project yet." />
          )}
          <FilterButtons clearLabel="Anyone" onClear={() => onChange([])} onClose={closeSheet} />
        </>
      )}
    </FilterChip>
  );
}
