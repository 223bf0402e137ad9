import { useRef } from "react";

/** Returns a ref for a field, and the props that make the return key of the preceding field focus it. */
export function useNextField() {
  const ref = useRef(null);
  return [ref, { enterKeyHint: "next", submitBehavior: "submit", onSubmitEditing: () => ref.current.focus() }];
}
