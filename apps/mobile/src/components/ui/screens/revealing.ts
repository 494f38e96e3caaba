import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { PixelRatio, type ScrollView, type View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { space } from '@/theme';

interface ShownError {
  message: string;
  view: RefObject<View | null>;
}

/** The scrolling part of a screen or a sheet, and the field errors that it shows. */
interface Revealer {
  errors: StoreApi<ShownError[]>;
  /** Scrolls to the highest of these, with `lead` left in view above it. */
  reveal: (views: (View | null)[], lead: number) => void;
}

type Scroller = RefObject<Pick<ScrollView, 'scrollTo'> | null>;

function createRevealer(scroller: Scroller, content: RefObject<View | null>): Revealer {
  return {
    errors: createStore<ShownError[]>(() => []),
    reveal(views, lead) {
      // What has just been added is measured once it is laid out.
      requestAnimationFrame(() => {
        const within = content.current;
        let top = Infinity;
        if (!within) return;
        for (const view of views) {
          view?.measureLayout(within, (_x, y) => {
            top = Math.min(top, y);
            scroller.current?.scrollTo({ y: Math.max(0, top - lead) });
          });
        }
      });
    },
  };
}

export const useRevealer = (scroller: Scroller, content: RefObject<View | null>): Revealer =>
  useState(() => createRevealer(scroller, content))[0];

export const RevealerContext = createContext(createRevealer({ current: null }, { current: null }));

/** Gives the ref for a field's error, by which a refused save finds it. */
export function useErrorPlace(message: string | null | undefined): RefObject<View | null> {
  const { errors } = use(RevealerContext);
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    if (!message) return;
    const own = { message, view };
    errors.setState((all) => [...all, own], true);
    return () => errors.setState((all) => all.filter((other) => other !== own), true);
  }, [errors, message]);
  return view;
}

/**
 * Whether a field of this screen or sheet shows the refusal, which may begin with that field's
 * name. If so, each new refusal scrolls to it.
 */
export function useRefusalInPlace(refusal: { message: string } | undefined): boolean {
  const { errors, reveal } = use(RevealerContext);
  const inPlace = useStore(errors, (all) =>
    all.some((it) => refusal?.message.endsWith(it.message)),
  );
  useEffect(() => {
    if (!inPlace) return;
    const views = errors.getState().map(({ view }) => view.current);
    const labelAndField = 60 + 48 * PixelRatio.getFontScale();
    reveal(views, labelAndField);
  }, [errors, reveal, inPlace, refusal]);
  return inPlace;
}

/** Gives the ref for a view that is scrolled to whenever `turn` changes to anything but 0 or false. */
export function useRevealed(turn: number | boolean): RefObject<View | null> {
  const { reveal } = use(RevealerContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (turn) reveal([view.current], space.lg);
  }, [reveal, turn]);
  return view;
}
