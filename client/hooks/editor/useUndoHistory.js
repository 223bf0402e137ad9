import { useState } from "react";

/** State with undo and redo. `pushState(update)` records `update(state)` and drops what could be redone. */
export function useUndoHistory(createInitialState) {
  const [history, setHistory] = useState(() => ({ states: [createInitialState()], index: 0 }));

  function moveIndex(delta) {
    setHistory(({ states, index }) => ({ states, index: states[index + delta] ? index + delta : index }));
  }

  function pushState(update) {
    setHistory(({ states, index }) => ({
      states: [...states.slice(0, index + 1), update(states[index])],
      index: index + 1,
    }));
  }

  return {
    state: history.states[history.index],
    canUndo: history.index > 0,
    canRedo: history.index < history.states.length - 1,
    pushState,
    undoChange: () => moveIndex(-1),
    redoChange: () => moveIndex(1),
  };
}
