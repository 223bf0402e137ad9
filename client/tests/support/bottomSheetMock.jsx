// A sheet without animation. The library's own mock never calls onClose.
import { useImperativeHandle } from "react";

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from "react-native";

export const BottomSheetBackdrop = () => null;

export default function BottomSheet({ ref, onClose, children }) {
  useImperativeHandle(ref, () => ({ forceClose: onClose }));
  return children;
}
