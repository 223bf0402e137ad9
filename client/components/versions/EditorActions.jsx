import { useRouter } from "expo-router";

import { ActionBarItem } from "../ui/ActionBar";

/** The items of Photo Detail's action bar that open an editor on the current version of `photo`. */
export function EditorActions({ photo }) {
  const router = useRouter();
  const openEditor = (route) => router.navigate(`/photos/${photo.id}/${route}?versionId=${photo.currentVersionId}`);
  return (
    <>
      <ActionBarItem icon="brush-outline" label="Mark up" onPress={() => openEditor("markup")} />
      <ActionBarItem icon="crop-outline" label="Edit" onPress={() => openEditor("edit")} />
    </>
  );
}
