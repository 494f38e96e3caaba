/** Settles once the frame that is being prepared is on show, for work that need not hold it up. */
export const afterPaint = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
