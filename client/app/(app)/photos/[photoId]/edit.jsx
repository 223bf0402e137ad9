import { CropEditor } from "../../../../components/crop/CropEditor";
import { EditorScreen } from "../../../../components/editor/EditorScreen";

export default function EditScreen() {
  return <EditorScreen Editor={CropEditor} />;
}
