// The library's own mock renders the content of closed sheets too.
import { Fragment, useImperativeHandle, useState } from "react";

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from "react-native";

export const BottomSheetModalProvider = Fragment;

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss: () => setIsPresented(false) }));
  return isPresented ? children : null;
}
