import { createContext } from 'react';
import { Dimensions } from 'react-native';
import { create } from 'zustand';

/** Below this, counted at normal text size, two things no longer fit side by side. */
const TWO_COLUMN_WIDTH = 280;

function isLarge(): boolean {
  const { width, fontScale } = Dimensions.get('window');
  return width / fontScale < TWO_COLUMN_WIDTH;
}

/** True when the text is so large for the window that rows should stack their parts. */
export const useLargeText = create(isLarge);
Dimensions.addEventListener('change', () => useLargeText.setState(isLarge()));

export const PAGE_TEXT_GROWTH = 2;

/** The most that the system's text size may enlarge the text inside. */
export const TextGrowth = createContext(PAGE_TEXT_GROWTH);

/** For bars that never scroll away, which at 200% would leave a small phone no page. */
export const BAR_TEXT_GROWTH = 1.5;
