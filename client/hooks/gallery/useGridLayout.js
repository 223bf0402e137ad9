import { useWindowDimensions } from "react-native";

export const GRID_GUTTER = 16;
export const GRID_CELL_GAP = 4;
const MIN_COLUMN_COUNT = 3;
const MAX_CELL_SIZE = 180;

/** The columns of a photo grid that fills the window's width, up to `maxWidth`. */
export function useGridLayout(maxWidth = Infinity) {
  const gridWidth = Math.min(useWindowDimensions().width, maxWidth) - 2 * GRID_GUTTER;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(gridWidth / MAX_CELL_SIZE));
  return { columnCount, cellSize: (gridWidth - GRID_CELL_GAP * (columnCount - 1)) / columnCount };
}
