import { View } from "react-native";

import { ColorPicker } from "./ColorPicker";
import { LabelSheet } from "./LabelSheet";
import { MarkupCanvas } from "./MarkupCanvas";
import { SizePicker } from "./SizePicker";
import { useMarkupEditor } from "../../hooks/editor/useMarkupEditor";
import { getCenter } from "../../utils/planeGeometry";
import { formatCount } from "../../utils/text";
import { CanvasArea } from "../editor/CanvasArea";
import { EditorLayout } from "../editor/EditorLayout";
import { ActionBar, ActionBarItem } from "../ui/ActionBar";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

const TOOLS = {
  pen: { label: "Pen", icon: "pencil", hint: "Drag to draw." },
  arrow: { label: "Arrow", icon: "arrow-forward", hint: "Drag to point." },
  text: { label: "Text", icon: "text", hint: "Tap to add a note." },
  rectangle: { label: "Rectangle", icon: "square-outline", hint: "Drag out a box." },
  ellipse: { label: "Ellipse", icon: "ellipse-outline", hint: "Drag to circle." },
};

function SelectionActions({ editor }) {
  return (
    <View className="flex-1 flex-row gap-2">
      <IconButton
        icon="trash-outline"
        label="Delete shape"
        color="danger-text"
        className="bg-control"
        onPress={editor.deleteSelectedShape}
      />
      {editor.selectedShape.type === "text" && (
        <IconButton icon="create-outline" label="Edit text" className="bg-control" onPress={editor.editSelectedText} />
      )}
    </View>
  );
}

export function MarkupEditor({ source }) {
  const editor = useMarkupEditor(source);
  const { layout, shapes, tool } = editor;

  return (
    <EditorLayout kind="markup" source={source} editor={editor}>
      <CanvasArea
        aria-label={`Photo with ${formatCount(shapes.length, "shape")}`}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={() => editor.handleTap(getCenter(layout.imageRect), 1)}
        renderCanvas={(size) => <MarkupCanvas source={source} editor={editor} size={size} />}
      />
      <View className="w-full max-w-md self-center px-3 pb-1.5 pt-1">
        <View className="h-14 flex-row items-center gap-2 px-1">
          {editor.selectedShape ? (
            <SelectionActions editor={editor} />
          ) : (
            <Text variant="secondary" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.2} className="flex-1">
              {`${TOOLS[tool].hint}\n${shapes.length > 0 ? "Tap a shape to edit." : "Two fingers zoom."}`}
            </Text>
          )}
          <SizePicker value={editor.sizeName} onChange={editor.changeSize} />
        </View>
        <ColorPicker value={editor.color} onChange={editor.changeColor} />
      </View>
      <View role="radiogroup" aria-label="Tool">
        <ActionBar>
          {Object.entries(TOOLS).map(([name, { label, icon }]) => (
            <ActionBarItem
              key={name}
              role="radio"
              aria-checked={name === tool}
              icon={icon}
              label={label}
              color={name === tool ? "accent" : "text"}
              className={`-mt-px border-t-2 ${name === tool ? "border-accent" : "border-transparent"}`}
              onPress={() => editor.changeTool(name)}
            />
          ))}
        </ActionBar>
      </View>
      <LabelSheet {...editor.textInput} onSubmit={editor.submitText} onClose={editor.closeTextInput} />
    </EditorLayout>
  );
}
