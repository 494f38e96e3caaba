/** The state of the stand-in phone, which tests may read and change. */
export const phone = {
  secureStore: new Map<string, string>(),
  biometrics: { enrolled: false, matches: true },
};
