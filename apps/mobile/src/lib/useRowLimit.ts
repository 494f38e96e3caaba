import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

const LIST_ROW_HEIGHT = 64;

/**
 * How many rows of a long page to draw: a screenful at first, and all of them just after.
 * `taken` is the least height that is not theirs: the header, the footer and what comes before them.
 */
export function useRowLimit(taken: number, rowHeight = LIST_ROW_HEIGHT): number {
  const { height } = useWindowDimensions();
  return useDeferredValue(Infinity, Math.max(1, Math.ceil((height - taken) / rowHeight)));
}
