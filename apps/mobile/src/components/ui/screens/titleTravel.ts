import { GUTTER, TOUCH_TARGET } from '@/theme/tokens';

export const BAR_HEIGHT = 56;
/** The space between the screen's edge and the bar's first or last button. */
export const BAR_PADDING = 8;
const BAR_FONT_SIZE = 18;

interface Layout {
  /** The large title's box; `top` is measured from the top of the bar. */
  title: { top: number; width: number; height: number; fontSize: number };
  barWidth: number;
  hasBack: boolean;
  actionCount: number;
}

/** How far the large title moves and shrinks to sit in the bar, clear of its buttons. */
export function titleTravel({ title, barWidth, hasBack, actionCount }: Layout): {
  x: number;
  y: number;
  scale: number;
} {
  const left = hasBack ? BAR_PADDING + TOUCH_TARGET : GUTTER;
  const room = barWidth - left - BAR_PADDING - actionCount * TOUCH_TARGET;
  return {
    x: left - GUTTER,
    y: BAR_HEIGHT / 2 - (title.top + title.height / 2),
    scale: Math.min(
      BAR_FONT_SIZE / title.fontSize,
      room / Math.max(title.width, 1),
      TOUCH_TARGET / Math.max(title.height, 1),
    ),
  };
}
