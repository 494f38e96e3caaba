/** A browser unlocks by password alone. */
export const biometrics = {
  available: async (): Promise<boolean> => false,
  confirm: async (): Promise<boolean> => false,
};
