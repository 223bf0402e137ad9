import { ActionBar } from "../ui/ActionBar";

/** The actions on an active `selection`, whose photos can be from several projects. */
export function SelectionActionBar({ selection, children }) {
  if (!selection.isActive) return null;
  return <ActionBar>{children}</ActionBar>;
}
