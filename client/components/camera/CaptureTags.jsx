import { useState } from "react";
import { ScrollView, View } from "react-native";

import { OVERLAY_MAX_FONT_SCALE } from "./overlayText";
import { TagEditorSheet } from "../tags/TagEditorSheet";
import { Chip } from "../ui/Chip";

/** The tags that the next photos get. */
export function CaptureTags({ projectId, tags, onChange }) {
  const [isEditing, setIsEditing] = useState(false);
  const chipProps = { maxFontSizeMultiplier: OVERLAY_MAX_FONT_SCALE, onPress: () => setIsEditing(true) };

  return (
    <View className="pt-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center gap-2 px-4"
      >
        {tags.map((tag) => (
          <Chip key={tag} label={tag} aria-label={`Tag: ${tag}`} icon="pricetag" isSelected {...chipProps} />
        ))}
        <Chip label="Tag" aria-label="Tag the next photos" icon="add" {...chipProps} />
      </ScrollView>
      <TagEditorSheet
        isOpen={isEditing}
        title="Tag the next photos"
        projectId={projectId}
        tags={tags}
        onSubmit={onChange}
        onClose={() => setIsEditing(false)}
      />
    </View>
  );
}
