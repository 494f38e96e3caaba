import { create } from 'zustand';

interface Lock {
  locked: boolean;
  /** The app is not in front, so the app switcher must not picture it. */
  veiled: boolean;
  biometrics: boolean;
}

export const useLock = create<Lock>(() => ({ locked: false, veiled: false, biometrics: false }));
