/** Screens draw their own headers. A screen out of view does not re-render on each change to the records. */
export const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };
