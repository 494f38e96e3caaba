/** How the navigators put away a screen that another has covered. A phone does it natively. */
export const COVERING = { screenLayout: undefined, presentation: undefined };
