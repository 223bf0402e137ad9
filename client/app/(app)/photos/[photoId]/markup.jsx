import { EditorScreen } from "../../../../components/editor/EditorScreen";
import { MarkupEditor } from "../../../../components/markup/MarkupEditor";

export default function MarkupScreen() {
  return <EditorScreen Editor={MarkupEditor} />;
}
