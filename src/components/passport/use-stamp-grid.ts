import { useWindowDimensions } from 'react-native';

export const STAMP_GAP = 8;
/** The page margins and a card's padding, on both sides. */
const HORIZONTAL_INSET = 48;
const LARGE_FONT_SCALE = 1.3;
const MAX_CELL_WIDTH = 140;
const LARGE_FONT_MAX_CELL_WIDTH = 210;

/** Fits stamps across a card. A stamp's text is part of its drawing, so large text gets larger stamps instead. */
export function useStampGrid(): { rowWidth: number; columnCount: number; stampSize: number } {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - HORIZONTAL_INSET;
  const maxCellWidth = fontScale < LARGE_FONT_SCALE ? MAX_CELL_WIDTH : LARGE_FONT_MAX_CELL_WIDTH;
  const columnCount = Math.floor((rowWidth + STAMP_GAP) / maxCellWidth) + 1;
  return { rowWidth, columnCount, stampSize: Math.floor((rowWidth + STAMP_GAP) / columnCount) - STAMP_GAP };
}
