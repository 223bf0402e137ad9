import { ScrollView, View } from "react-native";

import { CropCanvas } from "./CropCanvas";
import { useCropEditor } from "../../hooks/editor/useCropEditor";
import { ASPECT_PRESETS } from "../../utils/editor/cropFrame";
import { CanvasArea } from "../editor/CanvasArea";
import { EditorLayout } from "../editor/EditorLayout";
import { ActionBar, ActionBarItem } from "../ui/ActionBar";
import { Chip } from "../ui/Chip";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export function CropEditor({ source }) {
  const editor = useCropEditor(source);

  return (
    <EditorLayout kind="edit" source={source} editor={editor}>
      <CanvasArea
        aria-label="Photo with a crop frame"
        renderCanvas={(size) => <CropCanvas source={source} editor={editor} size={size} />}
      />
      <View className="flex-row items-center justify-center gap-1.5 px-4">
        <Icon name="lock-closed" size={13} color="muted" />
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.3} className="shrink">
          The stamp stays below the photo.
        </Text>
      </View>
      <View role="radiogroup" aria-label="Crop shape" className="py-2">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="grow justify-center gap-2 px-4"
        >
          {Object.entries(ASPECT_PRESETS).map(([name, { label }]) => (
            <Chip
              key={name}
              role="radio"
              aria-checked={name === editor.presetName}
              label={label}
              isSelected={name === editor.presetName}
              onPress={() => editor.selectPreset(name)}
            />
          ))}
        </ScrollView>
      </View>
      <ActionBar>
        <ActionBarItem icon="refresh" label="Rotate" onPress={editor.rotateImage} />
        <ActionBarItem
          icon="swap-horizontal"
          label="Mirror"
          aria-label="Mirror left to right"
          onPress={editor.flipImageHorizontally}
        />
        <ActionBarItem
          icon="swap-vertical"
          label="Flip"
          aria-label="Flip top to bottom"
          onPress={editor.flipImageVertically}
        />
        <ActionBarItem icon="scan-outline" label="Reset" isDisabled={!editor.canReset} onPress={editor.resetImage} />
      </ActionBar>
    </EditorLayout>
  );
}
