import { createContext, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { duration } from '@/theme';

/**
 * A sheet is a native window of its own, above the app. iOS presents a window only from the topmost
 * one, and none while another is on its way out, so the open sheets are tracked here, oldest first.
 */
const useSheets = create<{ id: string; leaving: boolean }[]>(() => []);

const isLeaving = (sheet: { leaving: boolean }): boolean => sheet.leaving;

export const APP_LAYER = 'app';

/** What hides the whole app, open sheets included: the lock screen, for one. */
export const CoverContext = createContext<ReactNode>(null);

export function useIsTopLayer(id: string): boolean {
  return useSheets((sheets) => (sheets.at(-1)?.id ?? APP_LAYER) === id);
}

export function useIsSheetLeaving(): boolean {
  return useSheets((sheets) => sheets.some(isLeaving));
}

function track(id: string, leaving: boolean): void {
  useSheets.setState(
    (sheets) =>
      sheets.some((sheet) => sheet.id === id)
        ? sheets.map((sheet) => (sheet.id === id ? { id, leaving } : sheet))
        : [...sheets, { id, leaving }],
    true,
  );
}

function forget(id: string): void {
  useSheets.setState((sheets) => sheets.filter((sheet) => sheet.id !== id), true);
}

/** Keeps a sheet mounted while it slides out, and holds the next one back until it has gone. */
export function useSheetLayer(visible: boolean): { id: string; mounted: boolean } {
  const id = useId();
  const mounted = useSheets((sheets) => sheets.some((sheet) => sheet.id === id));
  const anyLeaving = useIsSheetLeaving();

  // A layout effect runs first, so a sheet opened by the same tap sees that this one is leaving.
  useLayoutEffect(() => {
    if (visible || !mounted) return;
    track(id, true);
    const timer = setTimeout(() => forget(id), duration.calm);
    return () => {
      clearTimeout(timer);
      forget(id);
    };
  }, [id, visible, mounted]);

  useEffect(() => {
    if (visible && !mounted && !useSheets.getState().some(isLeaving)) track(id, false);
  }, [id, visible, mounted, anyLeaving]);

  useEffect(() => () => forget(id), [id]);

  return { id, mounted };
}
