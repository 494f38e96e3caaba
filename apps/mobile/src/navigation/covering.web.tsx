import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, contain: 'strict' } as const;

function SkippedWhileCovered({ children }: { children: ReactNode }): ReactElement {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...FILL, contentVisibility }}>{children}</div>;
}

/**
 * Left alone, the stack gives a covered screen `display: none`. A list then measures each row as
 * empty, draws them all and loses its place. This way a screen keeps its layout while it is neither
 * painted nor within reach of the Tab key.
 */
export const COVERING = {
  presentation: 'transparentModal',
  screenLayout: ({ children }: { children: ReactNode }): ReactElement => (
    <SkippedWhileCovered>{children}</SkippedWhileCovered>
  ),
} as const;
