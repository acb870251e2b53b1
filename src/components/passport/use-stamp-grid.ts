import { useWindowDimensions } from 'react-native';

export const STAMP_GAP = 8;
/** The page margins and a card's padding, on both sides. */
const HORIZONTAL_INSET = 48;
const TARGET_CELL_WIDTH = 108;
const MAX_SCALE = 1.5;

/** Fits stamps across a card. A stamp's text is part of its drawing, so large text gets larger stamps instead. */
export function useStampGrid(): { columnCount: number; stampSize: number } {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - HORIZONTAL_INSET + STAMP_GAP;
  const scale = Math.min(Math.max(fontScale, 1), MAX_SCALE);
  const columnCount = Math.max(scale > 1.25 ? 2 : 3, Math.floor(rowWidth / (TARGET_CELL_WIDTH * scale)));
  return { columnCount, stampSize: Math.floor(rowWidth / columnCount - STAMP_GAP) };
}
